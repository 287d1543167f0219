import {
  chapterOf,
  formatRef,
  parseRef,
} from '../../../rules/bible/references.js';
import { openScripture } from './scripture.js';

// Forty chapters are about three hours.
const REACH = [3, 40];

/** A translation, chapter after chapter. A place may be a `passage` in English numbering. */
export const openBible = async (account, { translation }, failedParts) => {
  const { numbering, trackOf, languageOf } = await openScripture(
    account,
    translation,
    failedParts,
  );

  const locate = ({ passage }) => {
    if (!passage) {
      return undefined;
    }
    const own = numbering.toOwn(passage);
    const { start } = parseRef(own);
    return {
      part: chapterOf(own),
      ref: start.verse > 1 ? formatRef(start) : null,
    };
  };

  return {
    parts: numbering.chapters,
    reach: REACH,
    itemsOf: chapter => trackOf(chapter, chapter),
    languageOf,
    locate,
  };
};
