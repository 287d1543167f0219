import {
  faChevronLeft,
  faChevronRight,
} from '@fortawesome/free-solid-svg-icons';
import { createContext, useContext } from 'react';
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

// The library draws the header and the days itself, so their props go by context.
const CalendarProps = createContext(null);

const MonthHeader = ({ firstDay }) => {
  const { t } = useTranslation();
  const format = useFormat();
  const { month, onMonthChange } = useContext(CalendarProps);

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
  const format = useFormat();
  const today = useToday();
  const { chosen, markOf, canChoose, onChoose } = useContext(CalendarProps);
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
        className={`rounded-full border-2 p-px ${day === chosen ? 'border-leaf' : 'border-transparent'}`}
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
        </View>
      </View>
    </Touchable>
  );
};

/**
 * One `month` ("2027-01"). `markOf(day)` gives the words for a day that is
 * filled with leaf, such as "done". Also: chosen, canChoose, onChoose, onMonthChange.
 */
const MonthCalendar = props => (
  <CalendarProps.Provider value={props}>
    <Calendar
      initialDate={`${props.month}-01`}
      firstDay={useWeekStart()}
      hideExtraDays
      theme={THEME}
      customHeader={MonthHeader}
      dayComponent={DayCell}
    />
  </CalendarProps.Provider>
);

export default MonthCalendar;
