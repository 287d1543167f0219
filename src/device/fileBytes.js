import * as fs from '@dr.pogodin/react-native-fs';
import { fromByteArray, toByteArray } from 'react-native-quick-base64';

// Bytes cross to native code as base64, and an export is too large for one string.
const PIECE_BYTES = 3 * 1024 * 1024;

export const writeBytes = async (path, bytes) => {
  await fs.writeFile(path, '');
  for (let at = 0; at < bytes.length; at += PIECE_BYTES) {
    await fs.appendFile(
      path,
      fromByteArray(bytes.slice(at, at + PIECE_BYTES)),
      'base64',
    );
  }
};

export const readBytes = async path => {
  const bytes = new Uint8Array((await fs.stat(path)).size);
  for (let at = 0; at < bytes.length; at += PIECE_BYTES) {
    bytes.set(toByteArray(await fs.read(path, PIECE_BYTES, at, 'base64')), at);
  }
  return bytes;
};
