import { legacyHookDecode } from '@exodus/bytes/encoding-lite.js';
import { strToU8, unzipSync, zipSync } from 'fflate';
import * as z from 'zod';
import { LIMITS } from '../constants/limits.js';
import { Refusal } from './Refusal.js';
import { extensionOf } from './media.js';
import { refuseLargeFile } from './refuseLargeFile.js';

// An export is a zip that any computer opens: the records as JSON, and each
// photo and recording as an ordinary file.
const RECORDS_FILE = 'streamside.json';
const FORMAT = 'streamside-export';
const VERSION = 1;

const heading = z.looseObject({ format: z.literal(FORMAT), version: z.int() });
const contents = z.object({
  collections: z.record(z.string(), z.array(z.unknown())),
  media: z.array(z.object({ key: z.uuid(), type: z.string() })),
});

const fileNameOf = ({ key, type }) => `${key}.${extensionOf(type)}`;

/** `collections` is lists of records by name, and `media` is `[{key, type, bytes}]`. */
export const writeExport = ({ media, ...rest }) => {
  const listed = media.map(({ key, type }) => ({ key, type }));
  const json = JSON.stringify(
    { format: FORMAT, version: VERSION, ...rest, media: listed },
    null,
    1,
  );
  return zipSync({
    [RECORDS_FILE]: [strToU8(json), { level: 1 }],
    ...Object.fromEntries(
      media.map(file => [
        `media/${fileNameOf(file)}`,
        [file.bytes, { level: 0 }],
      ]),
    ),
  });
};

// Files go by their last name alone, since unzipping and zipping again adds a
// folder. The JSON may also be picked by itself.
const filesIn = bytes => {
  if (String.fromCharCode(bytes[0], bytes[1]) !== 'PK') {
    refuseLargeFile(bytes.length, LIMITS.exportTextBytes);
    return new Map([[RECORDS_FILE, bytes]]);
  }
  let total = 0;
  const files = unzipSync(bytes, {
    filter: ({ name, size, originalSize }) => {
      refuseLargeFile(originalSize, LIMITS.exportTextBytes);
      refuseLargeFile(
        (total += Math.max(size, originalSize)),
        LIMITS.exportBytes,
      );
      return !name.endsWith('/');
    },
  });
  return new Map(
    Object.entries(files).map(([name, file]) => [
      name.split(/[/\\]/).at(-1),
      file,
    ]),
  );
};

export const readExport = bytes => {
  try {
    const files = filesIn(bytes);
    const json = heading.parse(
      JSON.parse(legacyHookDecode(files.get(RECORDS_FILE))),
    );
    if (json.version > VERSION) {
      throw new Refusal('account.errors.newerData');
    }
    const { collections, media } = contents.parse(json);
    return {
      collections,
      media: media.map(file => ({
        ...file,
        bytes: files.get(fileNameOf(file)),
      })),
    };
  } catch (error) {
    throw error instanceof Refusal
      ? error
      : new Refusal('account.errors.notAnExport');
  }
};
