import { keysTouch } from './keyboard.js';
import { LATIN_SPELLINGS, scriptOf } from './transliteration.js';
import { foldLetters } from './words.js';

const ROUGH_BREATHING = '\u0314';
const HEBREW_VOWEL = ['', 'a', 'e', 'i', 'o', 'u', 'ei', 'ai'];

// A word is typed as a row of slots. Each lists the spellings that fill it, and
// the first of them also takes its neighbouring keys.
const slotsOf = ({ word, letters }) => {
  const script = scriptOf(letters);
  if (script === 'latin') {
    return [...word.normalize('NFC').toLowerCase()].flatMap(letter =>
      'ñåäö'.includes(letter)
        ? [[letter]]
        : [...foldLetters(letter)].map(key => [key]),
    );
  }
  const slots = [...letters].flatMap((letter, index) => {
    const spellings = [...(LATIN_SPELLINGS[letter] ?? []), letter];
    const slot = index === 0 ? spellings.filter(Boolean) : spellings;
    // Hebrew writes neither its vowels nor a doubled consonant as letters.
    return script === 'hebrew'
      ? [[...slot, slot[0] + slot[0]], HEBREW_VOWEL]
      : [slot];
  });
  return word.normalize('NFD').includes(ROUGH_BREATHING)
    ? [['', 'h'], ...slots]
    : slots;
};

const isKey = (typed, key) => foldLetters(typed) === foldLetters(key);

const isKeyOrBeside = (typed, key) =>
  isKey(typed, key) ||
  keysTouch(typed, key) ||
  keysTouch(typed, foldLetters(key));

/**
 * How far lower-case `typed` spells the word: "whole", "part" or null. An
 * adjacent key counts as the right one, unless `exactly` is set.
 */
export const spells = (typed, word, { exactly } = {}) => {
  const folded = foldLetters(typed);
  if (folded === word.letters) {
    return 'whole';
  }
  if (word.letters.startsWith(folded)) {
    return 'part';
  }

  let isPart = false;
  let offsets = new Set([0]);
  for (const slot of slotsOf(word)) {
    const reached = new Set();
    for (const offset of offsets) {
      slot.forEach((spelling, rank) => {
        const keys = [...typed.slice(offset, offset + spelling.length)];
        const fits = rank === 0 && !exactly ? isKeyOrBeside : isKey;
        if (!keys.every((key, index) => fits(key, spelling[index]))) {
          return;
        }
        if (keys.length < spelling.length) {
          isPart = true;
        } else {
          reached.add(offset + keys.length);
        }
      });
    }
    offsets = reached;
  }
  if (offsets.has(typed.length)) {
    return 'whole';
  }
  return isPart ? 'part' : null;
};
