import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Bar from './Bar';
import Text from './Text';

/** The head of a flow in steps: `leading` (back or close), a bar and "2/3". */
const StepHeader = ({ leading, step, steps }) => {
  const { t } = useTranslation();

  return (
    <View className="min-h-14 flex-row items-center gap-4">
      {leading}
      <Bar
        thick
        progress={step / steps}
        label={t('common.step', { step, steps })}
        className="flex-1"
      />
      <Text variant="label" tone="inkSoft" aria-hidden>
        {step}/{steps}
      </Text>
    </View>
  );
};

export default StepHeader;
