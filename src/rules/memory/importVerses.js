import Papa from 'papaparse';
import { LIMITS } from '../../constants/limits.js';
import { Refusal } from '../Refusal.js';
import { findRefs } from '../bible/findRefs.js';
import { tidyText } from '../bible/readCitation.js';
import { flattenTable } from '../plans/import/flattenTable.js';
import { isCitation, isWord } from '../plans/import/sortCitations.js';
import { tokenize } from '../plans/import/tokenize.js';
import { refuseLargeFile } from '../refuseLargeFile.js';
import { foldLetters } from './words.js';

const HEADER = /^(?=.*\bpassage\b)(?=.*[,;\t|]).*\breference\b/im;
// Anki opens its exports with settings, and a spreadsheet may name its separator.
const SETTING = /^(#[a-z ]+:\S+|sep=.)$/;
const TRANSLATION = /^[\s,(-]*([A-Z]{2,6}\d{0,4})\b(?! [a-z])/i;
// A line's references end with the last number that stands by itself.
const REFERENCES = /^.{0,400}\d(?<![A-Z]{2}\d+)[ab]?/i;
const SEARCHED_CHARACTERS = 5000;
const LONGEST_INTERVAL = 64;

const tidy = (text = '') => text.replace(/\s+/g, ' ').trim();

const refuseMany = count => {
  if (count > LIMITS.importItems) {
    throw new Refusal('memory.errors.tooMany');
  }
};

/** The references of the first language, starting with the user's, whose reading `isGood`. */
const readRefs = (text, language, isGood, find = findRefs) => {
  for (const candidate of new Set([language, 'en', 'es', 'sv'])) {
    const refs = find(text, candidate);
    if (isGood(refs)) {
      return refs;
    }
  }
  return [];
};

/** The references that someone typed, in any of the app's languages. */
export const readTypedRefs = (text, language) =>
  readRefs(text, language, refs => refs.length > 0);

// As in a plan, "Week 2 John 1:1" and "1. John 3:16" are from the Gospel. Among a
// verse's own words, "is" and "mark" are no books. What does not exist is null.
const findCited = (text, options) => {
  const tokens = tokenize(tidyText(text), options);
  const hasWords = tokens.some(isWord);
  return tokens
    .filter(token => isCitation(token) && !(token.isBare && hasWords))
    .flatMap(token => token.refs);
};

const readLine = (line, { language, isNumbered }) => {
  // An Anki note has its reference on the front and its words on the back.
  const cell =
    line.split('\t').find(text => /\p{L}\.? ?\d/u.test(text)) ?? line;
  const [references = ''] = REFERENCES.exec(cell) ?? [];
  const source = TRANSLATION.exec(cell.slice(references.length))?.[1];
  return readRefs(
    references,
    language,
    refs => refs.some(Boolean),
    (text, candidate) => findCited(text, { language: candidate, isNumbered }),
  ).map(ref => ({ ref, source }));
};

const listLines = (text, language) => {
  const lines = text
    .split(/\r\n|\r|\n/)
    .map(line => line.replace(/(<[^<>]*>|&nbsp;|[^\S\t])+/g, ' ').trim())
    .filter(line => foldLetters(line) && !SETTING.test(line));
  refuseMany(lines.length - 1);
  // No book has a fourth letter, so a count that gets that far numbers the lines.
  const isNumbered = ['3', '4'].every(number =>
    lines.some(line => line.startsWith(`${number} `) && !/^\d mos/i.test(line)),
  );
  return flattenTable(
    lines.map(line => line.slice(0, SEARCHED_CHARACTERS)),
    language,
  ).flatMap((row, index) =>
    row.text
      ? {
          line: lines[index],
          read: () => readLine(row.text, { language, isNumbered }),
        }
      : [],
  );
};

// A level is taken to double the time between reviews.
const intervalAt = level =>
  level > 0 ? Math.min(2 ** (level - 1), LONGEST_INTERVAL) : 0;

const readRow = ({ reference, passage, source, level, labels }, language) =>
  readRefs(tidy(reference), language, refs => refs.length === 1).map(ref => ({
    ref,
    source: tidy(source).normalize('NFKC').replace(/\.$/, '') || undefined,
    text: foldLetters(tidy(passage)) ? tidy(passage) : undefined,
    collections: tidy(labels).split(/[,;]/).map(tidy).filter(Boolean),
    interval: intervalAt(parseInt(tidy(level).normalize('NFKC'), 10)),
  }));

const listRows = (table, language) => {
  const { data, errors } = Papa.parse(table.replace(/\r\n?/g, '\n'), {
    delimiter: /[,;\t|]/.exec(table)[0],
    skipEmptyLines: 'greedy',
  });
  if (errors.length > 0) {
    throw new Refusal('memory.errors.brokenQuotes');
  }
  const [names, ...rows] = data;
  const keys = names.map(foldLetters);
  return rows.map(cells => ({
    line: tidy(cells.filter(Boolean).join(', ')),
    read: () =>
      readRow(
        Object.fromEntries(keys.map((key, column) => [key, cells[column]])),
        language,
      ),
  }));
};

/**
 * Reads a list of references, an Anki export or a Remember Me export. Gives
 * `items`, `[{ref, source?, text?, collections?, interval?}]`, where `source`
 * names a translation, and the lines that are wholly or partly `unread`.
 */
export const readVerseList = (given, language) => {
  refuseLargeFile(given.length, LIMITS.importBytes);
  const text = given.normalize();
  const header = HEADER.exec(text);
  const entries = header
    ? listRows(text.slice(header.index), language)
    : listLines(text, language);
  refuseMany(entries.length);

  const items = [];
  const unread = [];
  for (const { line, read } of entries) {
    const found = read();
    refuseMany(items.push(...found.filter(item => item.ref)));
    if (found.length === 0 || found.some(item => !item.ref)) {
      unread.push(line);
    }
  }
  return { items, unread };
};
