import * as fs from '@dr.pogodin/react-native-fs';
import {
  errorCodes,
  keepLocalCopy,
  pick,
} from '@react-native-documents/picker';
import { Refusal } from '../rules/Refusal.js';
import { refuseLargeFile } from '../rules/refuseLargeFile.js';
import { readBytes } from './fileBytes';

/** Asks for a file of at most `maxBytes`. Resolves `{name, bytes}`, or null on cancel. */
export const pickFile = async maxBytes => {
  const [file] = await pick().catch(error =>
    error.code === errorCodes.OPERATION_CANCELED ? [] : Promise.reject(error),
  );
  if (!file) {
    return null;
  }
  refuseLargeFile(file.size, maxBytes);

  const [copy] = await keepLocalCopy({
    files: [{ uri: file.uri, fileName: 'picked' }],
    destination: 'cachesDirectory',
  });
  if (copy.status !== 'success') {
    throw new Refusal('errors.fileUnreadable');
  }
  try {
    // Some providers give no size until the file has been copied.
    refuseLargeFile((await fs.stat(copy.localUri)).size, maxBytes);
    return {
      name: file.name ?? '',
      bytes: await readBytes(copy.localUri),
    };
  } finally {
    await fs.unlink(copy.localUri);
  }
};
