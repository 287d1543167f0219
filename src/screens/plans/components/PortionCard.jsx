import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Card from '../../../components/common/Card';
import Text from '../../../components/common/Text';
import ListenToPortion from '../../../components/listening/ListenToPortion';
import DayCheckbox from '../../../components/plans/DayCheckbox';
import { minutesFor } from '../../../rules/plans/balance.js';
import { listReadings } from '../../../rules/plans/describeReadings.js';

const PortionCard = ({ plan, day, title, children }) => {
  const { t } = useTranslation();

  return (
    <Card large className="gap-4">
      <View className="flex-row items-start gap-2">
        <View className="flex-1 gap-1">
          <Text variant="overline" tone="inkSoft" level={2}>
            {title} · {t('plans.day', { number: day.dayIndex + 1 })}
          </Text>
          <Text variant="heading">{listReadings(day.refs, t).join('\n')}</Text>
          {plan.type !== 'creed' && (
            <Text variant="small" tone="inkSoft">
              {t('plans.minutes', { count: minutesFor(day.refs) })}
            </Text>
          )}
        </View>
        <View className="-mr-2 -mt-2">
          <DayCheckbox day={day} />
        </View>
      </View>
      <View className="gap-2">
        {children}
        {plan.type !== 'creed' && !day.doneAt && (
          <ListenToPortion planId={plan.id} day={day} />
        )}
      </View>
    </Card>
  );
};

export default PortionCard;
