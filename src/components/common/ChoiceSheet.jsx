import { View } from 'react-native';
import Row from './Row';
import Sheet from './Sheet';
import Tick from './Tick';

/** Picks one of `options`, `[{value, label, detail?}]`, and closes. */
const ChoiceSheet = ({
  title,
  options,
  value,
  onChange,
  onClose,
  ...props
}) => (
  <Sheet title={title} onClose={onClose} {...props}>
    <View role="radiogroup" aria-label={title}>
      {options.map(option => (
        <Row
          key={String(option.value)}
          role="radio"
          aria-checked={option.value === value}
          label={option.label}
          detail={option.detail}
          disabled={option.disabled}
          trailing={<Tick isOn={option.value === value} />}
          onPress={() => {
            onClose();
            onChange(option.value);
          }}
        />
      ))}
    </View>
  </Sheet>
);

export default ChoiceSheet;
