import { LIMITS } from '../constants/limits.js';
import { decodeImport } from '../rules/decodeImport.js';
import { pickFile } from './pickFile';

/** The text of a file that the user picks to import; null if they pick none. */
export const pickText = async () => {
  const file = await pickFile(LIMITS.importBytes);
  return file && decodeImport(file.bytes);
};
