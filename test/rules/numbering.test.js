import {
  GENEVA_SHIFTS,
  SPANISH_SHIFTS,
  SWEDISH_SHIFTS,
  parseShifts,
} from '../../content/bible/shifts.js';
import { createNumbering } from '../../src/rules/bible/numbering.js';
import { refContains, versesIn } from '../../src/rules/bible/references.js';

const hebrew = createNumbering({
  verseCounts: {
    'PSA.51': 21,
    'JOL.2': 27,
    'JOL.3': 5,
    'JOL.4': 21,
    'MAL.3': 24,
  },
  shifts: parseShifts(`PSA.51.0=51.1-2 PSA.51.1-19=51.3-21
    JOL.2.28-32=3.1-5 JOL.3.1-21=4.1-21 MAL.4.1-6=3.19-24`),
});

test.each([
  ['PSA.51.1', 'PSA.51.3'],
  ['JOL.2.28', 'JOL.3.1'],
  ['MAL.4.1', 'MAL.3.19'],
  ['JOL.2.27-JOL.2.29', 'JOL.2.27-JOL.3.2'],
  ['PSA.51', 'PSA.51'],
  ['JOL.3', 'JOL.4'],
  ['JOL.2-JOL.3', 'JOL.2-JOL.4'],
  ['GEN.1.1', 'GEN.1.1'],
])('English %s is Hebrew %s, and back', (english, own) => {
  expect(hebrew.toOwn(english)).toBe(own);
  expect(hebrew.toEnglish(own)).toBe(english);
});

test('a chapter that is part of another becomes a range of verses', () => {
  expect(hebrew.toOwn('MAL.4')).toBe('MAL.3.19-MAL.3.24');
  expect(hebrew.toEnglish('JOL.3')).toBe('JOL.2.28-JOL.2.32');
});

test('a numbered psalm title leads to the first English verse', () => {
  expect(hebrew.toEnglish('PSA.51.2')).toBe('PSA.51.1');
});

test.each([
  ['Geneva', GENEVA_SHIFTS],
  ['Reina-Valera', SPANISH_SHIFTS],
  ['Swedish', SWEDISH_SHIFTS],
])('every verse comes back from %s numbering', (_, shifts) => {
  const { toOwn, toEnglish, ownVersesOf } = createNumbering({
    verseCounts: {},
    shifts,
  });
  const lost = [...new Set(shifts.map(([run]) => run.replace(/\.[\d-]+$/, '')))]
    .flatMap(versesIn)
    .filter(
      ref =>
        ownVersesOf(ref).length > 0 && !refContains(toEnglish(toOwn(ref)), ref),
    );
  expect(lost).toEqual([]);
});

test('a verse has the same English reference by its number, and a title has none', () => {
  const titles = ['PSA.51.1', 'PSA.51.2'];
  for (const [chapter, count] of Object.entries(hebrew.verseCounts)) {
    const numbers = Array.from({ length: count }, (_, index) => index + 1);
    expect(numbers.map(hebrew.englishVersesIn(chapter))).toEqual(
      numbers
        .map(number => `${chapter}.${number}`)
        .map(ref => (titles.includes(ref) ? null : hebrew.toEnglish(ref))),
    );
  }
});
