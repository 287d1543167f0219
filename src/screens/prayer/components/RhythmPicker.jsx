import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import ChipGroup from '../../../components/common/ChipGroup';
import WeekdayPicker from '../../../components/common/WeekdayPicker';
import { useToday } from '../../../context/useCalendar.js';
import { fromDay } from '../../../rules/days.js';
import { rhythmOf } from '../../../rules/prayer/rotation.js';

const RhythmPicker = ({ value: weekdays, onChange }) => {
  const { t } = useTranslation();
  const daysFor = {
    inTurn: [],
    daily: [0, 1, 2, 3, 4, 5, 6],
    weekdays: [fromDay(useToday()).getDay()],
  };
  const rhythm = rhythmOf(weekdays);

  return (
    <View>
      <ChipGroup
        label={t('prayer.howOften')}
        options={Object.keys(daysFor).map(value => ({
          value,
          label: t(`prayer.rhythms.${value}`),
        }))}
        value={rhythm}
        onChange={next => next !== rhythm && onChange(daysFor[next])}
      />
      {rhythm === 'weekdays' && (
        <WeekdayPicker
          label={t('prayer.rhythms.weekdays')}
          days={weekdays}
          onChange={onChange}
        />
      )}
    </View>
  );
};

export default RhythmPicker;
