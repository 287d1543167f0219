import { createMMKV, deleteMMKV } from 'react-native-mmkv';
import { fromByteArray } from 'react-native-quick-base64';
import * as secrets from './secrets';

// As base64 these fill the 32 characters that MMKV's AES-256 takes.
const KEY_BYTES = 24;

const keyFor = async name => {
  const secret = `storeKey.${name}`;
  let key = await secrets.get(secret);
  if (!key) {
    // Keys never leave a phone, so a store copied from another one cannot be read.
    deleteMMKV(name);
    key = fromByteArray(crypto.getRandomValues(new Uint8Array(KEY_BYTES)));
    await secrets.set(secret, key);
  }
  return key;
};

/** A named store of texts, encrypted under a key in the Keychain or Keystore. */
export const openStorage = async name => {
  const mmkv = createMMKV({
    id: name,
    encryptionKey: await keyFor(name),
    encryptionType: 'AES-256',
    recoveryStrategy: 'recover-on-error',
  });

  return {
    read: async key => mmkv.getString(key),
    readAll: async prefix =>
      mmkv
        .getAllKeys()
        .filter(key => key.startsWith(prefix))
        .map(key => [key, mmkv.getString(key)]),
    write: async entries =>
      entries.forEach(([key, text]) =>
        text === null ? mmkv.remove(key) : mmkv.set(key, text),
      ),
    clear: async () => mmkv.clearAll(),
  };
};
