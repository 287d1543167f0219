import * as z from 'zod';
import { Refusal } from '../Refusal.js';
import { nameColumns, readRows } from './columns.js';
import { refuseMany } from './limits.js';
import { readOutline } from './readOutline.js';
import { splitNotes } from './splitLine.js';

const words = z.string().nullish();
const flag = z.coerce.boolean().optional();
const listOf = shape =>
  z
    .array(z.object(shape))
    .nullish()
    .transform(list => list ?? []);

// A subject's archived cards follow it as a repeat, so that they are offered
// without being mixed into what is prayed for now.
const readSubject = ({ name, cards }, list) => {
  const itemOf = (some, isArchived) => ({
    title: name,
    notes: some
      .map(card => card.text?.trim())
      .filter(Boolean)
      .join('\n\n'),
    list,
    isArchived,
  });
  const current = itemOf(
    cards.filter(card => !card.archived),
    false,
  );
  const archived = itemOf(
    cards.filter(card => card.archived),
    true,
  );
  if (cards.length > 0 && cards.every(card => card.archived)) {
    return [archived];
  }
  return archived.notes ? [current, archived] : [current];
};

const prayerMate = z
  .object({
    Categories: z.array(
      z.object({
        name: words,
        subjects: listOf({
          name: words,
          cards: listOf({ text: words, archived: flag }),
        }),
      }),
    ),
  })
  .transform(({ Categories }) => ({
    found: Categories.flatMap(({ name, subjects }) =>
      subjects.flatMap(subject => readSubject(subject, name)),
    ),
  }));

const keepChecklist = z
  .object({
    title: words,
    listContent: z.array(z.object({ text: words, isChecked: flag })),
  })
  .transform(({ title, listContent }) =>
    listContent.map(({ text, isChecked }) => ({
      ...splitNotes(text?.trim() ?? ''),
      list: title,
      isArchived: isChecked,
    })),
  );

const keepText = z
  .object({ title: words, textContent: z.string() })
  .transform(({ title, textContent }) =>
    readOutline(textContent).map(item => ({
      ...item,
      list: item.list ?? title,
    })),
  );

const keepNote = z.union([keepChecklist, keepText]);
const keep = z
  .union([keepNote, z.array(keepNote)])
  .transform(notes => ({ found: notes.flat() }));

// Other apps write a list of records, which is a table by another name.
const MOST_FIELDS = 100;
const records = z.array(z.record(z.string(), z.unknown())).transform(list => {
  refuseMany(list.length);
  const names = [...new Set(list.flatMap(Object.keys))].slice(0, MOST_FIELDS);
  const columns = nameColumns(names);
  const toCell = value =>
    typeof value === 'object' ? '' : String(value ?? '');
  return (
    columns &&
    readRows(
      list.map(record => names.map(name => toCell(record[name]))),
      columns,
    )
  );
});

const parse = text => {
  try {
    return JSON.parse(text);
  } catch {
    throw new Refusal('prayerImport.errors.brokenExport');
  }
};

/** Reads the JSON of PrayerMate, of Google Keep, or a plain list of records. */
export const readExport = text => {
  const { data } = z.union([prayerMate, keep, records]).safeParse(parse(text));
  if (!data) {
    throw new Refusal('prayerImport.errors.unknownExport');
  }
  return data;
};
