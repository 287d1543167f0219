import { compareRefs } from '../bible/references.js';
import { shiftDay } from '../days.js';

export const ROUND_SIZE = 10;
export const MASTERED_INTERVAL = 90;

const FIXED_INTERVALS = { daily: 1, everyFewDays: 3, weekly: 7 };
// Ease is computed in whole tenths, so that no rounding error builds up.
const EASE_TENTHS = { min: 13, max: 28, gain: 1, loss: 2 };

const grownInterval = (interval, easeTenths) => {
  if (interval <= 1) {
    return interval === 0 ? 1 : 3;
  }
  return Math.round((interval * easeTenths) / 10);
};

export const isDue = (verse, today) => verse.dueDate <= today;

/** The schedule that a due verse gets from the day's first graded attempt. */
export const reschedule = (verse, accuracy, today) => {
  const passed = accuracy >= verse.accuracyGoal;
  const tenths = Math.round(verse.ease * 10);
  const { min, max, gain, loss } = EASE_TENTHS;
  const interval =
    FIXED_INTERVALS[verse.pattern] ??
    (passed ? grownInterval(verse.interval, tenths) : 1);
  return {
    interval,
    ease:
      (passed ? Math.min(tenths + gain, max) : Math.max(tenths - loss, min)) /
      10,
    dueDate: shiftDay(today, interval),
    mastered: interval >= MASTERED_INTERVAL,
  };
};

export const bySoonestDue = (a, b) => {
  if (a.dueDate === b.dueDate) {
    return compareRefs(a.ref, b.ref);
  }
  return a.dueDate < b.dueDate ? -1 : 1;
};

/** The next ten due verses, most overdue first. */
export const nextRound = (verses, today) =>
  verses
    .filter(verse => isDue(verse, today))
    .sort(bySoonestDue)
    .slice(0, ROUND_SIZE);
