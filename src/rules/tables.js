import Papa from 'papaparse';
import { Refusal } from './Refusal.js';

// CSV files, cells pasted from a spreadsheet and Markdown tables, for every import.

export const DELIMITERS = ['\t', '|', ';', ','];
export const HEADER_WITHIN = 12;

/** False for an empty cell, and for the rule that Markdown draws under a header. */
export const hasWords = cell => /[^\s:-]/.test(cell);

const parse = (text, delimiter) => {
  // A quote opens a cell only where it touches the separator.
  const padding = new RegExp(`(^|[${delimiter}]) +(?="[^"])`, 'gm');
  return Papa.parse(text.replace(padding, '$1'), { delimiter, newline: '\n' });
};

const withWords = rows => rows.filter(cells => cells.some(hasWords));

/** The cells of one line. Read this way, a stray quote cannot swallow the lines below. */
export const cellsOf = (line, delimiter) =>
  (line.includes('"')
    ? parse(line, delimiter).data[0]
    : line.split(delimiter)
  ).map(cell => cell.trim());

/** The rows of a table's beginning, which may be cut off inside a quote. */
export const sampleRows = (text, delimiter) =>
  withWords(parse(text, delimiter).data).slice(0, HEADER_WITHIN);

/** Every row that has words. A quote out of place is refused. */
export const rowsOf = (text, delimiter) => {
  const { data, errors } = parse(`${text}\n`, delimiter);
  if (errors.length > 0) {
    throw new Refusal('errors.brokenQuotes', {
      row: errors[0].row + 1,
    });
  }
  return withWords(data);
};

/**
 * The first line near the top, and the separator, for which
 * `readColumns({index, line, delimiter})` gives `columns`; else null.
 */
export const findHeader = (lines, readColumns) => {
  for (const [index, line] of lines.slice(0, HEADER_WITHIN).entries()) {
    for (const delimiter of DELIMITERS) {
      const columns = readColumns({ index, line, delimiter });
      if (columns) {
        return { index, line, delimiter, columns };
      }
    }
  }
  return null;
};
