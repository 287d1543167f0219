import { typeEveryLetter } from './everyLetter.js';
import { typeFirstLetter } from './firstLetter.js';
import { foldLetters, gradeOf } from './words.js';

// Phone keyboards send no key events. They report the whole field, sometimes
// twice, and rewrite its end as they compose or correct. So an attempt keeps a
// cursor for each character, and a report rewinds to where it differs from the
// last. Nothing rewinds a miss.
//
// A cursor holds:
//   position  the word being asked for
//   typed     its letters so far
//   slip      the word that this key missed, if any
//   retype    a word just missed, which may be typed again at no cost
//   behind    for first letters, earlier words that the typist may still be at
//   before    the cursor one character earlier, while that can be deleted

const KEY_RULES = { firstLetter: typeFirstLetter, full: typeEveryLetter };

export const startTyping = (words, mode) => ({
  words,
  mode,
  text: '',
  cursor: { position: 0 },
  missed: [],
});

export const isFinished = ({ words, cursor }) =>
  cursor.position >= words.length;

const withMiss = (missed, position) =>
  position === undefined || missed.includes(position)
    ? missed
    : [...missed, position];

const typeKeys = (attempt, keys) => {
  const { words, mode } = attempt;
  let { cursor, missed } = attempt;
  for (
    let at = 0;
    at < keys.length && cursor.position < words.length;
    at += 1
  ) {
    const next = KEY_RULES[mode](words, cursor, keys[at].toLowerCase());
    next.before = cursor;
    cursor = next;
    missed = withMiss(missed, cursor.slip);
  }
  return { ...attempt, cursor, missed };
};

/** The attempt once the field reads `text`. */
export const readField = (attempt, text) => {
  if (isFinished(attempt)) {
    return attempt;
  }
  let { cursor } = attempt;
  let kept = attempt.text.length;
  while (cursor.before && !text.startsWith(attempt.text.slice(0, kept))) {
    cursor = cursor.before;
    kept -= 1;
  }
  const added = text.slice(kept);
  const next = typeKeys({ ...attempt, text, cursor }, added);

  // Letters swapped in one report are the keyboard's doing, and never cost a word.
  const isRewritten = foldLetters(attempt.text.slice(kept)) && added;
  const isSetBack =
    next.missed !== attempt.missed ||
    next.cursor.position < attempt.cursor.position;
  if (isRewritten && isSetBack) {
    return typeKeys(
      { ...attempt, text, cursor: { ...attempt.cursor, before: null } },
      added.slice(added.trimEnd().length),
    );
  }
  return next;
};

/** Shows the word being asked for, which counts as missing it. */
export const revealWord = attempt => {
  const { position } = attempt.cursor;
  return {
    ...attempt,
    cursor: {
      position: position + 1,
      retype: attempt.words[position],
      behind: [position],
    },
    missed: withMiss(attempt.missed, position),
  };
};

/** Ends the word being typed, as the Return key does. */
export const enterWord = attempt => {
  const next = typeKeys(attempt, ' ');
  return { ...next, cursor: { ...next.cursor, before: null } };
};

/** Words that were never reached count as missed. */
export const gradeTyping = ({ words, cursor, missed }) => {
  const slips = new Set(missed);
  return gradeOf(
    [...words.keys()].filter(at => at >= cursor.position || slips.has(at)),
    words.length,
  );
};
