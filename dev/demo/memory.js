import { shiftDay } from '../../src/rules/days.js';
import { MASTERED_INTERVAL } from '../../src/rules/memory/scheduler.js';

const VERSES = [
  { ref: 'EPH.2.8', interval: 3, dueIn: -1 },
  { ref: 'PSA.1.3', interval: 0, dueIn: 0 },
  { ref: 'PHP.4.6', interval: 8, dueIn: 0 },
  { ref: 'ROM.8.28', interval: 22, dueIn: 9 },
  { ref: 'PRO.3.5-PRO.3.6', interval: 62, dueIn: 30 },
  { ref: 'JHN.3.16', interval: 174, dueIn: 120 },
];

export const memory = async account => {
  for (const { ref, interval, dueIn } of VERSES) {
    const { id } = await account.memory.add('web', ref);
    await account.records.save('memoryVerses', {
      id,
      interval,
      dueDate: shiftDay(account.clock.today(), dueIn),
      mastered: interval >= MASTERED_INTERVAL,
    });
  }
};
