import Papa from 'papaparse';
import { bookNamed } from '../../bible/bookNames.js';
import { findRefs } from '../../bible/findRefs.js';
import { namesADay, readLabel } from './labels.js';

const DELIMITERS = ['\t', '|', ';', ','];
const HEADER_WITHIN = 12;
const LONGEST_HEADING = 40;

const HAS_LETTER = /[a-zà-öø-ÿ]{2}/i;
const COLUMN_KINDS = Object.entries({
  remark:
    /^(note|theme|occasion|title|topic|comment|leader|done|status|nota|tema|anteckn|klar)/i,
  date: /^(date|day|week|fecha|d[ií]a|semana|datum|dag|vecka)\b/i,
  verse: /^((start |from )?verses?|vers[ií]culos?|vers(er)?)$/i,
  end: /^(end|to|hasta|fin|till|slut)\b/i,
  chapter: /^(chap|ch\b|cap|kap|start|from|desde|från)/i,
  reading: /read|passage|book|lect|pasaje|libro|läs|text|bok/i,
});

const QUOTED_CELL = /(^|[,;\t])"[^"]{0,500}"(?=[,;\t]|$)/gm;

/** Puts a spreadsheet cell that holds several lines back on its row's line. */
export const joinCellLines = text =>
  text.replace(QUOTED_CELL, cell => cell.replace(/[\r\n]+/g, '; '));

// A row is parsed alone, so that one stray quote cannot swallow the lines below it.
const cellsOf = (line, delimiter) =>
  (line.includes('"')
    ? Papa.parse(line, { delimiter }).data[0]
    : line.split(delimiter)
  ).map(cell => cell.trim());

const isWholeLabel = cell => {
  const label = readLabel(cell, 0);
  return namesADay(label) && label.end === cell.length;
};

const describeColumn = (heading, language) => {
  if (isWholeLabel(heading)) {
    return { heading, kind: 'day' };
  }
  if (HAS_LETTER.test(heading) && bookNamed(heading, language)) {
    return { heading, kind: 'book' };
  }
  const [kind] = COLUMN_KINDS.find(([, words]) => words.test(heading)) ?? [];
  return { heading, kind };
};

const readHeader = (line, delimiter, language) => {
  const cells = cellsOf(line, delimiter);
  if (
    cells.filter(Boolean).length < 2 ||
    cells.some(cell => cell.length > LONGEST_HEADING)
  ) {
    return null;
  }
  const columns = cells.map(cell => describeColumn(cell, language));
  const count = (...kinds) =>
    columns.filter(({ kind }) => kinds.includes(kind)).length;
  const holdsData = columns.some(
    ({ heading, kind }) =>
      /\d/.test(heading) &&
      kind !== 'book' &&
      (kind === 'date' || findRefs(heading, language).length > 0),
  );
  const isNamed = count('date', 'reading', 'chapter') > 0 || count('day') > 1;
  return isNamed && !holdsData && count('day') !== 1 ? columns : null;
};

const findHeader = (lines, language) => {
  for (const [index, line] of lines.slice(0, HEADER_WITHIN).entries()) {
    for (const delimiter of DELIMITERS) {
      const columns = readHeader(line, delimiter, language);
      const fits = row => cellsOf(row, delimiter).length === columns.length;
      if (columns && lines.slice(index + 1, index + 4).some(fits)) {
        return { index, line, delimiter, columns };
      }
    }
  }
  return null;
};

// What a cell adds to its row. A number alone means what its heading says.
const wordCell = (cell, { heading, kind }) => {
  if (!cell || kind === 'remark') {
    return '';
  }
  if (kind === 'day') {
    return `\t${heading}: ${cell}`;
  }
  if (HAS_LETTER.test(cell) && kind !== 'end') {
    return kind === 'date' && isWholeLabel(cell) ? '' : `\t${cell}`;
  }
  const before = {
    book: `\t${heading} `,
    reading: '\t',
    chapter: ' ',
    verse: ':',
    end: '-',
  }[kind];
  return before ? before + cell : '';
};

/**
 * Rewrites the rows under a header as plain lines, with tabs between their
 * readings: `[{text, isRow}]`, one for each line. The header becomes empty.
 */
export const flattenTable = (lines, language) => {
  const header = findHeader(lines, language);
  return lines.map((line, index) => {
    if (line === header?.line) {
      return { text: '' };
    }
    const cells = index > header?.index ? cellsOf(line, header.delimiter) : [];
    if (cells.length < 2 || cells.slice(header.columns.length).some(Boolean)) {
      return { text: line };
    }
    const text = header.columns
      .map((column, place) => wordCell(cells[place], column))
      .join('');
    return { text: text || line, isRow: true };
  });
};
