import { spells } from './spelling.js';
import { foldLetters } from './words.js';

/** The cursor after one key of a first-letter review. See typing.js. */
export const typeFirstLetter = (words, { position, behind = [] }, key) => {
  if (!foldLetters(key)) {
    return { position, behind };
  }
  const starts = at =>
    at < words.length && spells(key, words[at], { exactly: true });

  // A letter that starts several of these words may have been meant for any.
  const reached = [...behind, position].filter(starts).map(at => at + 1);
  if (reached.length > 0) {
    const furthest = Math.max(position, ...reached);
    return { position: furthest, behind: reached.filter(at => at < furthest) };
  }
  if (spells(key, words[position])) {
    return { position: position + 1 };
  }
  // A word left out costs that word, and the one typed in its place still counts.
  const passed = starts(position + 1) ? [position, position + 1] : [position];
  return { position: position + passed.length, slip: position, behind: passed };
};
