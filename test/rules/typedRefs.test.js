import { BOOK_TITLES } from '../../src/constants/bookTitles.js';
import { BOOKS } from '../../src/constants/canon.js';
import { findBooks } from '../../src/rules/search/typedRefs.js';
import { foldWord } from '../../src/rules/search/words.js';

const find = (language, text) =>
  findBooks(
    text,
    language,
    BOOKS.map(book => foldWord(BOOK_TITLES[language][book], language)),
  );

test.each([
  ['en', 'jud', ['JDG', 'JUD']],
  ['en', '1 Mos', ['GEN']],
  ['en', 'Hechos', ['ACT']],
  ['en', 'exodo', ['EXO']],
  ['en', 'hoga visan', ['SNG']],
  ['es', 'PSALTAREN', ['PSA']],
  ['sv', 'Acts', ['ACT']],
  ['sv', 'Ge\u0301nesis', ['GEN']],
])('in %s, %s offers %j', (language, text, books) => {
  expect(find(language, text)).toEqual(books);
});

test.each([
  ['en', ['Judas']],
  ['es', []],
  ['sv', ['Jude']],
])('in %s, every title but %j offers its book', (language, ownWords) => {
  const passedOver = Object.values(BOOK_TITLES).flatMap(titles =>
    BOOKS.filter(book => !find(language, titles[book]).includes(book)).map(
      book => titles[book],
    ),
  );
  expect(passedOver).toEqual(ownWords);
});

test.each([
  ['en', ['the', 'can', 'upper', 'mate', 'hecho']],
  ['es', ['son', 'act', 'pred', 'revela']],
  ['sv', ['son', 'sal', 'sant']],
])('in %s, the words and starts %j offer no book', (language, words) => {
  expect(words.flatMap(word => find(language, word))).toEqual([]);
});
