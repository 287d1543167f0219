import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Text from '../../../components/common/Text';
import { useFormat } from '../../../context/useFormat.js';

/** How many verses fall due on each of the next days, along the foot of the feature card. */
const ComingDays = ({ days }) => {
  const { t } = useTranslation();
  const format = useFormat();

  return (
    <View
      role="list"
      aria-label={t('memory.comingDays')}
      className="-mb-1 flex-row flex-wrap justify-between gap-x-2 border-t border-groveTrack pt-3"
    >
      {days.map(({ day, count }) => (
        <View
          key={day}
          accessible
          role="listitem"
          aria-label={`${format.day(day, 'weekday')}: ${t('memory.due', { count })}`}
          className="items-center"
        >
          <Text variant="caption" tone="groveMist">
            {format.day(day, 'shortWeekday')}
          </Text>
          <Text variant="item" tone="white">
            {count || '–'}
          </Text>
        </View>
      ))}
    </View>
  );
};

export default ComingDays;
