import {
  faCalendarDay,
  faFlagCheckered,
} from '@fortawesome/free-solid-svg-icons';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Bar from '../../../components/common/Bar';
import Chip from '../../../components/common/Chip';
import Text from '../../../components/common/Text';
import { useFormat } from '../../../context/useFormat.js';
import { dateOfDay } from '../../../rules/plans/schedule.js';

const PlanSummary = ({ portion: { plan, days, read, total } }) => {
  const { t } = useTranslation();
  const format = useFormat();
  const date = format.day(
    plan.finishedOn ?? dateOfDay(plan, days.length - 1),
    'withYear',
  );

  return (
    <View className="mb-2 gap-3">
      <Text variant="display" level={1}>
        {plan.title}
      </Text>
      <View className="flex-row flex-wrap gap-2">
        <Chip
          tone="leaf"
          icon={faFlagCheckered}
          label={t(plan.finishedOn ? 'plans.finishedOn' : 'plans.detail.ends', {
            date,
          })}
        />
        {plan.weekdays.length < 7 && (
          <Chip
            icon={faCalendarDay}
            label={plan.weekdays
              .map(day => format.weekday(day, 'shortWeekday'))
              .join(' ')}
          />
        )}
      </View>
      <View className="mt-1 flex-row flex-wrap items-center justify-between gap-x-3">
        <Text variant="overline" tone="inkSoft" aria-hidden>
          {t('plans.detail.progress')}
        </Text>
        <Text variant="label">
          {t('plans.detail.daysRead', { read, total })}
        </Text>
      </View>
      <Bar progress={read / total} label={t('plans.detail.progress')} />
    </View>
  );
};

export default PlanSummary;
