import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import CountRing from '../../../components/common/CountRing';
import FeatureCard from '../../../components/common/FeatureCard';
import Text from '../../../components/common/Text';
import { useFormat } from '../../../context/useFormat.js';
import BeginButton from './BeginButton';
import { useNextHabit } from './useNextHabit.js';

const DaySummary = ({ day: { date, enabled, done }, isToday }) => {
  const { t } = useTranslation();
  const format = useFormat();
  const next = useNextHabit();
  const count = enabled.length - done.length;

  if (enabled.length === 0) {
    return null;
  }
  const todayLine = next
    ? t('today.next', { habit: t(`habits.names.${next}`) })
    : t('today.rest');
  return (
    <FeatureCard className="flex-row items-center gap-3">
      <View className="flex-1">
        <Text variant="display" tone="white">
          {count === 0
            ? t('today.allDone')
            : t(isToday ? 'today.leftToday' : 'today.leftThatDay', { count })}
        </Text>
        <Text variant="small" tone="groveMist">
          {isToday ? todayLine : format.day(date, 'full')}
        </Text>
        {isToday && next && (
          <BeginButton key={next} next={next} hasBegun={done.length > 0} />
        )}
      </View>
      <CountRing done={done.length} total={enabled.length} />
    </FeatureCard>
  );
};

export default DaySummary;
