import { spells } from './spelling.js';
import { foldLetters } from './words.js';

// Up to this many letters straight after a word are an ending that the word does
// not have ("lord" + "s"). More are the next word, typed without its space.
const LONGEST_ENDING = 3;

const isWhole = (typed, word) =>
  Boolean(word) && spells(typed, word) === 'whole';

const isEnding = ({ typed, ranOn }) => ranOn && typed.length <= LONGEST_ENDING;

/** Whether `typed` stops at a hyphen or apostrophe, as "seventy" does in "seventy-seven". */
const stopsAtJoint = (typed, word) =>
  [...word.word.matchAll(/['’‐‑,-]/g)].some(({ index }) => {
    const start = word.word.slice(0, index);
    return isWhole(typed, { word: start, letters: foldLetters(start) });
  });

const typeLetter = (words, cursor, key) => {
  const { position, retype, ranOn } = cursor;
  const typed = cursor.typed + key;
  const next = words[position + 1];
  if (spells(typed, words[position]) || (retype && spells(typed, retype))) {
    return !next && isWhole(typed, words[position])
      ? { position: position + 1 }
      : { position, typed, retype, ranOn };
  }
  if (next && isWhole(cursor.typed, words[position]) && spells(key, next)) {
    const start = { position: position + 1, typed: '', ranOn: cursor.typed };
    return typeLetter(words, start, key);
  }
  return isEnding(cursor)
    ? { position: position - 1, typed: ranOn + typed, slip: position - 1 }
    : { position, typed, slip: position };
};

const endWord = (words, cursor) => {
  const { position, typed, retype } = cursor;
  if (isWhole(typed, retype)) {
    return { position };
  }
  if (isEnding(cursor)) {
    return { position, slip: position - 1, retype: words[position - 1] };
  }
  // A word left out costs that word, and the one typed in its place still counts.
  const last = isWhole(typed, words[position + 1]) ? position + 1 : position;
  return { position: last + 1, slip: position, retype: words[last] };
};

/** The cursor after one key of an every-letter review. See typing.js. */
export const typeEveryLetter = (
  words,
  { position, typed = '', retype, ranOn },
  key,
) => {
  const cursor = { position, typed, retype, ranOn };
  const word = words[position];
  if (foldLetters(key)) {
    return typeLetter(words, cursor, key);
  }
  if (isWhole(typed, word)) {
    return { position: position + 1 };
  }
  return typed && /\s/.test(key) && !stopsAtJoint(typed, word)
    ? endWord(words, cursor)
    : cursor;
};
