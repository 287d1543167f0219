import { View } from 'react-native';
import { useWeekStart } from '../../context/useCalendar.js';
import { useFormat } from '../../context/useFormat.js';
import Text from './Text';
import Touchable from './Touchable';

/** Picks `days` of the week, counted from Sunday as 0. */
const WeekdayPicker = ({ label, days, onChange }) => {
  const format = useFormat();
  const weekStart = useWeekStart();

  return (
    <View role="group" aria-label={label} className="flex-row">
      {Array.from({ length: 7 }, (_, index) => {
        const day = (weekStart + index) % 7;
        const isOn = days.includes(day);
        return (
          <Touchable
            key={day}
            narrow
            role="checkbox"
            aria-checked={isOn}
            label={format.weekday(day)}
            onPress={() =>
              onChange(
                isOn
                  ? days.filter(other => other !== day)
                  : [...days, day].sort(),
              )
            }
            className="flex-1 items-center justify-center rounded-full px-px"
          >
            <View
              className={`aspect-square w-full max-w-[38px] items-center justify-center rounded-full ${isOn ? 'bg-leaf' : 'bg-well'}`}
            >
              <Text
                variant="label"
                tone={isOn ? 'onFill' : 'inkSoft'}
                maxFontSizeMultiplier={1.2}
                className="capitalize"
              >
                {format.weekday(day, 'shortWeekday').slice(0, 2)}
              </Text>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
};

export default WeekdayPicker;
