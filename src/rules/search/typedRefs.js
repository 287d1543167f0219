import { LANGUAGES } from '../../constants/languages.js';
import { findRefs } from '../bible/findRefs.js';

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
