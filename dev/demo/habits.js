import { listDays, shiftDay } from '../../src/rules/days.js';

const HABITS = [
  { kind: 'verse', reminderTime: '07:00' },
  { kind: 'plan', reminderTime: null },
  { kind: 'memory', reminderTime: '12:30' },
  { kind: 'prayer', reminderTime: '20:30' },
];
const HISTORY_DAYS = 90;
const STREAK_DAYS = 12;

export const habits = async ({ records, clock }) => {
  const today = clock.today();
  const first = shiftDay(today, -HISTORY_DAYS);
  await records.saveMany(
    'habitSwitches',
    HABITS.map(({ kind }) => ({ habitKind: kind, date: first, enabled: true })),
  );
  await records.saveMany(
    'habitConfigs',
    HABITS.map((habit, order) => ({ ...habit, enabled: true, order })),
  );

  const doneOn = age => {
    if (age === 0) {
      return HABITS.slice(0, 1);
    }
    return age % (STREAK_DAYS + 1) === 0 ? HABITS.slice(0, 2) : HABITS;
  };
  await records.saveMany(
    'habitLogs',
    listDays(first, today).flatMap((date, index) =>
      doneOn(HISTORY_DAYS - index).map(({ kind }) => ({
        habitKind: kind,
        date,
        completedAt: new Date(`${date}T06:20`).toISOString(),
      })),
    ),
  );
};
