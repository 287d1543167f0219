import { spells } from './spelling.js';
import { foldLetters } from './words.js';

const EXACTLY = { exactly: true };

/** The cursor after one key of a first-letter review. See typing.js. */
export const typeFirstLetter = (words, { position, retype }, key) => {
  if (!foldLetters(key)) {
    return { position, retype };
  }
  const isRetyped = retype && spells(key, retype, EXACTLY);
  if (spells(key, words[position], isRetyped ? EXACTLY : undefined)) {
    // A letter that starts both words may have been meant for either.
    return { position: position + 1, retype: isRetyped ? retype : undefined };
  }
  return isRetyped
    ? { position }
    : { position: position + 1, slip: position, retype: words[position] };
};
