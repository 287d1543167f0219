import { findRefs } from '../../bible/findRefs.js';
import { cellsOf, findHeader } from '../../tables.js';
import { describeColumn, settleColumns, wordCell } from './tableColumns.js';

const LONGEST_HEADING = 40;
const TRANSLATION_HEADING =
  /translation|versi[oó]n|traducci[oó]n|översättning/i;

const QUOTED_CELL = /(^|[,;\t])"[^"]{0,500}"(?=[,;\t]|$)/gm;

/** Puts a spreadsheet cell that holds several lines back on its row's line. */
export const joinCellLines = text =>
  text.replace(QUOTED_CELL, cell => cell.replace(/[\r\n]+/g, '; '));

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
  const isNamed =
    count('date', 'reading', 'chapter', 'verse') > 0 || count('day') > 1;
  // "Reading plan, 2027" is a title, and must not cut "Gen 1, 2" into cells.
  const isTitle =
    delimiter === ',' &&
    line.includes(', ') &&
    columns.filter(({ kind }) => kind).length < 2 &&
    cells[0].includes(' ');
  return isNamed && !isTitle && !holdsData && count('day') !== 1
    ? columns
    : null;
};

const findPlanHeader = (lines, language) =>
  findHeader(lines, ({ index, line, delimiter }) => {
    const columns = readHeader(line, delimiter, language);
    const fits = row => cellsOf(row, delimiter).length === columns.length;
    return columns && lines.slice(index + 1, index + 4).some(fits) && columns;
  });

/**
 * Rewrites the rows under a header as plain lines, with tabs between their
 * readings: `[{text, isRow, translation}]`, one for each line. The header
 * becomes empty.
 */
export const flattenTable = (lines, language) => {
  const header = findPlanHeader(lines, language);
  const rows = lines.map((line, index) =>
    index > header?.index ? cellsOf(line, header.delimiter) : [],
  );
  const columns =
    header &&
    settleColumns(
      header.columns,
      rows.filter(cells => cells.length > 1),
    );
  const translationAt = header?.columns.findIndex(({ heading }) =>
    TRANSLATION_HEADING.test(heading),
  );
  return lines.map((line, index) => {
    if (line === header?.line) {
      return { text: '' };
    }
    const cells = rows[index];
    if (cells.length < 2 || cells.slice(columns.length).some(Boolean)) {
      return { text: line };
    }
    const text = columns
      .map(column => wordCell(cells[column.place], column))
      .join('');
    return {
      text: text || line,
      isRow: true,
      translation: cells[translationAt],
    };
  });
};
