import { BOOKS, NEW_TESTAMENT, VERSE_COUNTS } from '../../constants/canon.js';
import { formatRef } from '../bible/references.js';
import { balanceDays, countWords } from './balance.js';
import { CHRONOLOGY } from './chronology.js';
import { splitByChapter } from './passages.js';

const FEWEST_WORDS_A_DAY = 100;
const MOST_DAYS = 1461;

export const GOSPELS = ['MAT', 'MRK', 'LUK', 'JHN'];

/** Whole books as references, in the Bible's order. */
export const wholeBooks = books =>
  BOOKS.filter(book => books.includes(book)).map(book =>
    formatRef(
      { book, chapter: 1 },
      { book, chapter: VERSE_COUNTS[book].length },
    ),
  );

/** The most days over which these books can be spread. */
export const longestPlanFor = books =>
  Math.min(
    Math.floor(countWords(wholeBooks(books)) / FEWEST_WORDS_A_DAY),
    MOST_DAYS,
  );

export const daysThrough = (books, dayCount) =>
  balanceDays(wholeBooks(books), dayCount);

const psalmsAndProverbs = dayCount => {
  const proverbs = splitByChapter(wholeBooks(['PRO']));
  return daysThrough(['PSA'], dayCount).map((psalms, day) => [
    ...psalms,
    proverbs[day],
  ]);
};

// A template makes its own days, or names the `pack` that lists them.
export const TEMPLATES = {
  year: { dayCount: 365, makeDays: count => daysThrough(BOOKS, count) },
  chronological: {
    type: 'chronological',
    dayCount: 365,
    makeDays: count => balanceDays(CHRONOLOGY, count),
  },
  mcheyne: { dayCount: 365, pack: 'mcheyne' },
  newTestament: {
    dayCount: 90,
    makeDays: count => daysThrough(NEW_TESTAMENT, count),
  },
  gospels: { dayCount: 40, makeDays: count => daysThrough(GOSPELS, count) },
  psalmsAndProverbs: { dayCount: 31, makeDays: psalmsAndProverbs },
};

/** A template as `{type, days}`. */
export const readTemplate = async (library, id) => {
  const { type = 'traditional', dayCount, makeDays, pack } = TEMPLATES[id];
  return {
    type,
    days: pack
      ? await (await library.open(pack)).read('days')
      : makeDays(dayCount),
  };
};
