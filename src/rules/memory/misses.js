import { splitWords } from './words.js';

const SHOWN_WORDS = 8;

/** The verse's most often missed words: `[{word, count}]`. */
export const mostMissed = ({ text, misses }) => {
  const totals = new Map();
  splitWords(text).forEach(({ word, letters }, position) => {
    if (misses[position]) {
      const count = (totals.get(letters)?.count ?? 0) + misses[position];
      totals.set(letters, { word, count });
    }
  });
  return [...totals.values()]
    .sort((a, b) => b.count - a.count)
    .slice(0, SHOWN_WORDS);
};
