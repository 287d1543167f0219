import { faLock, faLockOpen } from '@fortawesome/free-solid-svg-icons';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useStore } from 'zustand';
import FeatureCard from '../../../components/common/FeatureCard';
import Icon from '../../../components/common/Icon';
import Text from '../../../components/common/Text';
import { useApp } from '../../../context/AppContext';
import { useFormat } from '../../../context/useFormat.js';

/** The rule in force, as a sentence. */
const RuleSummary = ({
  rule: { schedule, earnMethod, breakMinutes },
  isOn,
}) => {
  const { t } = useTranslation();
  const format = useFormat();
  const hasHabits = useStore(useApp().habits, state => state.chosen.length > 0);

  const when = schedule
    ? t('focus.summary.scheduled', {
        days:
          schedule.days.length === 7
            ? t('focus.summary.everyDay')
            : schedule.days
                .map(day => format.weekday(day, 'shortWeekday'))
                .join(', '),
        start: format.time(schedule.start),
        end: format.time(schedule.end),
      })
    : t('focus.summary.allDay');
  const inForce = hasHabits
    ? `${when} ${t(`focus.summary.${earnMethod}`, { minutes: breakMinutes })}`
    : t('focus.summary.noHabits');

  return (
    <FeatureCard className="gap-2">
      <View className="flex-row items-center gap-3">
        <Icon icon={isOn ? faLock : faLockOpen} tone="white" />
        <Text variant="heading" tone="white" level={2} className="flex-1">
          {t(isOn ? 'focus.isOn' : 'focus.summary.offTitle')}
        </Text>
      </View>
      <Text tone="groveMist">{isOn ? inForce : t('focus.summary.off')}</Text>
    </FeatureCard>
  );
};

export default RuleSummary;
