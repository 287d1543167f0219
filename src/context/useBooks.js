import { useMemo } from 'react';
import {
  listScheduled,
  measureSchedule,
  monthsOfReading,
} from '../rules/books/progress.js';
import { useToday, useWeekStart } from './useCalendar.js';
import { useRecord, useRecords } from './useRecords.js';

const useMeasured = books => {
  const today = useToday();
  const weekStart = useWeekStart();
  const months = useMemo(
    () => monthsOfReading(books ?? [], today),
    [books, today],
  );
  const sessions = useRecords('bookSessions', months);
  return useMemo(
    () =>
      books &&
      sessions &&
      measureSchedule(books, sessions, { today, weekStart }),
    [books, sessions, today, weekStart],
  );
};

/** How each book on the schedule stands; undefined while loading. */
export const useSchedule = () => {
  const today = useToday();
  const books = useRecords('books');
  return useMeasured(
    useMemo(() => books && listScheduled(books, today), [books, today]),
  );
};

/** How one book stands: undefined while loading, null when there is none. */
export const useBookReading = id => {
  const book = useRecord('books', id);
  const measured = useMeasured(useMemo(() => book && [book], [book]));
  return measured && measured[0];
};
