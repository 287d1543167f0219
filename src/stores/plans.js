import { v4 } from 'uuid';
import { chaptersFinishedBy } from '../rules/plans/passages.js';
import { toDay } from '../rules/days.js';
import {
  daysOf,
  habitOf,
  isRunning,
  monthsOf,
  todaysPortion,
  withPortions,
} from '../rules/plans/portion.js';
import { dayIndexOn, startDateFor } from '../rules/plans/schedule.js';

export const createPlansStore = ({ records, habits, bible, clock }) => {
  const listDays = async plan =>
    daysOf(plan, await records.list('planDays', monthsOf([plan])));

  const portionOf = async plan =>
    todaysPortion(plan, await listDays(plan), clock.today());

  /** Sets fields of a plan's days, `[{dayIndex, ...fields}]`. */
  const saveDays = ({ id, createdOn }, days) =>
    records.saveMany(
      'planDays',
      days.map(day => ({ ...day, planId: id, createdOn })),
    );

  const change = (id, fields) => records.update('plans', id, () => fields);

  const markDay = async (planId, dayIndex, isDone, at = clock.now()) => {
    const plan = await records.get('plans', planId);
    const today = toDay(at);
    const [day] = await saveDays(plan, [
      {
        dayIndex,
        stepsRead: 0,
        doneAt: isDone ? at.toISOString() : null,
        doneOn: isDone ? today : null,
      },
    ]);
    const { next } = await portionOf(plan);
    await records.update('plans', planId, ({ finishedOn }) => ({
      finishedOn: next ? null : (finishedOn ?? today),
    }));
    if (isDone && plan.type !== 'creed') {
      await bible.markRead(chaptersFinishedBy(day.refs));
    }
    if (isDone) {
      await habits.complete(habitOf(plan), today);
    }
  };

  return {
    listDays,
    saveDays,
    markDay,
    change,

    /** Marks a day read, now or `at` an earlier moment, and logs the plan's habit. */
    finishDay: (planId, dayIndex, at) => markDay(planId, dayIndex, true, at),

    /** The running plans, each with today's portion. */
    listPortions: async () => {
      const today = clock.today();
      const running = (await records.list('plans')).filter(plan =>
        isRunning(plan, today),
      );
      const days = await records.list('planDays', monthsOf(running));
      return withPortions(running, days, today);
    },

    /** Starts a plan. `days` holds each day's references. */
    create: async ({ days, ...fields }) => {
      const today = clock.today();
      const plan = { id: v4(), createdOn: today, startDate: today, ...fields };
      // The days go first, so that no device ever shows a plan without them.
      await saveDays(
        plan,
        days.map((refs, dayIndex) => ({ dayIndex, refs })),
      );
      return records.save('plans', plan);
    },

    /** Moves the dates so that the first unread day is today's. Resolves an undo. */
    shift: async plan => {
      const { next } = await portionOf(plan);
      await change(plan.id, {
        startDate: startDateFor(plan.weekdays, next.dayIndex, clock.today()),
      });
      return () => change(plan.id, { startDate: plan.startDate });
    },

    /** Leaves the missed days unread, and goes on from today's. Resolves an undo. */
    skip: async plan => {
      await change(plan.id, { startAt: dayIndexOn(plan, clock.today()) });
      return () => change(plan.id, { startAt: plan.startAt });
    },

    /** Shares the missed readings out over the next `count` days. Resolves an undo. */
    spread: async (plan, count) => {
      const { spreadMissed } = await import('../rules/plans/catchUp.js');
      const days = await listDays(plan);
      const changes = spreadMissed(plan, days, clock.today(), count);
      await saveDays(plan, changes);
      const changed = new Set(changes.map(day => day.dayIndex));
      return () =>
        saveDays(
          plan,
          days
            .filter(day => changed.has(day.dayIndex))
            .map(({ dayIndex, refs }) => ({ dayIndex, refs })),
        );
    },

    /** Deletes a plan with its days. Resolves an undo. */
    remove: async plan => {
      const days = await listDays(plan);
      const restorePlan = await records.remove('plans', plan.id);
      const restoreDays = await records.removeMany(
        'planDays',
        days.map(day => day.id),
      );
      return () => restoreDays().then(restorePlan);
    },
  };
};
