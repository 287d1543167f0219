import { toHex } from '@exodus/bytes/hex.js';
import axios from 'axios';
import { openDatabase } from './database.web';

const blobs = new Map();

// The browser's bundle is on the server that served the page.
export const listBundled = async () =>
  (await axios.get('/packs')).data.packs.filter(entry => entry.bundled);

/** Saves `url` as `file` and resolves its SHA-256. */
export const download = async (file, { url, signal, onProgress }) => {
  const { data } = await axios.get(url, {
    responseType: 'blob',
    signal,
    onDownloadProgress: ({ loaded }) => onProgress?.(loaded),
  });
  const [digest] = await Promise.all([
    crypto.subtle.digest('SHA-256', await data.arrayBuffer()),
    (await openDatabase()).put('files', data, `packs/${file}`),
  ]);
  return toHex(new Uint8Array(digest));
};

export const copyBundled = async ({ file, sha256 }) => {
  if ((await download(file, { url: `/packs/${file}` })) !== sha256) {
    throw new Error(`${file} arrived damaged`);
  }
};

export const remove = async file => {
  blobs.delete(file);
  await (await openDatabase()).delete('files', `packs/${file}`);
};

export const readRange = async (file, offset, length) => {
  if (!blobs.get(file)) {
    blobs.set(file, await (await openDatabase()).get('files', `packs/${file}`));
  }
  return new Uint8Array(
    await blobs
      .get(file)
      .slice(offset, offset + length)
      .arrayBuffer(),
  );
};
