import pLimit from 'p-limit';
import { openDatabase } from './database.web';

const CIPHER = 'AES-GCM';
const inOrder = pLimit(1);
let loadingKey;

// The page can use this key but can never read it out.
const loadKey = async db => {
  let key = await db.get('keys', 'device');
  if (!key) {
    key = await crypto.subtle.generateKey(
      { name: CIPHER, length: 256 },
      false,
      ['encrypt', 'decrypt'],
    );
    await db.add('keys', key, 'device');
  }
  return key;
};

export const openStorage = async name => {
  const db = await openDatabase();
  const deviceKey = await (loadingKey ??= loadKey(db));

  const encrypt = async text => {
    const iv = crypto.getRandomValues(new Uint8Array(12));
    return {
      iv,
      bytes: await crypto.subtle.encrypt(
        { name: CIPHER, iv },
        deviceKey,
        new TextEncoder().encode(text),
      ),
    };
  };
  const decrypt = async ({ iv, bytes }) =>
    new TextDecoder().decode(
      await crypto.subtle.decrypt({ name: CIPHER, iv }, deviceKey, bytes),
    );

  const under = prefix =>
    IDBKeyRange.bound([name, prefix], [name, `${prefix}\uffff`]);

  const write = async entries => {
    const values = await Promise.all(
      entries.map(([, text]) => text !== null && encrypt(text)),
    );
    const { store, done } = db.transaction('texts', 'readwrite');
    await Promise.all([
      ...entries.map(([key], index) =>
        values[index]
          ? store.put({ key, ...values[index] }, [name, key])
          : store.delete([name, key]),
      ),
      done,
    ]);
  };

  return {
    read: async key => {
      const value = await db.get('texts', [name, key]);
      return value && decrypt(value);
    },
    readAll: async prefix =>
      Promise.all(
        (await db.getAll('texts', under(prefix))).map(async value => [
          value.key,
          await decrypt(value),
        ]),
      ),
    write: entries => inOrder(write, entries),
    clear: () => inOrder(() => db.delete('texts', under(''))),
  };
};
