import { createRequire } from 'node:module';
import { fromBase64, toBase64 } from '@exodus/bytes/base64.js';

// A phone has only part of libsodium. These are the calls that the app may make,
// each with the check of its arguments that the phone needs and Node does not.
const isText = value => typeof value === 'string';
const holdsTag = sealed => !isText(sealed) && sealed.length >= 16;
const always = () => true;

export const PHONE_CALLS = {
  crypto_aead_xchacha20poly1305_ietf_encrypt: (_, bound) => isText(bound),
  crypto_aead_xchacha20poly1305_ietf_decrypt: (_, sealed, bound) =>
    holdsTag(sealed) && isText(bound),
  crypto_box_easy: always,
  crypto_box_open_easy: holdsTag,
  crypto_box_seed_keypair: always,
  crypto_kdf_derive_from_key: always,
  randombytes_buf: always,
  to_hex: always,
};

const loadSodium = async () => {
  const library = createRequire(import.meta.url)('libsodium-wrappers');
  await library.ready;
  const calls = Object.entries(PHONE_CALLS).map(([name, accepts]) => [
    name,
    (...values) => {
      if (values.some(Buffer.isBuffer) || !accepts(...values)) {
        throw new TypeError(`A phone cannot run this call of ${name}`);
      }
      return library[name](...values);
    },
  ]);
  return { sodium: Object.fromEntries(calls), toBase64, fromBase64 };
};

export const sodium = () => ({ loadSodium });
