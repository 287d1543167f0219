import { fromDay, shiftDay } from '../../src/rules/days.js';
import { prepareOrder } from '../../src/rules/worship/order.js';

export const worship = async ({ records, library, clock, ...account }) => {
  let prefs = await account.worship.choose({ reminderTime: '18:30' });
  for (const daysAgo of [9, 8, 6, 5, 3, 2, 1]) {
    const date = shiftDay(clock.today(), -daysAgo);
    const order = await prepareOrder(library, prefs, 'en', date);
    await records.save('worshipLogs', {
      ...order.log,
      date,
      doneAt: fromDay(date).toISOString(),
    });
    prefs = await account.worship.choose(order.after);
  }
};
