import { bcv_parser as ReferenceParser } from 'bible-passage-reference-parser/esm/bcv_parser.js';
import * as en from 'bible-passage-reference-parser/esm/lang/en.js';
import * as es from 'bible-passage-reference-parser/esm/lang/es.js';
import * as sv from 'bible-passage-reference-parser/esm/lang/sv.js';
import { BOOKS } from '../../constants/canon.js';

const GRAMMARS = { en, es, sv };
const MOST_REMEMBERED = 20000;

const createNamer = language => {
  const parser = new ReferenceParser(GRAMMARS[language]);
  const { books } = parser.translation_info();

  const ask = name => {
    const text = `${name} 1:1`;
    const [match] = parser.parse(text).osis_and_indices();
    const [, osis] = /^(\w+)\.1\.1$/.exec(match?.osis) ?? [];
    return osis && match.indices[0] === 0 && match.indices[1] === text.length
      ? BOOKS[books.indexOf(osis)]
      : null;
  };

  // The parser takes a lone "Kings" for 1 Kings, which would be a guess.
  const lacksNumber = (name, book) =>
    book?.startsWith('1') && !/^\d/.test(name) && ask(`2 ${name}`);

  // The parser is slow and a plan repeats its few names, so each is asked once.
  const known = new Map();
  return name => {
    if (!known.has(name)) {
      if (known.size >= MOST_REMEMBERED) {
        known.clear();
      }
      const book = ask(name);
      known.set(name, lacksNumber(name, book) ? null : book);
    }
    return known.get(name);
  };
};

const namers = {};
const namerFor = language => (namers[language] ??= createNamer(language));

/** The book with this name or short name, in the language or in English; else null. */
export const bookNamed = (name, language) => {
  const lower = name.toLowerCase();
  const code = name.toUpperCase();
  return (
    namerFor(language)(lower) ??
    namerFor('en')(lower) ??
    (BOOKS.includes(code) ? code : null)
  );
};
