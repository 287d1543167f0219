import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Button from '../../../components/common/Button';
import FeatureCard from '../../../components/common/FeatureCard';
import Icon from '../../../components/common/Icon';
import Ring from '../../../components/common/Ring';
import Text from '../../../components/common/Text';
import { STEADY_DIGITS } from '../../../components/common/steadyDigits.js';
import { ROUTES } from '../../../constants/routes.js';
import { describeCountdown } from '../../../rules/fasting/describeLength.js';
import { FAST_ICONS } from './icons.js';
import { useDescribeMoment } from './useDescribeMoment.js';
import { useCountdown } from './useFastClock.js';

const RunningFast = ({ fast }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const describeMoment = useDescribeMoment();
  const { left, progress } = useCountdown(fast);

  return (
    <FeatureCard className="items-start gap-2">
      <View className="flex-row items-center gap-3 self-stretch">
        <View className="flex-1 gap-1">
          <Text variant="overline" tone="groveMist" level={2}>
            {t(`fasting.kinds.${fast.kind}`)}
          </Text>
          <Text
            role="timer"
            variant="display"
            tone="white"
            style={STEADY_DIGITS}
          >
            {describeCountdown(left, t)}
          </Text>
          <Text variant="small" tone="groveMist">
            {t('fasting.phases.running', { when: describeMoment(fast.endsAt) })}
          </Text>
        </View>
        <Ring size={64} progress={progress} tone="white" track="groveTrack">
          <Icon icon={FAST_ICONS[fast.kind]} tone="white" />
        </Ring>
      </View>
      <Button
        compact
        kind="white"
        label={t('fasting.open')}
        onPress={() => navigation.navigate(ROUTES.fast, { id: fast.id })}
      />
    </FeatureCard>
  );
};

export default RunningFast;
