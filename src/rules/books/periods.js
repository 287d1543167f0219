import { daysBetween, shiftDay } from '../days.js';
import {
  earlierOf,
  laterOf,
  monthAround,
  spanFrom,
  weekAround,
} from '../spans.js';

const SPANS = {
  daily: day => ({ first: day, last: day }),
  weekly: weekAround,
  // Fortnights count from the week the book was added.
  biweekly: (day, weekStart, addedOn) => {
    const origin = weekAround(addedOn, weekStart).first;
    return spanFrom(
      shiftDay(origin, Math.floor(daysBetween(origin, day) / 14) * 14),
      14,
    );
  },
  monthly: monthAround,
};

/**
 * A book's periods, from the one it was added in to the one that holds `day`:
 * `[{first, last, rhythm, target, isShort}]`. No day is in two. A new goal takes
 * over as much of the running period as it can, and a period that the change
 * leaves without its full length `isShort`.
 */
export const listPeriods = (book, day, weekStart) => {
  const around = (goal, date) =>
    SPANS[goal.rhythm](date, weekStart, book.addedOn);
  const goals = [...book.earlierGoals, book];
  const periods = [];
  let first = around(goals[0], book.addedOn).first;

  goals.forEach((goal, index) => {
    const next = goals[index + 1];
    const lastDay =
      next &&
      shiftDay(
        laterOf(around(goal, goal.until).first, around(next, goal.until).first),
        -1,
      );
    while (first <= earlierOf(lastDay ?? day, day)) {
      const whole = around(goal, first);
      const last = earlierOf(lastDay ?? whole.last, whole.last);
      periods.push({
        first,
        last,
        rhythm: goal.rhythm,
        target: goal.targetPerPeriod,
        isShort: first !== whole.first || last !== whole.last,
      });
      first = shiftDay(last, 1);
    }
  });
  return periods;
};

/** The book's `earlierGoals` once `goal` replaces its own. One that never lasted a day is not kept. */
export const goalsAfterChange = (book, goal, today) => {
  const { rhythm, targetPerPeriod, earlierGoals, addedOn } = book;
  const isSame =
    goal.rhythm === rhythm && goal.targetPerPeriod === targetPerPeriod;
  return isSame || (earlierGoals.at(-1)?.until ?? addedOn) >= today
    ? earlierGoals
    : [...earlierGoals, { rhythm, targetPerPeriod, until: today }];
};
