import { readReadings } from '../../content/readings/readings.js';
import { startPhone } from '../../dev/standInPhone.js';
import { BOOKS } from '../../src/constants/canon.js';
import { refExists } from '../../src/rules/bible/references.js';
import { listDays } from '../../src/rules/days.js';
import { psalmFor } from '../../src/rules/readings/dailyPsalms.js';
import { createReadingsStore } from '../../src/stores/readings.js';

const { verses, vocabulary, attributes } = readReadings();
const LEAP_YEAR = listDays('2028-01-01', '2028-12-31');

const hasWords = (text, least, most) => {
  const count = text.split(/\s+/).length;
  return count >= least && count <= most;
};
const repeated = values =>
  values.filter((value, index) => values.indexOf(value) !== index);

let library;
beforeAll(async () => {
  ({ library } = await startPhone());
});

describe('verse studies', () => {
  test('every date of a leap year has its own, and 1 March never moves', async () => {
    const { verseOn } = createReadingsStore({ library });
    const year = await Promise.all(LEAP_YEAR.map(verseOn));
    expect(verses).toHaveLength(366);
    expect(repeated(year.map(({ ref }) => ref))).toEqual([]);
    expect(await verseOn('2027-03-01')).toEqual(await verseOn('2028-03-01'));
  });

  test('they come from every book', () => {
    expect(
      BOOKS.filter(book => !verses.some(({ ref }) => ref.startsWith(book))),
    ).toEqual([]);
  });

  test('each has 60 to 100 words and ends in a question', () => {
    expect(
      verses
        .filter(
          ({ study }) => !hasWords(study, 60, 100) || !/\?”?$/.test(study),
        )
        .map(({ ref }) => ref),
    ).toEqual([]);
  });
});

test('the vocabulary has at least 180 different, complete words', () => {
  const isComplete = ({
    language,
    original,
    strongs,
    pronunciation,
    meaning,
    note,
    check,
  }) =>
    pronunciation &&
    meaning &&
    note &&
    check.question &&
    new Set([check.answer, ...check.others]).size === 3 &&
    (language === 'en' || (original && strongs));
  expect(vocabulary.length).toBeGreaterThanOrEqual(180);
  expect(repeated(vocabulary.map(({ word }) => word))).toEqual([]);
  expect(vocabulary.filter(entry => !isComplete(entry))).toEqual([]);
});

test('at least 62 attributes have 120 to 180 words, passages and a prayer', () => {
  const isComplete = ({ paragraphs, passages, prayer }) =>
    hasWords(paragraphs.join(' '), 120, 180) && passages.length > 1 && prayer;
  expect(attributes.length).toBeGreaterThanOrEqual(62);
  expect(repeated(attributes.map(({ title }) => title))).toEqual([]);
  expect(
    attributes.filter(entry => !isComplete(entry)).map(({ title }) => title),
  ).toEqual([]);
});

test.each(['web', 'kjv'])(
  'every reference in the readings has text in %s',
  async id => {
    const refs = new Set([
      ...[...verses, ...vocabulary].map(({ ref }) => ref),
      ...attributes.flatMap(({ passages }) => passages),
      ...LEAP_YEAR.flatMap(date => [
        psalmFor(date, 'morning'),
        psalmFor(date, 'evening'),
      ]),
    ]);
    const missing = [];
    for (const ref of refs) {
      if (
        !refExists(ref) ||
        (await library.readPassage(id, ref)).length === 0
      ) {
        missing.push(ref);
      }
    }
    expect(missing).toEqual([]);
  },
);
