import {
  fromBase32crockford,
  toBase32crockford,
} from '@exodus/bytes/base32.js';
import { Refusal } from '../Refusal.js';

const CODE_CHARACTERS = 52;

/** A 32-byte seed as 13 groups of four, in an alphabet with no look-alike letters. */
export const toRecoveryCode = seed =>
  toBase32crockford(seed).match(/.{4}/g).join(' ');

/** The seed of a code as typed or pasted: any case, spacing or dashes, O for 0, I or L for 1. */
export const fromRecoveryCode = text => {
  const code = text.replace(/[^a-z0-9]/gi, '').toUpperCase();
  if (code.length !== CODE_CHARACTERS) {
    throw new Refusal('vault.errors.codeLength', { typed: code.length });
  }
  try {
    return fromBase32crockford(code);
  } catch {
    throw new Refusal('vault.errors.wrongCode');
  }
};
