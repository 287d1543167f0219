import { View } from 'react-native';
import Chip from './Chip';
import Text from './Text';

/** A form's short choice: one of `options`, `[{value, label, disabled?}]`. */
const ChipGroup = ({ label, options, value, onChange }) => (
  <View role="radiogroup" aria-label={label}>
    <Text variant="overline" tone="inkSoft" aria-hidden>
      {label}
    </Text>
    <View className="flex-row flex-wrap gap-x-2">
      {options.map(option => (
        <Chip
          key={String(option.value)}
          label={option.label}
          disabled={option.disabled}
          chosen={option.value === value}
          onPress={() => onChange(option.value)}
        />
      ))}
    </View>
  </View>
);

export default ChipGroup;
