import { Refusal } from '../Refusal.js';
import {
  DELIMITERS,
  HEADER_WITHIN,
  hasWords,
  rowsOf,
  sampleRows,
} from '../tables.js';
import { nameColumns, readRows } from './columns.js';
import { refuseMany } from './limits.js';
import { readLine } from './readLine.js';

const SAMPLE_CHARACTERS = 20000;
const LONE_HEADER =
  /^(names?|full name|title|subject|nombres?|título|namn|titel)$/i;
// A spreadsheet may name its separator.
const SETTING = /^"?sep=.+\n/i;

const parseWhole = (text, delimiter) => {
  const rows = rowsOf(text, delimiter);
  refuseMany(rows.length - HEADER_WITHIN);
  return rows;
};

// Commas in a sentence have a space after them, and those of a table do not.
const isGrid = ({ rows, delimiter }) =>
  rows.length > 1 &&
  rows.every(
    cells =>
      cells.length > 1 &&
      cells.length === rows[0].length &&
      !readLine(cells.join(delimiter)).marker &&
      (delimiter === '|' || !cells[1].startsWith(' ')),
  ) &&
  rows.some(cells => cells.filter(hasWords).length > 1);

const findHeader = sample =>
  sample.rows.flatMap((cells, index) => {
    const columns = nameColumns(cells);
    const known = columns?.filter(({ role }) => role).length;
    const isAlone = cells.filter(hasWords).length === 1;
    const opensTable = isAlone
      ? LONE_HEADER.test(cells.join('').trim())
      : isGrid({ ...sample, rows: sample.rows.slice(index) });
    const isFirst = sample.rows
      .slice(0, index)
      .every(above => !isAlone && above.filter(hasWords).length === 1);
    return known > 1 || (known && opensTable && isFirst)
      ? { ...sample, index, columns, known }
      : [];
  })[0];

// With no header, the column whose values come round again holds the lists.
const guessColumns = rows => {
  const used = rows[0].map((_, index) =>
    rows.map(cells => cells[index]?.trim()).filter(Boolean),
  );
  const repeats = index => new Set(used[index]).size < used[index].length;
  const count = used.findLastIndex(values => values.length > 0) + 1;
  if (count === 2) {
    return ['title', 'notes'];
  }
  if (count === 3 && repeats(0) !== repeats(2)) {
    return repeats(0) ? ['list', 'title', 'notes'] : ['title', 'notes', 'list'];
  }
  throw new Refusal('prayerImport.errors.noHeader');
};

/** Reads a CSV file, cells pasted from a spreadsheet or a Markdown table; else gives null. */
export const readTable = given => {
  const text = given.replace(SETTING, '');
  const samples = DELIMITERS.map(delimiter => ({
    delimiter,
    rows: sampleRows(text.slice(0, SAMPLE_CHARACTERS), delimiter),
  }));

  const [header] = samples
    .flatMap(sample => findHeader(sample) ?? [])
    .sort((a, b) => b.known - a.known);
  if (header) {
    const [names, ...rows] = parseWhole(text, header.delimiter).slice(
      header.index,
    );
    const repeatedHeader = names.join();
    return readRows(
      rows.filter(cells => cells.join() !== repeatedHeader),
      header.columns,
    );
  }

  const grid = samples.find(isGrid);
  if (!grid) {
    return null;
  }
  const rows = parseWhole(text, grid.delimiter);
  return readRows(
    rows,
    guessColumns(rows).map(role => ({ role })),
  );
};
