import { balanceDays, shareOut } from './balance.js';
import { ownDays } from './portion.js';
import { dayIndexOn } from './schedule.js';

/**
 * Shares the missed readings, and those of the next `count` unread days, out over
 * those days in their order. Gives the changed days, `[{dayIndex, refs}]`.
 */
export const spreadMissed = (plan, days, today, count) => {
  const dueIndex = dayIndexOn(plan, today);
  const unread = ownDays(plan, days).filter(day => !day.doneAt);
  const missed = unread.filter(day => day.dayIndex < dueIndex);
  const coming = unread.slice(missed.length, missed.length + count);
  if (coming.length === 0) {
    return [];
  }
  const refs = [...missed, ...coming].flatMap(day => day.refs);
  const divide = plan.type === 'creed' ? shareOut : balanceDays;
  const shares = divide(refs, coming.length);

  return [...missed, ...coming].map(({ dayIndex }, place) => ({
    dayIndex,
    refs: shares[place - missed.length] ?? [],
    stepsRead: 0,
  }));
};
