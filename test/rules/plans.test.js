import fc from 'fast-check';
import { BOOKS } from '../../src/constants/canon.js';
import { createNumbering } from '../../src/rules/bible/numbering.js';
import { versesIn } from '../../src/rules/bible/references.js';
import { fromDay, shiftDay } from '../../src/rules/days.js';
import { countWords } from '../../src/rules/plans/balance.js';
import { linesOfPhoto } from '../../src/rules/plans/import/linesOfPhoto.js';
import { readingSteps } from '../../src/rules/plans/passages.js';
import {
  EVERY_DAY,
  dateOfDay,
  dayIndexOn,
  startDateFor,
} from '../../src/rules/plans/schedule.js';
import {
  GOSPELS,
  TEMPLATES,
  daysThrough,
  longestPlanFor,
  readTemplate,
  wholeBooks,
} from '../../src/rules/plans/templates.js';

const versesOf = refs => refs.flatMap(versesIn);

test.each([
  ['year', BOOKS],
  ['chronological', BOOKS],
  ['newTestament', BOOKS.slice(39)],
  ['gospels', GOSPELS],
  ['psalmsAndProverbs', ['PSA', 'PRO']],
])('the template %s has every verse of its books once', async (id, books) => {
  const { days } = await readTemplate(null, id);
  expect(days).toHaveLength(TEMPLATES[id].dayCount);
  const verses = versesOf(days.flat());
  const [read, all] = [new Set(verses), versesOf(wholeBooks(books))];
  expect(all.filter(verse => !read.has(verse))).toEqual([]);
  expect(verses).toHaveLength(all.length);
});

test('days are balanced by words, not chapters', () => {
  const words = daysThrough(['PSA'], 30).map(countWords);
  expect(Math.max(...words) / Math.min(...words)).toBeLessThan(2);
});

test('a custom plan has the days asked for, and its books in order with no gap', () => {
  fc.assert(
    fc.property(
      fc.subarray(BOOKS, { minLength: 1, maxLength: 3 }),
      fc.nat(),
      (books, pick) => {
        const dayCount = (pick % longestPlanFor(books)) + 1;
        const days = daysThrough(books, dayCount);
        expect(days.filter(refs => refs.length > 0)).toHaveLength(dayCount);
        expect(versesOf(days.flat()).join()).toBe(
          versesOf(wholeBooks(books)).join(),
        );
      },
    ),
    { seed: 7, numRuns: 40 },
  );
});

test('dates fall on the chosen weekdays, across 29 February', () => {
  fc.assert(
    fc.property(
      fc.subarray(EVERY_DAY, { minLength: 1 }),
      fc.nat(60),
      fc.nat(400),
      (weekdays, offset, dayIndex) => {
        const plan = { startDate: shiftDay('2028-01-15', offset), weekdays };
        const date = dateOfDay(plan, dayIndex);
        expect(weekdays).toContain(fromDay(date).getDay());
        expect(dayIndexOn(plan, date)).toBe(dayIndex);
        expect(dayIndexOn(plan, shiftDay(date, 1))).toBe(dayIndex + 1);
        expect(startDateFor(weekdays, dayIndex, date)).toBe(dateOfDay(plan, 0));
      },
    ),
    { seed: 7 },
  );
});

test('Joel read in Hebrew steps through all four chapters', () => {
  const hebrew = createNumbering({
    verseCounts: { 'JOL.1': 20, 'JOL.2': 27, 'JOL.3': 5, 'JOL.4': 21 },
    shifts: [
      ['JOL.2.28-32', 'JOL.3.1-5'],
      ['JOL.3.1-21', 'JOL.4.1-21'],
    ],
  });
  expect(
    readingSteps(['JOL.1-JOL.3'], hebrew).map(({ ref }) => hebrew.toOwn(ref)),
  ).toEqual(['JOL.1', 'JOL.2.1-JOL.2.27', 'JOL.3.1-JOL.3.5', 'JOL.4']);
});

test('a tilted table that was recognised by columns is put back into rows', () => {
  const piece = (text, left, top) => ({
    text,
    cornerPoints: [
      [0, 0],
      [100, 0],
      [100, 20],
      [0, 20],
    ].map(([x, y]) => ({ x: left + x, y: top + y + (left + x) / 10 })),
  });
  expect(
    linesOfPhoto([
      piece('Day 1', 0, 0),
      piece('Day 2', 0, 30),
      piece('Gen 1', 400, 0),
      piece('Gen 2', 400, 30),
    ]),
  ).toBe('Day 1\tGen 1\nDay 2\tGen 2');
});
