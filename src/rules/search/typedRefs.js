import { BOOKS } from '../../constants/canon.js';
import { LANGUAGES } from '../../constants/languages.js';
import { bookNamed } from '../bible/bookNames.js';
import { findRefs } from '../bible/findRefs.js';
import { foldWord } from './words.js';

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

/** The books whose folded `names` start with the text, or else the one that "1 Mos" or "1jn" means. */
export const findBooks = (text, preferred, names) => {
  const start = foldWord(text, preferred);
  const books = BOOKS.filter((_, at) => names[at].startsWith(start));
  return books.length === 0 && /^\d/.test(start)
    ? findInAnyLanguage(
        preferred,
        language => [bookNamed(text, language)],
        ([book]) => book,
      )
    : books;
};
