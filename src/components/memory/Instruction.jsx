import { memo } from 'react';
import { View } from 'react-native';
import Text from '../common/Text';

const Instruction = ({ title, text }) => (
  <View className="mt-2">
    <Text variant="item" className="text-center">
      {title}
    </Text>
    {Boolean(text) && (
      <Text variant="small" tone="inkSoft" className="text-center">
        {text}
      </Text>
    )}
  </View>
);

export default memo(Instruction);
