import { Refusal } from '../../rules/Refusal.js';

const FORMAT = 1;
const KEY_BYTES = 32;
const NONCE_BYTES = 24;
const TAG_BYTES = 16;
const HEAD_BYTES = 1 + NONCE_BYTES;

export const joinBytes = (first, second) => {
  const joined = new Uint8Array(first.length + second.length);
  joined.set(first);
  joined.set(second, first.length);
  return joined;
};

// The cause is dropped, since a parser's message can quote the text.
const orUnreadable =
  open =>
  (...values) => {
    try {
      return open(...values);
    } catch {
      throw new Refusal('vault.errors.unreadable');
    }
  };

/**
 * Every use of libsodium. An envelope is a format byte, a nonce and ciphertext.
 * `binding` lists what it belongs to, and it opens nowhere else.
 */
export const createCipher = ({ sodium, toBase64, fromBase64 }) => {
  const decoder = new TextDecoder();
  const parse = bytes => JSON.parse(decoder.decode(bytes));
  const bind = binding => JSON.stringify([FORMAT, ...binding]);

  const pack = encrypt => {
    const nonce = sodium.randombytes_buf(NONCE_BYTES);
    return joinBytes([FORMAT, ...nonce], encrypt(nonce));
  };

  const unpack = (envelope, decrypt) => {
    // A phone's libsodium subtracts the tag's length without checking.
    if (envelope[0] !== FORMAT || envelope.length < HEAD_BYTES + TAG_BYTES) {
      throw new RangeError('Not an envelope');
    }
    return decrypt(envelope.slice(HEAD_BYTES), envelope.slice(1, HEAD_BYTES));
  };

  const seal = (key, binding, message) =>
    pack(nonce =>
      sodium.crypto_aead_xchacha20poly1305_ietf_encrypt(
        message,
        bind(binding),
        null,
        nonce,
        key,
      ),
    );

  const open = (key, binding, envelope) =>
    unpack(envelope, (sealed, nonce) =>
      sodium.crypto_aead_xchacha20poly1305_ietf_decrypt(
        null,
        sealed,
        bind(binding),
        nonce,
        key,
      ),
    );

  return {
    toBase64,
    fromBase64: orUnreadable(fromBase64),
    toHex: sodium.to_hex,
    parse: orUnreadable(parse),
    randomKey: () => sodium.randombytes_buf(KEY_BYTES),
    /** `context` is exactly eight letters. */
    derive: (secret, context, number) =>
      sodium.crypto_kdf_derive_from_key(KEY_BYTES, number, context, secret),
    keyPairFrom: seed => sodium.crypto_box_seed_keypair(seed),

    seal,
    open: orUnreadable(open),

    sealJson: (key, binding, value) =>
      toBase64(seal(key, binding, JSON.stringify(value))),
    openJson: orUnreadable((key, binding, text) =>
      parse(open(key, binding, fromBase64(text))),
    ),

    /** Seals for one person, who can tell that it came from the holder of `privateKey`. */
    wrapJson: (publicKey, privateKey, value) =>
      toBase64(
        pack(nonce =>
          sodium.crypto_box_easy(
            JSON.stringify(value),
            nonce,
            publicKey,
            privateKey,
          ),
        ),
      ),
    unwrapJson: orUnreadable((publicKey, privateKey, text) =>
      parse(
        unpack(fromBase64(text), (sealed, nonce) =>
          sodium.crypto_box_open_easy(sealed, nonce, publicKey, privateKey),
        ),
      ),
    ),
  };
};
