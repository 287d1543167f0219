import { LANGUAGES } from '../../../constants/languages.js';
import { LIMITS } from '../../../constants/limits.js';
import { Refusal } from '../../Refusal.js';
import { sumBy } from '../../lists.js';
import { refuseLargeFile } from '../../refuseLargeFile.js';
import { MOST_READINGS } from '../limits.js';
import { carryBooks } from './carryBooks.js';
import { flattenTable, joinCellLines } from './flattenTable.js';
import { groupDays } from './groupDays.js';
import { readEntries } from './readEntries.js';
import { repairLine } from './repairLine.js';
import { spellWeekdays } from './spellWeekdays.js';
import { tokenize } from './tokenize.js';

// A longer line is no day's reading, and is listed without being searched.
const LONGEST_LINE = 1000;

const refuseOver = (most, count) => {
  if (count > most) {
    throw new Refusal('plans.errors.tooLong');
  }
};

const isMarch = token => token.kind === 'date' && /^mar\b/i.test(token.text);

// Whether every reading has a number in front, and some are surely day numbers.
const looksNumbered = lines => {
  let sure = 0;
  let unsure = 0;
  let plain = 0;
  for (const { tokens } of lines) {
    const place = tokens.findIndex(token => token.kind === 'citation');
    if (tokens[place - 1]?.kind === 'number') {
      sure += 1;
    } else if (/^\d[ -]/.test(tokens[place]?.text)) {
      unsure += 1;
    } else if (place >= 0) {
      plain += 1;
    }
  }
  return unsure > 0 && sure > plain * 4;
};

const readLines = (rows, options) => {
  let readings = 0;
  const lines = rows.map(({ source, text, isRow }) => {
    const tokens = tokenize(text, options);
    const entries = readEntries(tokens, isRow);
    readings += sumBy(entries, entry => entry.refs.length);
    refuseOver(MOST_READINGS, readings);
    entries[0].indent = source.search(/\S/);
    entries[0].isUnmatched ||=
      source.length > LONGEST_LINE ||
      (tokens.length === 0 && /[^-\s,;|:="#]/.test(text));
    return { source, tokens, entries };
  });
  return { lines, days: groupDays(lines.flatMap(line => line.entries)) };
};

// In a dated plan most days have a date, and most dates have a reading.
const looksDated = ({ lines, days }) => {
  const tokens = lines.flatMap(line => line.tokens);
  const kinds = tokens
    .map(token => token.kind)
    .filter(kind => ['date', 'citation', 'rest'].includes(kind));
  const followers = kinds.flatMap((kind, place) =>
    kind === 'date' ? [kinds[place + 1] ?? 'date'] : [],
  );
  const used = followers.filter(kind => kind !== 'date').length;
  return (
    !tokens.some(isMarch) ||
    (used > days.length / 2 && used > followers.length / 2)
  );
};

// Columns of numbered days are read across, and then put in order.
const inOrder = ({ lines, days }) => {
  const numbers = new Set(days.map(day => day.number));
  return lines.some(line => line.entries.length > 1) &&
    numbers.size === days.length &&
    !numbers.has(NaN)
    ? [...days].sort((a, b) => a.number - b.number)
    : days;
};

/** Reads a plan as people write it: `{days: [[ref]], unmatched: [line]}`. */
export const importPlan = (text, language) => {
  refuseLargeFile(text.length, LIMITS.importBytes);
  const sources = joinCellLines(text)
    .split(/[\r\n\u2028\f]/)
    .filter(line => line.trim());
  refuseOver(LIMITS.importItems, sources.length);
  const flat = flattenTable(
    sources.map(source => (source.length > LONGEST_LINE ? '' : source)),
    language,
  );
  const rows = carryBooks(
    spellWeekdays(flat.map(row => repairLine(row.text))),
    language,
  ).map((line, index) => ({
    ...flat[index],
    source: sources[index],
    text: line,
  }));

  let plan = readLines(rows, { language, hasMarch: true });
  const hasMarch = looksDated(plan);
  const isNumbered = looksNumbered(plan.lines);
  if (!hasMarch || isNumbered) {
    plan = readLines(rows, { language, hasMarch, isNumbered });
  }

  const days = inOrder(plan).map(day => day.refs);
  refuseOver(LIMITS.importItems, days.length);
  return {
    days,
    unmatched: plan.lines
      .filter(line => line.entries.some(entry => entry.isUnmatched))
      .map(line => line.source.trim()),
  };
};

/** As `importPlan`, in whichever language finds most; it is added as `language`. */
export const importPlanInAnyLanguage = (text, preferred) => {
  const read = language => ({ ...importPlan(text, language), language });
  return Object.keys(LANGUAGES)
    .filter(language => language !== preferred)
    .reduce((best, language) => {
      const other = best.unmatched.length > 0 ? read(language) : best;
      // A stray line that happens to fit another language is no reason to change.
      const gain = best.unmatched.length - other.unmatched.length;
      return gain > other.days.length / 10 ? other : best;
    }, read(preferred));
};
