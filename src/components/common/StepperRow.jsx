import { faMinus, faPlus } from '@fortawesome/free-solid-svg-icons';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useLayout } from '../../context/useLayout.js';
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
  const { isCramped } = useLayout();
  const stepper = (
    <View className="-mr-1 flex-row items-center">
      <IconButton
        kind="well"
        icon={faMinus}
        label={t('common.less', { label })}
        disabled={value <= min}
        onPress={() => onChange(Math.max(value - step, min))}
      />
      <Text variant="item" aria-live="polite" className="min-w-12 text-center">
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
  );

  return isCramped ? (
    <View className="pb-2">
      <Row label={label} {...props} />
      {stepper}
    </View>
  ) : (
    <Row label={label} trailing={stepper} {...props} />
  );
};

export default StepperRow;
