import { toDay } from '../../rules/days.js';

/** Logs what was heard to its end, on the day it was heard: the car plays without JavaScript. */
export const logFinished = async ({ device, habits, plans, records }) => {
  for (const { programme, at } of await device.player.takeFinished()) {
    const { kind, part, planId, dayIndex } = JSON.parse(programme);
    if (kind === 'devotional') {
      await habits.complete(part, toDay(at));
    } else if (await records.get('plans', planId)) {
      await plans.finishDay(planId, dayIndex, new Date(at));
    }
  }
};
