import { VERSE_COUNTS } from '../../constants/canon.js';
import { countVerses, formatRef, parseRef } from '../bible/references.js';
import { lookAlikes, pickBlanks, shuffle } from './choices.js';
import { splitBites } from './parts.js';
import { foldLetters, splitWords } from './words.js';

export const GAME_VERSES = 5;

const pickUpTo = (count, random) => 1 + Math.floor(random() * count);

/** The words to play with: the whole of a short text, one part of a long one. */
export const pickBite = (text, random) =>
  shuffle(splitBites(splitWords(text)), random)[0];

/** Tiles with the same letters are the same tile. */
export const tileFits = (tile, word) => foldLetters(tile) === word.letters;

/** The words with one swapped for a look-alike, and its `position`. */
export const plantWrongWord = (words, vocabulary, random) => {
  const [position] = shuffle(pickBlanks(words, {}, random), random);
  const [word = '…'] = lookAlikes(words, position, vocabulary, random);
  return {
    position,
    words: words.map((own, at) => (at === position ? { ...own, word } : own)),
  };
};

/** A reference of the same shape elsewhere in the same book. */
const nearbyRef = (ref, random) => {
  const { start, end } = parseRef(ref);
  const place = {
    book: start.book,
    chapter: pickUpTo(VERSE_COUNTS[start.book].length, random),
  };
  if (!start.verse) {
    return formatRef(place);
  }
  const verse = pickUpTo(countVerses(place), random);
  const last = verse + Math.max(end.verse - start.verse, 0);
  return formatRef(
    { ...place, verse },
    { ...place, verse: Math.min(last, countVerses(place)) },
  );
};

/** `ref` among three wrong ones: two of the user's `others`, then some from its book. */
export const referenceChoices = (ref, others, random) => {
  const candidates = new Set([
    ref,
    ...shuffle(others, random).slice(0, 2),
    ...Array.from({ length: 12 }, () => nearbyRef(ref, random)),
    // A book of one chapter has no other to offer.
    ...['PSA.1', 'JHN.1', 'ROM.8'],
  ]);
  return shuffle([...candidates].slice(0, 4), random);
};
