import { useMemo, useState } from 'react';
import { useToday, useWeekStart } from '../../../context/useCalendar.js';
import { earlierOf, monthsIn } from '../../../rules/spans.js';
import { rangeAround } from '../../../rules/stats/ranges.js';

/**
 * The stretch of time on show: its `kind`, its `span` and the `months` to load,
 * both undefined for all time, and the `last` day of it that has come.
 */
export const useRange = () => {
  const today = useToday();
  const weekStart = useWeekStart();
  const [{ kind, day = today }, setPlace] = useState({ kind: 'month' });

  const range = useMemo(() => {
    const span = rangeAround(kind, day, weekStart);
    const last = earlierOf(span?.last ?? today, today);
    return {
      kind,
      span,
      last,
      months: span && monthsIn({ ...span, last }),
      today,
      weekStart,
    };
  }, [kind, day, today, weekStart]);

  return [range, setPlace];
};
