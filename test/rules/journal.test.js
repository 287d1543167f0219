import { listDays } from '../../src/rules/days.js';
import {
  monthsRecalledOn,
  recalledOn,
} from '../../src/rules/journal/entries.js';
import { excerptOf } from '../../src/rules/journal/excerpt.js';
import { keptSize, turnFor } from '../../src/rules/journal/photos.js';
import {
  PROMPTS,
  promptAfter,
  promptOn,
} from '../../src/rules/journal/prompts/index.js';

test.each(['en', 'es', 'sv'])(
  '%s has 60 prompts, reached by the days or by asking',
  language => {
    const daily = listDays('2027-01-01', '2027-03-01').map(day =>
      promptOn(day, language),
    );
    let prompt = '';
    const asked = daily.map(() => (prompt = promptAfter(prompt, language)));
    expect(new Set(daily).size).toBe(60);
    expect(new Set(asked)).toEqual(new Set(PROMPTS[language]));
    expect(PROMPTS[language]).toContain(promptOn('1998-05-03', language));
  },
);

test('"on this day" recalls earlier years, and 29 February every year', () => {
  const entries = ['2024-02-28', '2024-02-29', '2026-02-28', '2027-02-28'].map(
    date => ({ date }),
  );
  const recalled = day => recalledOn(entries, day).map(({ date }) => date);
  expect(recalled('2027-02-28')).toEqual([
    '2026-02-28',
    '2024-02-29',
    '2024-02-28',
  ]);
  expect(recalled('2028-02-29')).toEqual(['2024-02-29']);
  expect(monthsRecalledOn('2027-02-28').slice(0, 2)).toEqual([
    '2026-02',
    '2025-02',
  ]);
});

test('a search shows the part of a long entry that it found', () => {
  const body = `${'A long day. '.repeat(100)}Then the café.`;
  expect(excerptOf(body, 'cafe')).toMatch(/^….{20,50}café\.$/);
  expect(excerptOf(body)).toMatch(/^A long day/);
});

test('a photo is shrunk in proportion and never enlarged', () => {
  expect(keptSize({ width: 3024, height: 4032 })).toEqual({
    width: 1200,
    height: 1600,
  });
  expect(keptSize({ width: 300, height: 200 })).toEqual({
    width: 300,
    height: 200,
  });
  expect(keptSize({ width: 9000, height: 1 })).toEqual({
    width: 1600,
    height: 1,
  });
});

// EXIF names an orientation by the sides on which the first row and column belong.
test.each([
  [undefined, 'top left'],
  [1, 'top left'],
  [2, 'top right'],
  [3, 'bottom right'],
  [4, 'bottom left'],
  [5, 'left top'],
  [6, 'right top'],
  [7, 'right bottom'],
  [8, 'left bottom'],
])('orientation %s is turned to %s', (orientation, sides) => {
  const { degrees, isMirrored } = turnFor(orientation);
  const clockwise = isMirrored
    ? ['top', 'left', 'bottom', 'right']
    : ['top', 'right', 'bottom', 'left'];
  expect(
    [0, 3].map(side => clockwise[(side + degrees / 90) % 4]).join(' '),
  ).toBe(sides);
});
