import {
  faChevronLeft,
  faChevronRight,
} from '@fortawesome/free-solid-svg-icons';
import { createContext, memo, useContext } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Calendar } from 'react-native-calendars';
import { useToday, useWeekStart } from '../../context/useCalendar.js';
import { useFormat } from '../../context/useFormat.js';
import { shiftMonth } from '../../rules/days.js';
import IconButton from './IconButton';
import Text from './Text';
import Touchable from './Touchable';

const THEME = { calendarBackground: 'transparent', weekVerticalMargin: 0 };

// The library draws the days itself, so their props go by context.
const CalendarProps = createContext(null);

const MonthHeader = ({ month, firstDay, onMonthChange }) => {
  const { t } = useTranslation();
  const format = useFormat();

  return (
    <View className="gap-1">
      <View className="flex-row items-center">
        <IconButton
          kind="well"
          icon={faChevronLeft}
          label={t('common.previousMonth')}
          onPress={() => onMonthChange(shiftMonth(month, -1))}
        />
        <Text
          variant="section"
          aria-live="polite"
          className="flex-1 text-center"
        >
          {format.day(`${month}-01`, 'month')}
        </Text>
        <IconButton
          kind="well"
          icon={faChevronRight}
          label={t('common.nextMonth')}
          onPress={() => onMonthChange(shiftMonth(month, 1))}
        />
      </View>
      <View aria-hidden className="flex-row">
        {Array.from({ length: 7 }, (_, index) => (
          <Text
            key={index}
            variant="caption"
            tone="inkSoft"
            numberOfLines={1}
            maxFontSizeMultiplier={1.2}
            className="flex-1 text-center"
          >
            {format.weekday((firstDay + index) % 7, 'shortWeekday')}
          </Text>
        ))}
      </View>
    </View>
  );
};

const DayCell = ({ date: { dateString: day, day: number } }) => {
  const { format, today, chosen, markOf, canChoose, onChoose } =
    useContext(CalendarProps);
  const mark = markOf?.(day);
  const idleTone = day === today ? 'leaf' : 'ink';
  const idleFill = day === today ? 'bg-wash' : 'bg-transparent';

  return (
    <Touchable
      narrow
      label={[format.day(day, 'full'), mark].filter(Boolean).join(', ')}
      aria-current={day === chosen}
      disabled={canChoose && !canChoose(day)}
      onPress={() => onChoose?.(day)}
      className="w-full items-center justify-center rounded-full"
    >
      <View
        className={`h-8 w-8 items-center justify-center rounded-full ${mark ? 'bg-leaf' : idleFill}`}
      >
        <Text
          variant="label"
          tone={mark ? 'onFill' : idleTone}
          maxFontSizeMultiplier={1.3}
        >
          {number}
        </Text>
        {day === chosen && (
          <View className="absolute -inset-[3px] rounded-full border-2 border-leaf" />
        )}
      </View>
    </Touchable>
  );
};

const NoHeader = () => null;

// With `initialDate` the library would draw each month twice, and announce it in English.
const Days = memo(({ month, firstDay }) => (
  <Calendar
    key={month}
    current={`${month}-01`}
    firstDay={firstDay}
    hideExtraDays
    theme={THEME}
    customHeader={NoHeader}
    dayComponent={DayCell}
  />
));

/**
 * One `month` ("2027-01"). `markOf(day)` gives the words for a day that is
 * filled with leaf, such as "done". Also: chosen, canChoose, onChoose, onMonthChange.
 */
const MonthCalendar = ({ month, onMonthChange, ...days }) => {
  const firstDay = useWeekStart();
  const format = useFormat();
  const today = useToday();

  return (
    <View>
      <MonthHeader
        month={month}
        firstDay={firstDay}
        onMonthChange={onMonthChange}
      />
      <CalendarProps.Provider value={{ ...days, format, today }}>
        <Days month={month} firstDay={firstDay} />
      </CalendarProps.Provider>
    </View>
  );
};

export default MonthCalendar;
