import { legacyHookDecode } from '@exodus/bytes/encoding-lite.js';
import { LIMITS } from '../constants/limits.js';
import { Refusal } from './Refusal.js';
import { refuseLargeFile } from './refuseLargeFile.js';

const DOCUMENT = /^\s*(%PDF-|\{\\rtf|<(\?xml|!doctype|html))/i;

/** A file's text. What is not plain text, or has lost letters, is refused. */
export const decodeImport = bytes => {
  refuseLargeFile(bytes.length, LIMITS.importBytes);
  const text = legacyHookDecode(bytes);
  if (text.includes('\0') || DOCUMENT.test(text)) {
    throw new Refusal('errors.notText');
  }
  if (text.includes('\ufffd')) {
    throw new Refusal('errors.encoding');
  }
  return text;
};
