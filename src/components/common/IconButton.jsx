import { View } from 'react-native';
import { useTheme } from '../../context/ThemeContext';
import Icon from './Icon';
import Touchable from './Touchable';

const KINDS = {
  paper: { fill: 'border border-rim bg-paper', tone: 'ink' },
  leaf: { fill: 'bg-leaf', tone: 'onFill' },
  well: { fill: 'bg-well', tone: 'inkSoft' },
  bare: { fill: '', tone: 'inkFaint' },
  glass: { fill: 'bg-groveTrack', tone: 'white' },
};

const IconButton = ({ icon, kind = 'paper', ...props }) => {
  const { shadows } = useTheme();
  const { fill, tone } = KINDS[kind];

  return (
    <Touchable className="items-center justify-center rounded-full" {...props}>
      <View
        className={`h-10 w-10 items-center justify-center rounded-full ${fill}`}
        style={kind === 'paper' ? shadows.resting : undefined}
      >
        <Icon icon={icon} size={16} tone={tone} />
      </View>
    </Touchable>
  );
};

export default IconButton;
