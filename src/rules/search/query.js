import { LIMITS } from '../../constants/limits.js';
import { Refusal } from '../Refusal.js';
import { locateWords } from './words.js';

// A phrase whose closing quote is not typed yet runs to the end.
const CLAUSE = /["“”„«»][^"“”„«»]*["“”„«»]?|[^\s,;"“”„«»]+/g;

/** A last star is free, since the search adds one to a word that is being typed. */
export const isTooLong = text =>
  text.length > LIMITS.titleCharacters + Number(text.endsWith('*'));

/**
 * What was typed, as clauses that must all match. A clause is a row of
 * neighbouring terms, `{word, isPrefix}`: one word, or a phrase.
 */
export const parseQuery = (text, language) => {
  if (isTooLong(text)) {
    throw new Refusal('errors.titleTooLong');
  }
  return (text.match(CLAUSE) ?? [])
    .map(clause =>
      locateWords(clause, language)
        .filter(({ word }) => word)
        .map(({ word, end }) => ({ word, isPrefix: clause[end] === '*' })),
    )
    .filter(terms => terms.length > 0);
};

const fits = ({ word, isPrefix }, found) =>
  isPrefix ? found?.word.startsWith(word) : found?.word === word;

/** Cuts a text into `[{text, isMatch}]`, for showing why it was found. */
export const markMatches = (text, clauses, language) => {
  const words = locateWords(text, language);
  const pieces = [];
  let done = 0;
  const cut = (end, isMatch) => {
    if (end > done) {
      pieces.push({ text: text.slice(done, end), isMatch });
      done = end;
    }
  };

  words.forEach(({ start }, first) => {
    for (const terms of clauses) {
      if (terms.every((term, step) => fits(term, words[first + step]))) {
        cut(start, false);
        cut(words[first + terms.length - 1].end, true);
      }
    }
  });
  cut(text.length, false);
  return pieces;
};
