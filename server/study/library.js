import fs from 'node:fs/promises';
import path from 'node:path';
import { pickTranslation } from '../../src/rules/bible/translations.js';
import { createPackReader } from '../../src/rules/packs/packReader.js';
import { ENTRY_READERS } from './entries.js';
import { indexEntries } from './entryIndex.js';

/** Gives a function that opens the library as it now stands, since packs arrive while a server runs. */
export const createLibrary = shelves => {
  let installed;
  let indexed;

  const reader = createPackReader({
    findEntry: id => installed[id],
    packFiles: {
      readRange: async (file, position, length) => {
        const handle = await fs.open(file);
        const bytes = new Uint8Array(length);
        await handle.read(bytes, { position }).finally(() => handle.close());
        return bytes;
      },
    },
  });

  const openEntryIndex = () => {
    const english = pickTranslation(installed);
    const packs = Object.values(installed).filter(({ id, kind }) =>
      kind === 'bible' ? id === english : ENTRY_READERS[kind],
    );
    const files = packs.map(pack => pack.file).join();
    if (indexed?.files !== files) {
      indexed = { files, ready: indexEntries(packs, reader) };
      indexed.ready.catch(() => (indexed = null));
    }
    return indexed.ready;
  };

  return async () => {
    installed = Object.fromEntries(
      shelves.flatMap(({ list, folder }) =>
        list().map(entry => [
          entry.id,
          { ...entry, file: path.join(folder, entry.file) },
        ]),
      ),
    );
    return { ...reader, installed, ...(await openEntryIndex()) };
  };
};
