import axios from 'axios';
import { openDatabase } from './database.web';

const keyOf = file => `narration/${file}`;

let opened = {};

export const list = async id => {
  const prefix = keyOf(`${id}/`);
  const keys = await (
    await openDatabase()
  ).getAllKeys('files', IDBKeyRange.bound(prefix, `${prefix}\uffff`));
  return keys.map(key => key.slice(prefix.length));
};

export const remove = async file => {
  opened = opened.file === file ? {} : opened;
  await (await openDatabase()).delete('files', keyOf(file));
};

export const download = async ({ uri, file, bytes }) => {
  const { data } = await axios.get(uri, { responseType: 'blob' });
  if (data.size !== bytes) {
    throw new Error('The download is not whole');
  }
  await (await openDatabase()).put('files', data, keyOf(file));
};

/** An address for a downloaded file, good until the next is asked for. */
export const uriOf = async file => {
  if (opened.file !== file) {
    const blob = await (await openDatabase()).get('files', keyOf(file));
    URL.revokeObjectURL(opened.uri);
    opened = blob ? { file, uri: URL.createObjectURL(blob) } : {};
  }
  return opened.uri;
};
