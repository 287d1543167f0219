import { listDays, shiftDay } from '../days.js';
import { groupBy } from '../lists.js';

// Android holds 50 waiting notifications, and iOS 64.
const MAX_WAITING = 48;

/**
 * Each habit's coming reminders as `{kind, at}`. They are single ones, because a
 * daily repeat could neither skip a finished day nor follow a clock change.
 */
export const habitReminders = ({ chosen, pending, today }) => {
  const timed = chosen.filter(habit => habit.reminderTime);
  if (timed.length === 0) {
    return [];
  }
  const lastDay = shiftDay(today, Math.ceil(MAX_WAITING / timed.length));
  return listDays(today, lastDay).flatMap(day =>
    timed
      .filter(({ kind }) => day !== today || pending.includes(kind))
      .map(({ kind, reminderTime }) => ({
        kind,
        at: new Date(`${day}T${reminderTime}`).getTime(),
      })),
  );
};

/**
 * The soonest that fit. Each habit, and then each fast or other `key`, keeps its
 * next one, however many others come first.
 */
export const pickWaiting = reminders => {
  const coming = [...reminders].sort((a, b) => a.at - b.at);
  const nextOfEach = Object.values(groupBy(coming, ({ key }) => key)).map(
    ([next]) => next,
  );
  const ofHabits = nextOfEach.filter(({ kind }) => kind);
  return [...new Set([...ofHabits, ...nextOfEach, ...coming])].slice(
    0,
    MAX_WAITING,
  );
};
