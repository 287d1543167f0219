import { addDays } from 'date-fns/addDays';
import { addMonths } from 'date-fns/addMonths';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { formatISO } from 'date-fns/formatISO';
import { parseISO } from 'date-fns/parseISO';

// A day is a local calendar date written "2027-01-07", so that travel and clock
// changes never move it. Days compare correctly as strings.

export const toDay = moment => formatISO(moment, { representation: 'date' });

/** The local midnight that starts the day. */
export const fromDay = day => parseISO(day);

export const shiftDay = (day, count) => toDay(addDays(fromDay(day), count));

export const daysBetween = (from, to) =>
  differenceInCalendarDays(fromDay(to), fromDay(from));

export const monthOf = day => day.slice(0, 7);

export const shiftMonth = (month, count) =>
  monthOf(toDay(addMonths(fromDay(month), count)));

/** The days from `first` to `last`, both included. */
export const listDays = (first, last) => {
  const start = fromDay(first);
  return Array.from({ length: daysBetween(first, last) + 1 }, (_, step) =>
    toDay(addDays(start, step)),
  );
};
