import * as fs from '@dr.pogodin/react-native-fs';
import { extensionOf } from '../rules/media.js';
import { readBytes, writeBytes } from './fileBytes';
import { removePath } from './removePath';

// Moved into place, so that a kill never leaves half a file under its name.
const write = async (folder, name, bytes) => {
  const path = `${folder}/${name}`;
  await fs.mkdir(folder, { NSURLIsExcludedFromBackupKey: true });
  await writeBytes(`${path}.part`, bytes);
  await removePath(path);
  await fs.moveFile(`${path}.part`, path);
  return `file://${path}`;
};

/** One account's sealed files, and the opened copies that images and players read. */
export const openMediaFiles = accountId => {
  const sealed = `${fs.DocumentDirectoryPath}/media/${accountId}`;
  const opened = `${fs.CachesDirectoryPath}/opened-media`;
  // A killed app leaves its opened copies behind, so each start tries again.
  const hideAll = () => removePath(opened).catch(() => {});
  const tidied = hideAll();

  return {
    write: (key, bytes) => write(sealed, key, bytes),
    read: async key =>
      (await fs.exists(`${sealed}/${key}`))
        ? readBytes(`${sealed}/${key}`)
        : undefined,
    remove: key => removePath(`${sealed}/${key}`),
    clear: () => removePath(sealed),
    show: async (key, { bytes, type }) => {
      await tidied;
      return write(opened, `${key}.${extensionOf(type)}`, bytes);
    },
    hideAll,
  };
};
