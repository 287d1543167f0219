import { openPack } from './packFormat.js';
import { createBibleReader } from './bibleReader.js';
import { createPackSearch } from './packSearch.js';
import { createStudyReader } from './studyReader.js';

/** Reads installed packs. `findEntry(id)` resolves a pack's entry or refuses. */
export const createPackReader = ({ packFiles, findEntry }) => {
  /** Runs `load(id, file)` once for each version of a pack, unless it fails. */
  const oncePerVersion = load => {
    const loaded = new Map();
    return async id => {
      const { file } = await findEntry(id);
      if (loaded.get(id)?.file !== file) {
        const value = load(id, file);
        value.catch(() => loaded.delete(id));
        loaded.set(id, { file, value });
      }
      return loaded.get(id).value;
    };
  };

  const open = oncePerVersion((id, file) =>
    openPack((offset, length) => packFiles.readRange(file, offset, length)),
  );
  const readPart = async (id, key) => (await open(id)).read(key);

  return {
    open,
    ...createPackSearch({ open }),
    ...createBibleReader({ open, readPart, oncePerVersion }),
    ...createStudyReader({ readPart, oncePerVersion }),
  };
};
