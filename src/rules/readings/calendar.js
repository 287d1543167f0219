import { daysBetween, shiftDay } from '../days.js';

const EVENING_FROM_HOUR = 15;

/** A date's place in a leap year, from 0, so that 1 March reads the same every year. */
export const placeInYear = day =>
  daysBetween('2000-01-01', `2000${day.slice(4)}`);

export const partAt = hour =>
  hour < EVENING_FROM_HOUR ? 'morning' : 'evening';

/** The devotional reading that comes `count` readings after a day's morning one. */
export const readingAfter = (day, count) => ({
  date: shiftDay(day, Math.floor(count / 2)),
  part: count % 2 === 0 ? 'morning' : 'evening',
});
