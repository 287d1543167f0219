import { BOOK_TITLES } from '../../constants/bookTitles.js';
import { BOOKS } from '../../constants/canon.js';
import { LANGUAGES } from '../../constants/languages.js';
import { bookNamed } from '../bible/bookNames.js';
import { findRefs } from '../bible/findRefs.js';
import { foldWord } from './words.js';

// Words of a language's own Bible that are a book's title in another language.
const OWN_WORDS = { en: ['judas'], sv: ['jude'] };

/** What `find(language)` gives in the first language, from `preferred` on, where it `isGood`. */
export const findInAnyLanguage = (preferred, find, isGood) => {
  for (const language of new Set([preferred, ...Object.keys(LANGUAGES)])) {
    const refs = find(language);
    if (isGood(refs)) {
      return refs;
    }
  }
  return [];
};

/** The references in a text, read in the `preferred` language or else in another of the app's. */
export const findTypedRefs = (text, preferred, verseCounts) =>
  findInAnyLanguage(
    preferred,
    language => [...new Set(findRefs(text, language, verseCounts))],
    refs => refs.length > 0,
  );

// Only a whole title counts, or "can" would offer Cantares and "upper" Uppenbarelseboken.
// Lengths are compared first, so that a key press folds only a few titles.
const findTitled = (word, preferred) => {
  const titles = Object.values(BOOK_TITLES);
  const isTyped = title =>
    title.length === word.length && foldWord(title, preferred) === word;
  return OWN_WORDS[preferred]?.includes(word)
    ? []
    : BOOKS.filter(book => titles.some(titleOf => isTyped(titleOf[book])));
};

/**
 * The books whose folded `names` start with the text, or else the one that "1 Mos" or
 * "1jn" means, or that has the text as its title in another of the app's languages.
 */
export const findBooks = (text, preferred, names) => {
  const start = foldWord(text, preferred);
  const books = BOOKS.filter((_, at) => names[at].startsWith(start));
  if (books.length > 0) {
    return books;
  }
  return /^\d/.test(start)
    ? findInAnyLanguage(
        preferred,
        language => [bookNamed(text, language)],
        ([book]) => book,
      )
    : findTitled(start, preferred);
};
