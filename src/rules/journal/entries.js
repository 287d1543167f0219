import { searchBy } from '../searchBy.js';

const YEARS_RECALLED = 30;

const orderOf = entry => `${entry.date} ${entry.writtenAt}`;

export const newestFirst = entries =>
  [...entries].sort((a, b) => (orderOf(a) < orderOf(b) ? 1 : -1));

export const searchEntries = searchBy(entry => `${entry.prompt} ${entry.body}`);

/** The months that hold this day of earlier years. */
export const monthsRecalledOn = day =>
  Array.from(
    { length: YEARS_RECALLED },
    (_, index) => `${day.slice(0, 4) - 1 - index}${day.slice(4, 7)}`,
  );

/** What was written on this day of earlier years. Without a 29 February, the 28th recalls it. */
export const recalledOn = (entries, day) => {
  const dates = [day.slice(5)];
  if (dates[0] === '02-28' && day.slice(0, 4) % 4 !== 0) {
    dates.push('02-29');
  }
  return newestFirst(
    entries.filter(({ date }) => date < day && dates.includes(date.slice(5))),
  );
};
