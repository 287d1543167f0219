import { createHash } from 'node:crypto';
import fs from 'node:fs';

/** The public texts that packs are built from, by id. See docs/content.md. */
export const SOURCES = JSON.parse(
  fs.readFileSync(new URL('sources.json', import.meta.url), 'utf8'),
);

export const inPathOrder = files =>
  new Map([...files].sort(([a], [b]) => (a < b ? -1 : 1)));

/** Covers the files and not their archive, so a mirror and upstream agree. */
export const checksumOf = files => {
  const hash = createHash('sha256');
  for (const [file, bytes] of inPathOrder(files)) {
    hash.update(`${file}\0${bytes.length}\0`).update(bytes);
  }
  return hash.digest('hex');
};
