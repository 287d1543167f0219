import { daysBetween, fromDay, shiftDay } from '../days.js';

export const EVERY_DAY = [0, 1, 2, 3, 4, 5, 6];

// The distances, within a week of `date`, to the reading days after (1) or before (-1) it.
const stepsFrom = (date, weekdays, direction) => {
  const weekday = fromDay(date).getDay();
  return EVERY_DAY.filter(step =>
    weekdays.includes((weekday + 7 + direction * step) % 7),
  );
};

const walk = (date, weekdays, count, direction) => {
  const steps = stepsFrom(date, weekdays, direction);
  const weeks = Math.floor(count / steps.length);
  return shiftDay(date, direction * (weeks * 7 + steps[count % steps.length]));
};

/** The date on which a plan's day falls. */
export const dateOfDay = ({ startDate, weekdays }, dayIndex) =>
  walk(startDate, weekdays, dayIndex, 1);

/** The index of the first day that falls on or after `date`. */
export const dayIndexOn = ({ startDate, weekdays }, date) => {
  const elapsed = Math.max(daysBetween(startDate, date), 0);
  const steps = stepsFrom(startDate, weekdays, 1);
  return (
    Math.floor(elapsed / 7) * steps.length +
    steps.filter(step => step < elapsed % 7).length
  );
};

/** The start date that puts a day on `date`, or on the next reading day after it. */
export const startDateFor = (weekdays, dayIndex, date) =>
  walk(walk(date, weekdays, 0, 1), weekdays, dayIndex, -1);
