import { faMinus, faPlus } from '@fortawesome/free-solid-svg-icons';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import IconButton from './IconButton';
import Row from './Row';
import Text from './Text';

/** A row that steps a number between bounds. `text` is the number with its unit. */
const StepperRow = ({
  label,
  value,
  text = value,
  min,
  max,
  step = 1,
  onChange,
  ...props
}) => {
  const { t } = useTranslation();

  return (
    <Row
      label={label}
      trailing={
        <View className="-mr-1 flex-row items-center">
          <IconButton
            kind="well"
            icon={faMinus}
            label={t('common.less', { label })}
            disabled={value <= min}
            onPress={() => onChange(Math.max(value - step, min))}
          />
          <Text
            variant="item"
            aria-live="polite"
            className="min-w-12 text-center"
          >
            {text}
          </Text>
          <IconButton
            kind="well"
            icon={faPlus}
            label={t('common.more', { label })}
            disabled={value >= max}
            onPress={() => onChange(Math.min(value + step, max))}
          />
        </View>
      }
      {...props}
    />
  );
};

export default StepperRow;
