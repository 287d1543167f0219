import { chapterOf } from '../bible/references.js';

/**
 * The English reference that opens one of a translation's own. A psalm's title has no
 * English number, so it opens its chapter.
 */
export const passageToOpen = (ref, { isTitle, toEnglish }) =>
  toEnglish(isTitle(ref) ? chapterOf(ref) : ref);
