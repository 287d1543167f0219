import { keysTouch } from './keyboard.js';
import { accuracyOf, foldLetters } from './words.js';

// An attempt is {position, missed, canRetype}: the word being asked for, the
// positions of the missed words, and whether the last letter was a wrong one.

export const NEW_ATTEMPT = { position: 0, missed: [], canRetype: false };

const isExact = (typed, word) => foldLetters(typed)[0] === foldLetters(word)[0];

const isNear = (typed, word) =>
  [word[0].toLowerCase(), foldLetters(word)[0]].some(target =>
    keysTouch(typed.toLowerCase(), target),
  );

/** Shows the word being asked for, which counts as missing it. */
export const revealWord = ({ position, missed }) => ({
  position: position + 1,
  missed: [...missed, position],
  canRetype: true,
});

export const typeLetter = (words, attempt, typed) => {
  const { position, canRetype } = attempt;
  if (position >= words.length || !foldLetters(typed)) {
    return attempt;
  }
  const { word } = words[position];
  // People retype a letter that they got wrong. That must not cost a second word.
  if (
    canRetype &&
    isExact(typed, words[position - 1].word) &&
    !isExact(typed, word)
  ) {
    return { ...attempt, canRetype: false };
  }
  return isExact(typed, word) || isNear(typed, word)
    ? { ...attempt, position: position + 1, canRetype: false }
    : revealWord(attempt);
};

export const gradeAttempt = (words, { position, missed }) =>
  accuracyOf(position - missed.length, words.length);
