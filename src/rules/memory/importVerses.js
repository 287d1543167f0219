import { LIMITS } from '../../constants/limits.js';
import { Refusal } from '../Refusal.js';
import { findRefs } from '../bible/findRefs.js';
import { tidyText } from '../bible/readCitation.js';
import { flattenTable } from '../plans/import/flattenTable.js';
import { isCitation, isWord } from '../plans/import/sortCitations.js';
import { tokenize } from '../plans/import/tokenize.js';
import { refuseLargeFile } from '../refuseLargeFile.js';
import { findInAnyLanguage } from '../search/typedRefs.js';
import { cellsOf, findHeader, hasWords, rowsOf } from '../tables.js';
import { foldLetters } from './words.js';

// Anki opens its exports with settings, and a spreadsheet may name its separator.
const SETTING = /^(#[a-z ]+:\S+|sep=.)$/;
const TRANSLATION = /^[\s,;|"([-]*([A-Z]{2,6}\d{0,4})\b(?! \w)/i;
const TRANSLATION_FIRST = /^\t?"?([A-Z]{2,6}\d{0,4})"? ?[,;|\t]/;
const TRANSLATION_CELL = /^(\w{2,10})$/;
// The Swedish Bible goes by its year.
const TRANSLATION_YEAR = /\((\d{4})$/;
const NAME_AND_NUMBER = /\p{L}\.? ?\d/u;
// A line's references end with the last number that stands by itself, or its "ff".
const REFERENCES = /^.{0,400}\d(?<![A-Z]{2}\d+)[ab]?(?: ?(?:ff|ss)\b)?/i;
const SEARCHED_CHARACTERS = 5000;
const LONGEST_REFERENCE = 200;
const SAMPLE_LINES = 12;
const LONGEST_INTERVAL = 64;

const tidy = (text = '') => text.replace(/\s+/g, ' ').trim();

const refuseMany = count => {
  if (count > LIMITS.importItems) {
    throw new Refusal('memory.errors.tooMany');
  }
};

// As in a plan, "Week 2 John 1:1" and "1. John 3:16" are from the Gospel. Among a
// verse's own words, "is" and "mark" are no books. What does not exist is null.
const findCited = (text, options) => {
  const tokens = tokenize(text, options);
  const isProse = tokens.some(isWord);
  return tokens
    .filter(isCitation)
    .filter(token => !(isProse && (token.isBare || options.skipsProse)))
    .flatMap(token => token.refs);
};

// A reference that exists in no language still gives its null, to be listed.
const readCell = (text, options) => {
  const refs = findInAnyLanguage(
    options.language,
    language => findCited(text, { ...options, language }),
    found => found.some(Boolean),
  );
  return refs.length > 0 ? refs : findCited(text, options);
};

const readLine = (
  { text, translation = '' },
  { verseCountsOf, ...options },
) => {
  const line = tidyText(text);
  const cells = NAME_AND_NUMBER.test(line) ? line.split('\t') : [line];
  const items = [];
  cells.forEach((cell, place) => {
    const [references = ''] = REFERENCES.exec(cell) ?? [];
    const after = `${cell.slice(references.length)}\t${cells[place + 1] ?? ''}`;
    const [, source] =
      TRANSLATION_CELL.exec(translation.normalize('NFKC')) ??
      TRANSLATION.exec(after.normalize('NFKC')) ??
      TRANSLATION_FIRST.exec(line) ??
      TRANSLATION_YEAR.exec(references) ??
      [];
    // An Anki note has its reference on the front and its words on the back.
    const refs = readCell(references, {
      ...options,
      verseCounts: verseCountsOf({ source }),
      skipsProse: items.some(item => item.ref),
    });
    items.push(...refs.map(ref => ({ ref, source })));
  });
  return items;
};

// Where most lines have a date beside their reference, "Mar 3" is not Mark.
const looksDated = (lines, language) => {
  const sample = lines.slice(0, SAMPLE_LINES);
  const dated = sample.filter(line => {
    const tokens = tokenize(tidyText(line), { language, hasMarch: true });
    return (
      tokens.some(({ kind }) => kind === 'date') && tokens.some(isCitation)
    );
  });
  return dated.length > Math.max(sample.length / 2, 1);
};

const listLines = (given, options) => {
  const { language } = options;
  const lines = given
    .map(line => line.replace(/(<[^<>]*>|&nbsp;|[^\S\t])+/g, ' ').trim())
    .filter(line => foldLetters(line) && !SETTING.test(line));
  refuseMany(lines.length - 1);
  // No book has a fourth letter, so a count that gets that far numbers the lines.
  const isNumbered = ['3', '4'].every(number =>
    lines.some(line => line.startsWith(`${number} `) && !/^\d mos/i.test(line)),
  );
  const rows = flattenTable(
    lines.map(line => line.slice(0, SEARCHED_CHARACTERS)),
    language,
  );
  const hasMarch = looksDated(
    rows.map(row => row.text),
    language,
  );
  return rows.flatMap((row, index) =>
    row.text
      ? {
          line: lines[index],
          read: () => readLine(row, { ...options, isNumbered, hasMarch }),
        }
      : [],
  );
};

// A level is taken to double the time between reviews.
const intervalAt = level =>
  level > 0 ? Math.min(2 ** (level - 1), LONGEST_INTERVAL) : 0;

const readReference = (text, preferred, verseCounts) =>
  text.length > LONGEST_REFERENCE
    ? []
    : findInAnyLanguage(
        preferred,
        language => findRefs(text, language, verseCounts),
        refs => refs.length === 1,
      );

const readRow = (
  { reference, passage, source, level, labels },
  { language, verseCountsOf },
) => {
  const item = {
    source: tidy(source).normalize('NFKC').replace(/\.$/, '') || undefined,
    text: foldLetters(tidy(passage)) ? tidy(passage) : undefined,
    collections: tidy(labels).split(/[,;]/).map(tidy).filter(Boolean),
    interval: intervalAt(parseInt(tidy(level).normalize('NFKC'), 10)),
  };
  const refs = readReference(tidy(reference), language, verseCountsOf(item));
  return refs.map(ref => ({ ref, ...item }));
};

const readExportColumns = ({ line, delimiter }) => {
  const keys = cellsOf(line.slice(0, SEARCHED_CHARACTERS), delimiter).map(
    foldLetters,
  );
  return keys.includes('reference') && keys.includes('passage') && keys;
};

const listRows = (lines, { index, delimiter, columns }, options) => {
  // The lines above are left empty, so that a refusal names the right row.
  const table = lines.map((line, place) => (place > index ? line : ''));
  const rows = rowsOf(table.join('\n'), delimiter);
  refuseMany(rows.length);
  return rows.map(cells => ({
    line: tidy(cells.filter(Boolean).join(', ')),
    // A cell too many means that an unquoted comma has cut the verse short.
    read: () =>
      cells.slice(columns.length).some(hasWords)
        ? []
        : readRow(
            Object.fromEntries(
              columns.map((key, place) => [key, cells[place]]),
            ),
            options,
          ),
  }));
};

/**
 * Reads a list of references, an Anki export or a Remember Me export. Gives
 * `items`, `[{ref, source?, text?, collections?, interval?}]`, where `source`
 * names a translation, and the lines that are wholly or partly `unread`.
 * `verseCountsOf({source, text})` gives those of the Bible that an item is read in.
 */
export const readVerseList = (
  given,
  language,
  verseCountsOf = () => undefined,
) => {
  refuseLargeFile(given.length, LIMITS.importBytes);
  const lines = given.normalize().split(/\r\n?|\n/);
  const header = findHeader(lines, readExportColumns);
  const entries = header
    ? listRows(lines, header, { language, verseCountsOf })
    : listLines(lines, { language, verseCountsOf });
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
