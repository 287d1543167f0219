import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Ring from '../../../components/common/Ring';
import Text from '../../../components/common/Text';
import { STEADY_DIGITS } from '../../../components/common/steadyDigits.js';
import {
  describeCountdown,
  describeLength,
} from '../../../rules/fasting/describeLength.js';
import { useCountdown } from './useFastClock.js';

const FastTimer = ({ fast }) => {
  const { t } = useTranslation();
  const { left, progress } = useCountdown(fast);

  return (
    <Ring size={180} progress={progress}>
      <View
        accessible
        role="timer"
        aria-label={`${t('fasting.timeLeft')}: ${describeLength(left, t)}`}
        className="items-center"
      >
        <Text variant="title" maxFontSizeMultiplier={1.1} style={STEADY_DIGITS}>
          {describeCountdown(left, t)}
        </Text>
        <Text variant="caption" tone="inkSoft" maxFontSizeMultiplier={1.3}>
          {t('fasting.timeLeft')}
        </Text>
      </View>
    </Ring>
  );
};

export default FastTimer;
