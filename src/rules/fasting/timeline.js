import { addWeeks } from 'date-fns/addWeeks';
import { differenceInWeeks } from 'date-fns/differenceInWeeks';

const WEEKS_REMINDED = 4;

export const repeats = fast => fast.kind === 'weekly' && !fast.endedAt;

/** The same times on the wall clock, some weeks on. */
export const weeksLater = ({ startsAt, endsAt }, count) => ({
  startsAt: addWeeks(startsAt, count).toISOString(),
  endsAt: addWeeks(endsAt, count).toISOString(),
});

const phaseOf = ({ startsAt, endsAt, endedAt }, now) => {
  if (endedAt) {
    return 'finished';
  }
  if (now < Date.parse(startsAt)) {
    return 'planned';
  }
  return now < Date.parse(endsAt) ? 'running' : 'over';
};

/**
 * A fast as it stands at a moment, with its `phase`: planned, running, over (but
 * not yet finished by the user) or finished. A weekly one stands at the last week
 * that has begun, so weeks that pass unmarked leave no backlog.
 */
export const fastAt = (fast, now) => {
  const weeks = repeats(fast) ? differenceInWeeks(now, fast.startsAt) : 0;
  const present = weeks > 0 ? { ...fast, ...weeksLater(fast, weeks) } : fast;
  return { ...present, phase: phaseOf(present, now) };
};

/** Milliseconds: as kept once it is finished, and as planned until then. */
export const lengthOf = ({ startsAt, endsAt, endedAt }) =>
  Math.max(Date.parse(endedAt ?? endsAt) - Date.parse(startsAt), 0);

/** The `open` fasts, soonest first, and the `history`, latest first. */
export const sortFasts = (fasts, now) => {
  const all = fasts
    .map(fast => fastAt(fast, now))
    .sort((a, b) => Date.parse(a.startsAt) - Date.parse(b.startsAt));
  return {
    open: all.filter(fast => !fast.endedAt),
    history: all.filter(fast => fast.endedAt).reverse(),
  };
};

/** When to say that a fast has ended, in milliseconds. */
export const reminderTimes = (fast, now) => {
  if (!fast.reminds || fast.endedAt) {
    return [];
  }
  const present = fastAt(fast, now);
  return Array.from({ length: repeats(fast) ? WEEKS_REMINDED : 1 }, (_, week) =>
    Date.parse(weeksLater(present, week).endsAt),
  );
};
