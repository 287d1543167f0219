import { COLLECTIONS } from '../../src/rules/collections/index.js';
import { reschedule } from '../../src/rules/memory/scheduler.js';

const intervalsAfter = (accuracies, fields) => {
  let verse = { ...COLLECTIONS.memoryVerses.defaults, ...fields };
  return accuracies.map(accuracy => {
    verse = { ...verse, ...reschedule(verse, accuracy, '2027-01-07') };
    return verse.interval;
  });
};

test('straight passes give 1, 3, 8, 22, 62, 174', () => {
  expect(intervalsAfter(Array(6).fill(80))).toEqual([1, 3, 8, 22, 62, 174]);
});

test('after a miss the interval is 1, and the next pass gives 3', () => {
  expect(intervalsAfter([79, 100], { interval: 22 })).toEqual([1, 3]);
});

test('a fixed pattern sets the interval on a pass or a miss', () => {
  expect(intervalsAfter([100, 0], { pattern: 'weekly' })).toEqual([7, 7]);
});
