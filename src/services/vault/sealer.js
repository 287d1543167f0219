import { Refusal } from '../../rules/Refusal.js';
import { createCipher, joinBytes } from './cipher.js';

const CONTEXT = 'ssvault1';
const KEY_ID_BYTES = 8;

/** Everything that derives from one seed. */
export const deriveKeys = (cipher, seed) => {
  const { publicKey, privateKey } = cipher.keyPairFrom(
    cipher.derive(seed, CONTEXT, 2),
  );
  return {
    recordKey: cipher.derive(seed, CONTEXT, 1),
    keyId: publicKey.slice(0, KEY_ID_BYTES),
    keyPublic: cipher.toBase64(publicKey),
    privateKey,
  };
};

/** Seals one user's records and media. The vault store hands it the keys. */
export const createSealer = ({ device, user }) => {
  let cipher = null;
  let current = null;
  let keysById = new Map();

  const currentKeys = () => {
    if (!current) {
      throw new Refusal('vault.errors.locked');
    }
    return current;
  };

  const sealAt = (place, message) => {
    const { recordKey, keyId } = currentKeys();
    const binding = [cipher.toHex(keyId), user.id, ...place];
    return joinBytes(keyId, cipher.seal(recordKey, binding, message));
  };

  const openAt = (place, bytes) => {
    const keyId = cipher.toHex(bytes.slice(0, KEY_ID_BYTES));
    if (!keysById.has(keyId)) {
      throw new Refusal('vault.errors.unreadable');
    }
    return cipher.open(
      keysById.get(keyId).recordKey,
      [keyId, user.id, ...place],
      bytes.subarray(KEY_ID_BYTES),
    );
  };

  return {
    isUnlocked: () => Boolean(current),
    currentKeys,

    seal: (collection, id, data) => {
      const sealed = sealAt(['record', collection, id], JSON.stringify(data));
      return cipher.toBase64(sealed);
    },
    open: (collection, id, text) => {
      currentKeys();
      return cipher.parse(
        openAt(['record', collection, id], cipher.fromBase64(text)),
      );
    },

    // The copies turn a Buffer into the plain array that a phone's libsodium needs.
    sealBytes: (key, bytes) => sealAt(['media', key], new Uint8Array(bytes)),
    openBytes: (key, bytes) => {
      currentKeys();
      return openAt(['media', key], new Uint8Array(bytes));
    },

    /** libsodium is large, so it loads only for someone who has a vault. */
    loadCipher: async () =>
      (cipher ??= createCipher(await device.loadSodium())),

    /** Opens with any of `all`, and seals with the one that `keyPublic` names. */
    setKeys: (all, keyPublic) => {
      keysById = new Map(all.map(keys => [cipher.toHex(keys.keyId), keys]));
      current = all.find(keys => keys.keyPublic === keyPublic);
    },
  };
};
