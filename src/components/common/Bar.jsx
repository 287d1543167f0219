import { View } from 'react-native';
import { MOTION_MS } from '../../constants/tokens.js';
import Eased from './Eased';

const Bar = ({ progress, label, thick, className = '' }) => {
  const percent = Math.min(progress || 0, 1) * 100;

  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.round(percent)}
      className={`overflow-hidden rounded bg-line ${className}`}
    >
      <Eased
        property="width"
        ms={MOTION_MS.fill}
        style={{ width: `${percent}%` }}
      >
        <View className={`rounded bg-leaf ${thick ? 'h-2' : 'h-1.5'}`} />
      </Eased>
    </View>
  );
};

export default Bar;
