import { LANGUAGES } from '../../constants/languages.js';
import { findRefs } from '../bible/findRefs.js';

/** The references in a text, read in the `preferred` language or else in another of the app's. */
export const findTypedRefs = (text, preferred) => {
  for (const language of new Set([preferred, ...Object.keys(LANGUAGES)])) {
    const refs = findRefs(text, language);
    if (refs.length > 0) {
      return [...new Set(refs)];
    }
  }
  return [];
};
