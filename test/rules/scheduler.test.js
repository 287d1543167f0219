import fc from 'fast-check';
import { COLLECTIONS } from '../../src/rules/collections/index.js';
import { daysBetween } from '../../src/rules/days.js';
import {
  PATTERNS,
  forecastWeek,
  nextRound,
  reschedule,
} from '../../src/rules/memory/scheduler.js';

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

test('any run of reviews keeps the schedule within its bounds', () => {
  const reviews = fc.array(
    fc.record({
      accuracy: fc.oneof(fc.nat(100), fc.constant(100)),
      accuracyGoal: fc.integer({ min: 50, max: 100 }),
      pattern: fc.oneof(fc.constant('gradual'), fc.constantFrom(...PATTERNS)),
    }),
    { maxLength: 30, size: 'max' },
  );
  const staysInBounds = run => {
    let verse = { ...COLLECTIONS.memoryVerses.defaults, dueDate: '2027-01-07' };
    for (const { accuracy, ...routine } of run) {
      const next = reschedule(
        { ...verse, ...routine },
        accuracy,
        verse.dueDate,
      );
      expect(next.ease).toBeGreaterThanOrEqual(1.3);
      expect(next.ease).toBeLessThanOrEqual(2.8);
      expect(next.ease).toBe(Number(next.ease.toFixed(1)));
      expect(next.interval).toBeGreaterThanOrEqual(1);
      expect(daysBetween(verse.dueDate, next.dueDate)).toBe(next.interval);
      expect(next.mastered).toBe(next.interval >= 90);
      verse = next;
    }
  };
  fc.assert(fc.property(reviews, staysInBounds), { seed: 5, numRuns: 50 });
});

test('a gradual pass always lengthens the interval, and a miss resets it', () => {
  const holds = (interval, tenths) => {
    const fields = { interval, ease: tenths / 10 };
    expect(intervalsAfter([80], fields)[0]).toBeGreaterThan(interval);
    expect(intervalsAfter([79], fields)).toEqual([1]);
  };
  fc.assert(fc.property(fc.nat(999), fc.integer({ min: 13, max: 28 }), holds), {
    seed: 5,
  });
});

test('the most overdue come first, and count as due today', () => {
  const verses = [
    { ref: 'REV.1.1', dueDate: '2027-01-07' },
    { ref: 'EXO.1.1', dueDate: '2027-01-09' },
    { ref: 'GEN.1.1', dueDate: '2027-01-07' },
    { ref: 'JHN.1.1', dueDate: '2026-12-01' },
  ];
  expect(nextRound(verses, '2027-01-07').map(({ ref }) => ref)).toEqual([
    'JHN.1.1',
    'GEN.1.1',
    'REV.1.1',
  ]);
  expect(forecastWeek(verses, '2027-01-07').map(({ count }) => count)).toEqual([
    3, 0, 1, 0, 0, 0, 0,
  ]);
});
