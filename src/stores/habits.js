import pLimit from 'p-limit';
import { createStore } from 'zustand/vanilla';
import { BACKFILL_DAYS } from '../constants/habits.js';
import { Refusal } from '../rules/Refusal.js';
import { daysBetween } from '../rules/days.js';
import { recordId } from '../rules/records/recordId.js';
import { createStreakCache } from '../services/streakCache.js';

/**
 * State: `chosen` (the enabled configs, in order), `pending` (today's undone
 * kinds), `streak`, and the `recentDays` and `recentLogs` that can still be ticked.
 */
export const openHabitsStore = async ({ storage, records, clock, onClose }) => {
  const store = createStore(() => ({}));
  const streakCache = createStreakCache({ storage, records });
  const inOrder = pLimit(1);

  const refresh = (touched = []) =>
    inOrder(async () => {
      await streakCache.forget(touched);
      const today = clock.today();
      const [configs, measured] = await Promise.all([
        records.list('habitConfigs'),
        streakCache.measure(today),
      ]);
      // The dated switches say what is on, so Today and the streak always agree.
      const { enabled, done } = measured.recentDays.at(-1);
      const chosen = configs
        .filter(({ kind }) => enabled.includes(kind))
        .sort((a, b) => a.order - b.order);
      store.setState({
        ...measured,
        today,
        chosen,
        pending: chosen
          .map(({ kind }) => kind)
          .filter(kind => !done.includes(kind)),
        isSetUp: configs.length > 0,
      });
    });

  for (const name of ['habitConfigs', 'habitSwitches', 'habitLogs']) {
    records.subscribe(name, ({ touched }) => refresh(touched));
  }
  onClose(
    clock.subscribe((now, before) => now.today !== before.today && refresh()),
  );
  await refresh();

  // An action resolves once the state shows its result.
  const settled = () => inOrder(() => {});

  /** Logs a habit as done. Each module calls this when its work is finished. */
  const complete = async (habitKind, date = clock.today()) => {
    const isLogged = store
      .getState()
      .recentLogs.some(log => log.habitKind === habitKind && log.date === date);
    if (!isLogged) {
      await records.save('habitLogs', {
        habitKind,
        date,
        completedAt: clock.stamp(),
      });
    }
    await settled();
  };

  /** Ticks or unticks by hand, for today or one of the days just before. */
  const tick = async (habitKind, date, isDone) => {
    const age = daysBetween(date, clock.today());
    if (age < 0 || age > BACKFILL_DAYS) {
      throw new Refusal('habits.errors.dayClosed');
    }
    if (isDone) {
      return complete(habitKind, date);
    }
    await records.remove(
      'habitLogs',
      recordId('habitLogs', { habitKind, date }),
    );
    await settled();
  };

  /** Makes these habits, `[{kind, reminderTime?}]`, the enabled ones, in this order. */
  const choose = async habits => {
    const before = store.getState().chosen.map(({ kind }) => kind);
    const configs = [
      ...habits.map(({ kind, reminderTime }, order) => ({
        kind,
        enabled: true,
        order,
        ...(reminderTime !== undefined && { reminderTime }),
      })),
      ...before
        .filter(kind => !habits.some(habit => habit.kind === kind))
        .map(kind => ({ kind, enabled: false })),
    ];
    // After a flight west or a wrong clock, a later-dated switch would undo this choice.
    await records.removeMany(
      'habitSwitches',
      (await records.list('habitSwitches'))
        .filter(({ date }) => date > clock.today())
        .map(({ id }) => id),
    );
    await records.saveMany(
      'habitSwitches',
      configs
        .filter(({ kind, enabled }) => enabled !== before.includes(kind))
        .map(({ kind, enabled }) => ({
          habitKind: kind,
          date: clock.today(),
          enabled,
        })),
    );
    await records.saveMany('habitConfigs', configs);
    await settled();
  };

  const setReminder = async (kind, reminderTime) => {
    await records.save('habitConfigs', { kind, reminderTime });
    await settled();
  };

  const setWeekStart = weekStart =>
    records.save('calendarPrefs', { weekStart });

  return { ...store, complete, tick, choose, setReminder, setWeekStart };
};
