import { pickTranslation } from '../../src/rules/bible/translations.js';
import { createPackReader } from '../../src/rules/packs/packReader.js';
import { ENTRY_READERS } from './entries.js';
import { indexEntries } from './entryIndex.js';

/** Gives a function that opens the library as it now stands, since packs arrive while a server runs. */
export const createLibrary = shelves => {
  const shelfOf = new Map();
  let installed;
  let indexed;

  const reader = createPackReader({
    findEntry: id => installed[id],
    packFiles: {
      readRange: (file, ...range) =>
        shelfOf.get(file).readRange(file, ...range),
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
    installed = {};
    for (const shelf of shelves) {
      for (const entry of shelf.list()) {
        installed[entry.id] = entry;
        shelfOf.set(entry.file, shelf);
      }
    }
    return { ...reader, installed, ...(await openEntryIndex()) };
  };
};
