import { useMemo } from 'react';
import { useRecords } from '../../../context/useRecords.js';
import { firstHabitDay, judgeDays } from '../../../rules/habits/streaks.js';
import { monthsIn } from '../../../rules/spans.js';

/** The habits of each day up to `last`. Without a `first`, it starts where they did. */
export const useJudgedDays = (first, last) => {
  const switches = useRecords('habitSwitches');
  const logs = useRecords(
    'habitLogs',
    useMemo(() => first && monthsIn({ first, last }), [first, last]),
  );

  return useMemo(
    () =>
      switches &&
      logs &&
      judgeDays(
        { switches, logs },
        first ?? firstHabitDay(switches, last),
        last,
      ),
    [switches, logs, first, last],
  );
};
