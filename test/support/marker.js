import fs from 'node:fs';
import path from 'node:path';

export const MARKER = 'private words 7f3a91c2';

// Base64 spells a text in three ways, depending on where it starts.
const SPELLINGS = [
  MARKER,
  encodeURIComponent(MARKER),
  ...[0, 1, 2].map(start =>
    Buffer.from(MARKER.slice(start, start + 18)).toString('base64'),
  ),
];

export const holdsMarker = text =>
  SPELLINGS.some(spelling => text.includes(spelling));

/** Every byte of every file under a folder, as text to search. */
export const readFolder = folder =>
  fs
    .readdirSync(folder, { recursive: true })
    .map(file => path.join(folder, file))
    .filter(file => fs.statSync(file).isFile())
    .map(file => fs.readFileSync(file, 'latin1'))
    .join();

// For fields that cannot hold the marker.
const FILLERS = [
  'JHN.3.16',
  '2027-01-07',
  '2027-01-07T09:00:00.000Z',
  '09:00',
  '6f1c0b52-7d0e-4a63-9b57-3c1e5a9d2f84',
  1,
  true,
];

const fill = (schema, text) => {
  if (schema.shape) {
    return Object.fromEntries(
      Object.entries(schema.shape).map(([name, field]) => [
        name,
        fill(field, text),
      ]),
    );
  }
  if (schema.element) {
    return [fill(schema.element, text)];
  }
  if (schema.unwrap) {
    return fill(schema.unwrap(), text);
  }
  return [text, ...FILLERS, ...(schema.options ?? [])].find(
    value => schema.safeParse(value).success,
  );
};

/** A valid record with the marker in every text field, and `addFile()` in every media field. */
export const markedRecord = async ({ schema, media = [] }, addFile) => {
  const record = fill(schema, MARKER);
  for (const field of media) {
    record[field] = fill(schema.shape[field], await addFile());
  }
  return record;
};
