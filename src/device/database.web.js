import { openDB } from 'idb';

let opening;

/** The browser's one IndexedDB database: encrypted texts, their key, and files. */
export const openDatabase = () =>
  (opening ??= openDB('streamside', 1, {
    upgrade: db =>
      ['texts', 'keys', 'files'].forEach(name => db.createObjectStore(name)),
  }));
