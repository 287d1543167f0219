import { bcv_parser as ReferenceParser } from 'bible-passage-reference-parser/esm/bcv_parser.js';
import * as en from 'bible-passage-reference-parser/esm/lang/en.js';
import * as es from 'bible-passage-reference-parser/esm/lang/es.js';
import * as sv from 'bible-passage-reference-parser/esm/lang/sv.js';
import { BOOKS } from '../../constants/canon.js';
import { refExists } from './references.js';

const GRAMMARS = { en, es, sv };
const parsers = {};

const createParser = language => {
  const parser = new ReferenceParser(GRAMMARS[language]);
  parser.set_options({
    book_alone_strategy: 'full',
    book_range_strategy: 'include',
    book_sequence_strategy: 'include',
    consecutive_combination_strategy: 'separate',
    osis_compaction_strategy: 'bc',
  });
  return parser;
};

/** The references that a person typed, in English, Spanish or Swedish, in order. */
export const findRefs = (text, language = 'en') => {
  const parser = (parsers[language] ??= createParser(language));
  const { books } = parser.translation_info();
  // Spanish and Swedish may put a comma where English has a colon.
  const hasVerseComma =
    language !== 'en' && !text.includes(':') && /\d,\d/.test(text);
  parser.set_options({ punctuation_strategy: hasVerseComma ? 'eu' : 'us' });
  return parser
    .parse(text)
    .osis()
    .replace(/\d?[A-Za-z]+/g, name => BOOKS[books.indexOf(name)])
    .split(',')
    .filter(refExists);
};
