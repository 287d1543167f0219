import { useState } from 'react';
import { View } from 'react-native';
import Chip from '../../../components/common/Chip';
import DateSheet from '../../../components/common/DateSheet';
import Text from '../../../components/common/Text';
import TimeSheet from '../../../components/common/TimeSheet';
import { useFormat } from '../../../context/useFormat.js';
import { toDay } from '../../../rules/days.js';
import { momentAt, timeOf } from '../../../rules/fasting/plans.js';

/** Shows a moment as a date and a time, each of which opens its picker. */
const MomentRow = ({ label, value, onChange }) => {
  const format = useFormat();
  const [picker, setPicker] = useState(null);
  const [day, time] = [toDay(value), timeOf(value)];
  const sheet = { title: label, onClose: () => setPicker(null) };
  const chip = (name, text) => (
    <Chip
      tone="leaf"
      label={text}
      name={`${label}: ${text}`}
      onPress={() => setPicker(name)}
    />
  );

  return (
    <View className="min-h-[52px] flex-row flex-wrap items-center gap-x-2 py-1">
      <Text className="grow">{label}</Text>
      <View className="max-w-full flex-row flex-wrap gap-x-2">
        {chip('day', `${format.day(day, 'shortWeekday')} ${format.day(day)}`)}
        {chip('time', format.time(time))}
      </View>
      {picker === 'day' && (
        <DateSheet
          {...sheet}
          value={day}
          onChange={chosen => onChange(momentAt(chosen, time))}
        />
      )}
      {picker === 'time' && (
        <TimeSheet
          {...sheet}
          value={time}
          onChange={chosen => onChange(momentAt(day, chosen))}
        />
      )}
    </View>
  );
};

export default MomentRow;
