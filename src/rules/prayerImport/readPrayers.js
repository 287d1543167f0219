import { LIMITS } from '../../constants/limits.js';
import { Refusal } from '../Refusal.js';
import { refuseLargeFile } from '../refuseLargeFile.js';
import { refuseLongNotes, refuseMany } from './limits.js';
import { readExport } from './readExport.js';
import { readFields } from './readFields.js';
import { readOutline } from './readOutline.js';
import { readTable } from './readTable.js';

const JSON_START = /^\s*(\{\s*["}]|\[\s*["{]|\[\]\s*$)/;
// What a chat or an editor puts round a list: code fences and comments.
const WRAPPING = /^(```|\/\/ ).*\n?/gm;
const SHORTENED_TITLE = 80;

const oneLine = text => (text ?? '').replace(/\s+/g, ' ').trim();

const shorten = text =>
  text.length > LIMITS.titleCharacters
    ? `${[...text.slice(0, LIMITS.titleCharacters)].slice(0, SHORTENED_TITLE).join('').replace(/ \S*$/, '')}…`
    : text;

// Notes with no title lend it their first line. A paragraph too long for a title
// is kept whole in the notes.
const toItem = ({ title, notes, list, isArchived = false }) => {
  const lines = (notes ?? '')
    .trim()
    .split(/\r\n?|\n/)
    .map(line => line.trimEnd());
  const whole = oneLine(title) || oneLine(lines.shift());
  const short = shorten(whole);
  const item = {
    title: short,
    notes: (short === whole ? lines : [whole, ...lines]).join('\n').trim(),
    list: shorten(oneLine(list)).replace(/ ?:$/, '') || null,
    isArchived,
  };
  refuseLongNotes(item.title, item.notes);
  return item;
};

/**
 * Reads a typed list, a table or another app's export. Gives `items`,
 * `[{title, notes, list, isArchived}]` with repeats left in, and the names of
 * a table's `unusedColumns`.
 */
export const readPrayers = given => {
  refuseLargeFile(given.length, LIMITS.importBytes);
  const text = given
    .normalize()
    .replace(/[\ufeff\u200b]/g, '')
    .replace(/\u00a0/g, ' ')
    .replace(/\r\r\n|\r\n?/g, '\n')
    .replace(WRAPPING, '');
  const { found, unusedColumns = [] } = JSON_START.test(text)
    ? readExport(text)
    : (readFields(text) ?? readTable(text) ?? { found: readOutline(text) });
  refuseMany(found.length);

  const items = found.map(toItem).filter(item => item.title);
  if (items.length === 0) {
    throw new Refusal('prayerImport.errors.nothing');
  }
  return { items, unusedColumns };
};
