import { BACKFILL_DAYS } from '../constants/habits.js';
import { shiftDay } from '../rules/days.js';
import {
  NO_STREAK,
  extendStreak,
  firstHabitDay,
  judgeDays,
} from '../rules/habits/streaks.js';
import { monthsIn } from '../rules/spans.js';

const KEY = 'streakCache';

/**
 * Counts the streak without reading the whole history at each start. The total
 * up to the last day that can no longer be ticked is cached, and is dropped when
 * sync or a restore touches one of those days.
 */
export const createStreakCache = ({ storage, records }) => {
  let cache = storage.get(KEY);

  const replace = async value => {
    cache = Promise.resolve(value);
    // It can be rebuilt, so a full disk must not stop Today from showing.
    await storage.set(KEY, value).catch(() => {});
  };

  return {
    forget: async touched => {
      const through = (await cache)?.through;
      if (touched.some(({ date }) => date <= through)) {
        await replace(null);
      }
    },

    /** The streak, the days that can still be ticked, and their logs. */
    measure: async today => {
      const [saved, switches] = await Promise.all([
        cache,
        records.list('habitSwitches'),
      ]);
      const through = shiftDay(today, -BACKFILL_DAYS - 1);
      const start = saved?.through <= through ? saved : null;
      const first = start
        ? shiftDay(start.through, 1)
        : firstHabitDay(switches, through);

      const logs = await records.list(
        'habitLogs',
        monthsIn({ first, last: today }),
      );
      const older = judgeDays({ switches, logs }, first, today);
      const recentDays = older.splice(-BACKFILL_DAYS - 1);
      const settled = extendStreak(start?.streak ?? NO_STREAK, older, today);
      if (saved?.through !== through) {
        replace({ through, streak: settled });
      }
      return {
        streak: extendStreak(settled, recentDays, today),
        recentDays,
        recentLogs: logs.filter(({ date }) => date > through),
      };
    },
  };
};
