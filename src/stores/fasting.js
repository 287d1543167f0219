import { ROUTES } from '../constants/routes.js';
import {
  fastAt,
  reminderTimes,
  repeats,
  weeksLater,
} from '../rules/fasting/timeline.js';

export const createFastingStore = ({ records, clock, reminders, i18n }) => {
  // A lock screen is public, so these words do not even mention fasting.
  reminders.addSource(
    async () =>
      (await records.list('fasts')).flatMap(fast =>
        reminderTimes(fast, clock.now()).map(at => ({
          key: `fast/${fast.id}`,
          at,
          title: i18n.t('fasting.reminder.title'),
          body: i18n.t('fasting.reminder.body'),
          screen: [ROUTES.fast, { id: fast.id }],
        })),
      ),
    ['fasts'],
  );

  return {
    save: (fields, opened) => records.save('fasts', fields, opened),
    remove: id => records.remove('fasts', id),

    /**
     * Ends a fast, early if it still runs, and resolves its record in the history.
     * A weekly one leaves a copy there and moves on to the next week.
     */
    finish: async (fast, reflection) => {
      const { id, phase, ...present } = fastAt(fast, clock.now());
      const ending = {
        endedAt: phase === 'over' ? present.endsAt : clock.stamp(),
        reflection,
      };
      if (!repeats(fast)) {
        return records.save('fasts', ending, fast);
      }
      const kept = await records.save('fasts', { ...present, ...ending });
      await records.update('fasts', id, () => weeksLater(present, 1));
      return kept;
    },

    /** Moves a weekly fast on by a week, and resolves a function that undoes it. */
    skipWeek: async fast => {
      const { id, startsAt, endsAt } = fast;
      const move = times => records.update('fasts', id, () => times);
      await move(weeksLater(fastAt(fast, clock.now()), 1));
      return () => move({ startsAt, endsAt });
    },
  };
};
