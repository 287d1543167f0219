import { legacyHookDecode } from '@exodus/bytes/encoding-lite.js';
import { LIMITS } from '../constants/limits.js';
import { refuseLargeFile } from './refuseLargeFile.js';

export const decodeImport = bytes => {
  refuseLargeFile(bytes.length, LIMITS.importBytes);
  return legacyHookDecode(bytes);
};
