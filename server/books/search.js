import { SEARCH_RESULTS } from '../../src/constants/books.js';
import { foldText } from '../../src/rules/foldText.js';
import { CLASSICS } from './classics.js';

// Initials are joined, so that "CS Lewis" and "C. S. Lewis" are the same words.
const wordsOf = text =>
  foldText(text)
    .replace(/['’]/g, '')
    .replace(/[^\p{L}\p{N}]+/gu, ' ')
    .replace(/(?<=\b[a-z]) (?=[a-z]\b)/g, '')
    .split(' ')
    .filter(word => word && word !== 'the' && word !== 'by');

const wordsOfBook = ({ title, author }) => [
  ...wordsOf(title),
  ...wordsOf(author),
];

const SHELVES = Object.entries(CLASSICS).map(([author, titles]) =>
  titles.map(title => ({ title, author })),
);
const INDEX = SHELVES.flat().map(book => ({ book, words: wordsOfBook(book) }));

/** The classics that have every word of the text. With no text, one from each of the first authors. */
export const searchClassics = text => {
  const wanted = wordsOf(text);
  const found = text
    ? INDEX.filter(({ words }) =>
        wanted.every(start => words.some(word => word.startsWith(start))),
      ).map(({ book }) => book)
    : SHELVES.map(([first]) => first);
  return found.slice(0, SEARCH_RESULTS);
};

/** Each book once, in its first place and wording, with what its repeats add. */
export const withoutRepeats = books => {
  const byWords = new Map();
  for (const book of books) {
    const key = wordsOfBook(book).join(' ');
    const first = byWords.get(key) ?? book;
    byWords.set(key, { ...first, pages: first.pages ?? book.pages });
  }
  return [...byWords.values()];
};
