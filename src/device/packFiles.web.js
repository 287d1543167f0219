import axios from 'axios';
import { openDatabase } from './database.web';

const blobs = new Map();

// The browser's bundle is on the server that served the page.
export const listBundled = async () =>
  (await axios.get('/packs')).data.packs.filter(entry => entry.bundled);

export const copyBundled = async ({ file }) => {
  const { data } = await axios.get(`/packs/${file}`, { responseType: 'blob' });
  await (await openDatabase()).put('files', data, `packs/${file}`);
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
