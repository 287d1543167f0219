import { View } from 'react-native';
import Bar from './Bar';
import Text from './Text';

/** A bar under its name and its `value` in words. */
const LabelledBar = ({ label, value, progress }) => (
  <View className="gap-1.5">
    <View className="flex-row flex-wrap items-baseline justify-between gap-x-3">
      <Text variant="label" className="shrink">
        {label}
      </Text>
      <Text variant="small" tone="inkSoft" className="shrink">
        {value}
      </Text>
    </View>
    <Bar label={label} progress={progress} />
  </View>
);

export default LabelledBar;
