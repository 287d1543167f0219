import { fromDay, monthOf, shiftDay, shiftMonth } from './days.js';

// A span is a run of days, `{first, last}`, both included.

export const spanFrom = (first, length) => ({
  first,
  last: shiftDay(first, length - 1),
});

/** `weekStart` counts from Sunday as 0. */
export const weekAround = (day, weekStart) =>
  spanFrom(shiftDay(day, -((fromDay(day).getDay() - weekStart + 7) % 7)), 7);

export const monthAround = day => ({
  first: `${monthOf(day)}-01`,
  last: shiftDay(`${shiftMonth(monthOf(day), 1)}-01`, -1),
});

export const yearAround = day => ({
  first: `${day.slice(0, 4)}-01-01`,
  last: `${day.slice(0, 4)}-12-31`,
});

export const isWithin = (day, { first, last }) => first <= day && day <= last;

export const earlierOf = (a, b) => (a < b ? a : b);
export const laterOf = (a, b) => (a > b ? a : b);

/** The months that a span touches, without a step for each day. */
export const monthsIn = ({ first, last }) => {
  const months = [monthOf(first)];
  while (months.at(-1) < monthOf(last)) {
    months.push(shiftMonth(months.at(-1), 1));
  }
  return months;
};
