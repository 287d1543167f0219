import { BOOKS } from '../../constants/canon.js';
import { foldText } from '../foldText.js';
import { BOOK_TABLE } from './bookTable.js';

const COLUMNS = { en: 1, es: 2, sv: 3 };
const SHORTEST_START = 3;

const ORDINAL =
  /^(?:(i|first|primer[ao]?|forsta)|(ii|second|segund[ao]|andra)|(iii|third|tercer[ao]?|tredje)|(fjarde)|(femte))[. ]+(?:de )?/;
const EPISTLE =
  /^(\d) ?(?:(?:epistle|letter|book) of|(?:carta|epistola|libro) de) /;
const TITLE =
  /^(?:the )?(?:(?:book|gospel) (?:of|according to) |(?:libro|evangelio) (?:de|segun) )?(?:(?:saint|san|st?)[. ]+)?/;

// Maps each name and start of a name to its book, or to null where two books share it.
const buildNames = language => {
  const starts = new Map();
  const exact = [];
  for (const row of BOOK_TABLE.trim().split('\n')) {
    const cells = row.split(' | ');
    const [code] = cells;
    const numbers = code[0] === '#' ? ['1', '2', '3'] : [''];
    for (const number of numbers) {
      const book = code.replace('#', number);
      const names = BOOKS.includes(book)
        ? cells[COLUMNS[language]].split(' ')
        : [];
      exact.push(...names.map(name => [number + name, book]));
    }
  }
  for (const [name, book] of exact) {
    for (let length = SHORTEST_START; length < name.length; length += 1) {
      const start = name.slice(0, length);
      starts.set(
        start,
        starts.has(start) && starts.get(start) !== book ? null : book,
      );
    }
  }
  return new Map([...starts, ...exact]);
};

const names = {};
const namesIn = language => (names[language] ??= buildNames(language));

const fold = name =>
  foldText(name)
    .replace(TITLE, '')
    .replace(ORDINAL, (_, ...ordinals) => ordinals.findIndex(Boolean) + 1)
    .replace(EPISTLE, '$1')
    .replace(/[. ]/g, '')
    .replace(/evangelium$/, 'evangeliet');

/**
 * The book with this name or short name, in the language or in English. A name that
 * fits several books, such as "Jo" or "Kings", gives null: it would be a guess.
 */
export const bookNamed = (name, language) => {
  const folded = fold(name);
  return (
    namesIn(language).get(folded) ??
    namesIn('en').get(folded) ??
    (BOOKS.includes(name) ? name : null)
  );
};
