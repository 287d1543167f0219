import { BOOKS } from '../../constants/canon.js';
import { parseRef } from '../bible/references.js';
import { listDays, shiftDay } from '../days.js';
import { groupBy } from '../lists.js';

export const ROUND_SIZE = 10;
export const MASTERED_INTERVAL = 90;
export const PATTERNS = ['gradual', 'daily', 'everyFewDays', 'weekly'];
export const REVIEW_MODES = ['firstLetter', 'full', 'missingWord', 'speak'];
export const GOALS = { min: 50, max: 100 };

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

/** New until its first review, then growing, then mastered. */
export const stageOf = ({ interval, mastered }) => {
  if (mastered) {
    return 'mastered';
  }
  return interval === 0 ? 'new' : 'growing';
};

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

/** A new pattern and goal. A fixed pattern also brings a far-off review nearer. */
export const changeRoutine = (verse, { pattern, accuracyGoal }, today) => {
  const days = FIXED_INTERVALS[pattern];
  const latest = days ? shiftDay(today, days) : verse.dueDate;
  return {
    pattern,
    accuracyGoal,
    dueDate: verse.dueDate < latest ? verse.dueDate : latest,
  };
};

const placeOf = ({ ref }) => {
  const { book, chapter, verse = 0 } = parseRef(ref).start;
  return BOOKS.indexOf(book) * 1e6 + chapter * 1e3 + verse;
};

/** The first `count` verses by due date, and then in the Bible's order. */
export const soonestFirst = (verses, count = verses.length) => {
  const byDay = groupBy(verses, verse => verse.dueDate);
  const sorted = [];
  for (const day of Object.keys(byDay).sort()) {
    if (sorted.length < count) {
      byDay[day]
        .map(verse => ({ verse, place: placeOf(verse) }))
        .sort((a, b) => a.place - b.place)
        .forEach(({ verse }) => sorted.push(verse));
    }
  }
  return sorted.slice(0, count);
};

export const listDue = (verses, today) =>
  verses.filter(verse => isDue(verse, today));

/** The next ten due verses, most overdue first. */
export const nextRound = (verses, today) =>
  soonestFirst(listDue(verses, today), ROUND_SIZE);

/** How many verses fall due on each of seven days: `[{day, count}]`. Today has the overdue too. */
export const forecastWeek = (verses, today) => {
  const counts = {};
  for (const verse of verses) {
    const day = isDue(verse, today) ? today : verse.dueDate;
    counts[day] = (counts[day] ?? 0) + 1;
  }
  return listDays(today, shiftDay(today, 6)).map(day => ({
    day,
    count: counts[day] ?? 0,
  }));
};
