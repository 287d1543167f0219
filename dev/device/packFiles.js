import { createHash } from 'node:crypto';
import path from 'node:path';
import axios from 'axios';
import { readFileRange } from '../../content/packShelf.js';

/** Packs on the shelves are read in place, as if all came with the app. Downloads stay in memory. */
export const packFiles = ({ shelves }) => {
  const folders = new Map(
    shelves.flatMap(shelf =>
      shelf.list().map(({ file }) => [file, shelf.folder]),
    ),
  );
  const downloaded = new Map();

  return {
    packFiles: {
      downloaded,
      listBundled: async () => shelves.flatMap(shelf => shelf.list()),
      copyBundled: async () => {},
      download: async (file, { url, signal, onProgress }) => {
        const { data } = await axios.get(url, {
          responseType: 'arraybuffer',
          signal,
          onDownloadProgress: ({ loaded }) => onProgress(loaded),
        });
        downloaded.set(file, new Uint8Array(data));
        return createHash('sha256').update(data).digest('hex');
      },
      readRange: async (file, offset, length) =>
        downloaded.get(file)?.slice(offset, offset + length) ??
        readFileRange(path.join(folders.get(file), file), offset, length),
      remove: async file => downloaded.delete(file),
    },
  };
};
