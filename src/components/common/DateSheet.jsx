import { useState } from 'react';
import { monthOf } from '../../rules/days.js';
import MonthCalendar from './MonthCalendar';
import Sheet from './Sheet';

/** Picks a day and closes. */
const DateSheet = ({ title, value, canChoose, onChange, onClose }) => {
  const [month, setMonth] = useState(monthOf(value));

  const choose = day => {
    onClose();
    onChange(day);
  };

  return (
    <Sheet title={title} onClose={onClose}>
      <MonthCalendar
        month={month}
        onMonthChange={setMonth}
        chosen={value}
        canChoose={canChoose}
        onChoose={choose}
      />
    </Sheet>
  );
};

export default DateSheet;
