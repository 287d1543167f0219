import { MINUTE_MS } from '../../constants/time.js';
import { toDay } from '../days.js';

// The timetable is all that the phone needs to block with the app closed.
// Timetable.kt and FocusTimetable.swift read it, and pass the same cases.

export const NO_BLOCKING = {
  version: 1,
  enabled: false,
  targets: [],
  domains: [],
  schedule: null,
  doneOn: null,
  breakFrom: 0,
  breakUntil: 0,
  strings: {},
};

export const buildTimetable = ({ rule, grant, habits, strings }) =>
  rule.enabled && habits.chosen.length > 0
    ? {
        ...NO_BLOCKING,
        enabled: true,
        targets: rule.targets,
        domains: rule.domains,
        schedule: rule.schedule,
        // A date, so that blocking returns at midnight by itself.
        doneOn: habits.pending.length === 0 ? habits.today : null,
        breakFrom: grant ? Date.parse(grant.grantedAt) : 0,
        breakUntil: grant ? Date.parse(grant.expiresAt) : 0,
        strings,
      }
    : NO_BLOCKING;

const twoDigits = number => String(number).padStart(2, '0');

// A window that crosses midnight belongs to the weekday on which it starts.
const isInWindow = ({ days, start, end }, date) => {
  const time = `${twoDigits(date.getHours())}:${twoDigits(date.getMinutes())}`;
  const weekday = date.getDay();
  if (time >= start) {
    return days.includes(weekday) && (end <= start || time < end);
  }
  return end <= start && time < end && days.includes((weekday + 6) % 7);
};

/** How things stand at `now`, in milliseconds: `open`, `break` or `blocked`. */
export const phaseAt = (timetable, now) => {
  const { enabled, schedule, doneOn, breakFrom, breakUntil } = timetable;
  const date = new Date(now);
  if (
    timetable.version !== NO_BLOCKING.version ||
    !enabled ||
    doneOn === toDay(date) ||
    (schedule && !isInWindow(schedule, date))
  ) {
    return 'open';
  }
  // A break has a start too, or setting the clock back would stretch it.
  return breakFrom <= now && now < breakUntil ? 'break' : 'blocked';
};

/** When to look again. The phase changes only on a whole minute or as a break ends. */
export const nextCheckAfter = ({ breakUntil }, now) => {
  const nextMinute = now - (now % MINUTE_MS) + MINUTE_MS;
  return breakUntil > now ? Math.min(breakUntil, nextMinute) : nextMinute;
};

export const newGrant = ({ breakMinutes }, now) => ({
  grantedAt: new Date(now).toISOString(),
  expiresAt: new Date(now + breakMinutes * MINUTE_MS).toISOString(),
});
