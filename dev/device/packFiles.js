import path from 'node:path';
import { readFileRange } from '../../content/packShelf.js';

/** Packs read in place from their shelves, as if all came with the app. */
export const packFiles = ({ shelves }) => {
  const folders = new Map(
    shelves.flatMap(shelf =>
      shelf.list().map(({ file }) => [file, shelf.folder]),
    ),
  );

  return {
    packFiles: {
      listBundled: async () => shelves.flatMap(shelf => shelf.list()),
      copyBundled: async () => {},
      readRange: (file, offset, length) =>
        readFileRange(path.join(folders.get(file), file), offset, length),
      remove: async () => {},
    },
  };
};
