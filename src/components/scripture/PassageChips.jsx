import { View } from 'react-native';
import { ROUTES } from '../../constants/routes.js';
import { useFormat } from '../../context/useFormat.js';
import Chip from '../common/Chip';
import { usePush } from './usePush.js';

const PassageChips = ({ passages }) => {
  const format = useFormat();
  const push = usePush();

  return (
    <View className="flex-row flex-wrap gap-x-2">
      {passages.map(passage => (
        <Chip
          key={passage}
          tone="leaf"
          label={format.ref(passage)}
          onPress={() => push(ROUTES.passage, { passage })}
        />
      ))}
    </View>
  );
};

export default PassageChips;
