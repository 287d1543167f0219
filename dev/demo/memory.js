import { fromDay, shiftDay } from '../../src/rules/days.js';
import { reschedule } from '../../src/rules/memory/scheduler.js';

// Each verse has been passed a number of times in a row, the last so long ago
// that it falls due in `dueIn` days.
const VERSES = [
  {
    ref: 'EPH.2.8',
    passes: 2,
    dueIn: -1,
    collections: ['The gospel'],
    misses: { 5: 2, 13: 1 },
  },
  { ref: 'PSA.1.3', passes: 0, dueIn: 0 },
  {
    ref: 'PHP.4.6',
    passes: 3,
    dueIn: 0,
    collections: ['Peace'],
    misses: { 10: 3, 12: 1, 15: 2 },
  },
  { ref: 'ISA.26.3', passes: 2, dueIn: 1, collections: ['Peace'] },
  { ref: 'PSA.23', passes: 3, dueIn: 3 },
  { ref: 'JHN.14.27', passes: 3, dueIn: 3, collections: ['Peace'] },
  { ref: 'ROM.5.8', passes: 4, dueIn: 5, collections: ['The gospel'] },
  { ref: 'ROM.8.28', passes: 4, dueIn: 9 },
  { ref: 'PRO.3.5-PRO.3.6', passes: 5, dueIn: 30 },
  { ref: 'JHN.3.16', passes: 6, dueIn: 160, collections: ['The gospel'] },
];

const ACCURACIES = [84, 88, 92, 96, 100, 100];

export const memory = async account => {
  const today = account.clock.today();
  const logs = [];
  for (const { ref, passes, dueIn, ...fields } of VERSES) {
    let verse = await account.memory.add('web', ref);
    const intervals = ACCURACIES.slice(0, passes).map(accuracy => {
      verse = { ...verse, ...reschedule(verse, accuracy, today) };
      return verse.interval;
    });
    const dueDate = shiftDay(today, dueIn);
    await account.records.save('memoryVerses', {
      ...verse,
      ...fields,
      dueDate,
    });

    let date = dueDate;
    for (let pass = passes - 1; pass >= 0; pass -= 1) {
      date = shiftDay(date, -intervals[pass]);
      logs.push({
        verseId: verse.id,
        mode: 'firstLetter',
        accuracy: ACCURACIES[pass],
        date,
        reviewedAt: fromDay(`${date}T07:00`).toISOString(),
      });
    }
  }
  await account.records.saveMany('reviewLogs', logs);
};
