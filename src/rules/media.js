import { utf8fromString, utf8toString } from '@exodus/bytes/utf8.js';

/** The media keys in the fields that a collection lists under `media`. */
export const mediaKeysOf = ({ media = [] }, records) => [
  ...new Set(
    records.flatMap(record => media.flatMap(field => record[field] || [])),
  ),
];

/** A file's type, a zero and then its bytes, so that sealing hides the type too. */
export const packMedia = ({ bytes, type }) => {
  const head = utf8fromString(`${type}\0`);
  const packed = new Uint8Array(head.length + bytes.length);
  packed.set(head);
  packed.set(bytes, head.length);
  return packed;
};

export const unpackMedia = packed => {
  const end = packed.indexOf(0);
  return {
    type: utf8toString(packed.subarray(0, end)),
    bytes: packed.slice(end + 1),
  };
};

const EXTENSIONS = {
  'audio/mp4': 'm4a',
  'audio/x-m4a': 'm4a',
  'audio/mpeg': 'mp3',
  'image/jpeg': 'jpg',
};

export const extensionOf = type =>
  EXTENSIONS[type.split(';')[0]] ?? /\/(\w+)/.exec(type)?.[1] ?? 'bin';
