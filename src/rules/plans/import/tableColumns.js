import { bookNamed } from '../../bible/bookNames.js';
import { namesADay, readLabel } from './labels.js';

const HAS_LETTER = /[a-zà-öø-ÿ]{2}/i;
const COLUMN_KINDS = Object.entries({
  remark:
    /^(note|theme|occasion|title|topic|comment|leader|done|status|all day|nota|tema|anteckn|klar)|\btime$/i,
  date: /^(date|day|week|fecha|d[ií]a|semana|datum|dag|vecka)\b|( date|datum)$/i,
  verse: /^((start |from )?verses?|vers[ií]culos?|vers(er)?)$/i,
  end: /^(end|to|hasta|fin|till|slut)\b/i,
  chapter: /^(chap|ch\b|cap|kap|start|from|desde|från)/i,
  reading:
    /read|passage|scripture|referen|book|lect|pasaje|libro|läs|text|bok/i,
});
const CITED_ORDER = ['date', 'reading', 'chapter', 'verse', 'end', 'endVerse'];
const MONTHS =
  'jan|ene feb mar a[pb]r ma[yj] jun jul aug|ago sept? o[ck]t nov d[ei]c'
    .split(' ')
    .map(names => new RegExp(`^(${names})$`, 'i'));

const isWholeLabel = cell => {
  const label = readLabel(cell, 0);
  return namesADay(label) && label.end === cell.length;
};

/** `{heading, kind}`. A column that means nothing to us has no kind. */
export const describeColumn = (heading, language) => {
  if (isWholeLabel(heading)) {
    return { heading, kind: 'day' };
  }
  if (HAS_LETTER.test(heading) && bookNamed(heading, language)) {
    return { heading, kind: 'book' };
  }
  const [kind] = COLUMN_KINDS.find(([, words]) => words.test(heading)) ?? [];
  return { heading, kind };
};

// A passage that is spread over columns reads the same in any order of them.
const inCitedOrder = columns => {
  const hasOne = wanted =>
    columns.filter(({ kind }) => kind === wanted).length === 1;
  const rankOf = ({ kind }) =>
    CITED_ORDER.indexOf(kind) + 1 || CITED_ORDER.length + 1;
  return hasOne('reading') && hasOne('chapter')
    ? [...columns].sort((a, b) => rankOf(a) - rankOf(b))
    : columns;
};

/** Corrects the kinds that a heading alone cannot tell: `[{heading, kind, place}]`. */
export const settleColumns = (columns, rows) => {
  const mostly = (place, pattern) =>
    rows.filter(cells => pattern.test(cells[place])).length > rows.length / 2;
  const hasWholePassages = columns.some(
    ({ kind }, place) => kind === 'reading' && mostly(place, /\D\d+$/),
  );
  const hasTwoEnds = columns.filter(({ kind }) => kind === 'end').length > 1;

  const settled = columns.map(({ heading, kind }, place) => {
    // Beside "Genesis 1", the 31 under "Verses" says how long it is.
    const mayCount =
      kind === 'chapter' || (kind === 'verse' && /(es|os|er)$/i.test(heading));
    if (hasWholePassages && mayCount && mostly(place, /^\d+$/)) {
      return { heading, kind: 'remark', place };
    }
    const endsAtVerse = kind === 'end' && hasTwoEnds && /vers/i.test(heading);
    return { heading, kind: endsAtVerse ? 'endVerse' : kind, place };
  });
  return inCitedOrder(settled);
};

// A spreadsheet takes "1-3" for a date, and saves it as "3-Jan" or "01-mar".
const restoreRange = cell => {
  const parts = cell.split('-');
  const day = parts.find(part => /^\d\d?$/.test(part));
  const month =
    MONTHS.findIndex(name => parts.some(part => name.test(part))) + 1;
  return parts.length === 2 && day && month
    ? `${Math.min(day, month)}-${Math.max(day, month)}`
    : cell;
};

/** What a cell adds to its row. A number alone means what its heading says. */
export const wordCell = (given, { heading, kind }) => {
  if (!given || kind === 'remark') {
    return '';
  }
  if (kind === 'day') {
    return `\t${heading}: ${given}`;
  }
  const cell = ['book', 'chapter', 'verse'].includes(kind)
    ? restoreRange(given)
    : given;
  if (HAS_LETTER.test(cell) && kind !== 'end') {
    return kind === 'date' && isWholeLabel(cell) ? '' : `\t${cell}`;
  }
  const before = {
    book: `\t${heading} `,
    reading: '\t',
    chapter: ' ',
    verse: ':',
    end: '-',
    endVerse: ':',
  }[kind];
  // Some programs save every number with a decimal point.
  return before
    ? before + cell.normalize('NFKC').replace(/^(\d+)\.0+$/, '$1')
    : '';
};
