import { monthOf } from '../days.js';
import { dateOfDay, dayIndexOn } from './schedule.js';

export const habitOf = plan => (plan.type === 'creed' ? 'creed' : 'plan');

/** A plan finished today still shows, ticked, until tomorrow. */
export const isRunning = (plan, today) =>
  !plan.finishedOn || plan.finishedOn >= today;

const byAge = (a, b) =>
  a.createdOn.localeCompare(b.createdOn) || a.title.localeCompare(b.title);

/** The months of `planDays` that hold these plans' days. */
export const monthsOf = plans =>
  [...new Set(plans.map(plan => monthOf(plan.createdOn)))].sort();

export const daysOf = (plan, planDays) =>
  planDays
    .filter(day => day.planId === plan.id)
    .sort((a, b) => a.dayIndex - b.dayIndex);

/** The days that this reader has taken on. */
export const ownDays = (plan, days) =>
  days.filter(
    day => (day.dayIndex >= plan.startAt || day.doneAt) && day.refs.length > 0,
  );

/**
 * How a plan stands, given its days in order:
 *   day        today's portion: the first unread day, or the one finished today
 *   isDone     whether that day is finished
 *   next       the first unread day; none when the plan is finished
 *   isResting  nothing is overdue and today is not a reading day
 *   missed     the unread days whose dates have passed
 */
export const todaysPortion = (plan, days, today) => {
  const own = ownDays(plan, days);
  const unread = own.filter(day => !day.doneAt);
  const [next] = unread;
  const finished = own
    .slice(0, next && own.indexOf(next))
    .filter(day => day.doneOn === today)
    .at(-1);
  const dueIndex = dayIndexOn(plan, today);
  const missed = unread.filter(day => day.dayIndex < dueIndex);

  return {
    day: finished ?? next,
    isDone: Boolean(finished),
    next,
    isResting: missed.length === 0 && dateOfDay(plan, dueIndex) !== today,
    missed,
    read: own.length - unread.length,
    total: own.length,
  };
};

/** Whether a portion is still to be read today. */
export const isWaiting = ({ next, isDone, isResting }) =>
  Boolean(next) && !isDone && !isResting;

/** Each plan with its days and today's portion: `[{plan, days, day, isDone, ...}]`. */
export const withPortions = (plans, planDays, today) =>
  [...plans].sort(byAge).map(plan => {
    const days = daysOf(plan, planDays);
    return { plan, days, ...todaysPortion(plan, days, today) };
  });

/** What the other members of a shared plan may see. */
export const progressOf = (plan, days) => {
  const own = ownDays(plan, days);
  const dates = own.map(day => day.doneOn).filter(Boolean);
  return {
    percent: Math.floor((100 * dates.length) / (own.length || 1)),
    lastReadOn: dates.sort().at(-1) ?? null,
  };
};
