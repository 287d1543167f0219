import { listDays } from '../days.js';
import { setInList } from '../lists.js';

/**
 * Judges each day from `first` to `last` by the habits enabled on that day:
 * `[{date, enabled, done, isComplete}]`, where `enabled` and `done` list kinds.
 */
export const judgeDays = ({ switches, logs }, first, last) => {
  const logged = new Set(logs.map(log => log.date + log.habitKind));
  const upcoming = [...switches].sort((a, b) => (a.date < b.date ? 1 : -1));
  let enabled = [];

  return listDays(first, last).map(date => {
    while (upcoming.at(-1)?.date <= date) {
      const { habitKind, enabled: isOn } = upcoming.pop();
      enabled = setInList(enabled, habitKind, isOn);
    }
    const done = enabled.filter(kind => logged.has(date + kind));
    return {
      date,
      enabled,
      done,
      isComplete: done.length > 0 && done.length === enabled.length,
    };
  });
};

export const NO_STREAK = { current: 0, longest: 0 };

/**
 * Carries a streak through judged days. A day with no habits neither adds nor
 * breaks, and neither does an unfinished `today`.
 */
export const extendStreak = (streak, days, today) => {
  let { current, longest } = streak;
  for (const { date, enabled, isComplete } of days) {
    if (isComplete) {
      current += 1;
      longest = Math.max(longest, current);
    } else if (enabled.length > 0 && date !== today) {
      current = 0;
    }
  }
  return { current, longest };
};

export const firstHabitDay = (switches, today) =>
  switches.reduce((first, { date }) => (date < first ? date : first), today);
