import * as fs from '@dr.pogodin/react-native-fs';
import { removePath } from './removePath';

// The native player looks for an item's `file` under this folder.
const FOLDER = `${fs.DocumentDirectoryPath}/narration`;

/** The names of a narration's downloaded files. */
export const list = async id =>
  (await fs.exists(`${FOLDER}/${id}`)) ? fs.readdir(`${FOLDER}/${id}`) : [];

export const remove = file => removePath(`${FOLDER}/${file}`);

/** A file gets its name only once it is whole. */
export const download = async ({ uri, file, bytes }) => {
  const draft = `${FOLDER}/${file}.draft`;
  await fs.mkdir(`${FOLDER}/${file.split('/')[0]}`, {
    NSURLIsExcludedFromBackupKey: true,
  });
  try {
    await fs.downloadFile({ fromUrl: uri, toFile: draft }).promise;
    if ((await fs.stat(draft)).size !== bytes) {
      throw new Error('The download is not whole');
    }
    await fs.moveFile(draft, `${FOLDER}/${file}`);
  } finally {
    await remove(`${file}.draft`);
  }
};
