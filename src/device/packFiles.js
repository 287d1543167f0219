import * as fs from '@dr.pogodin/react-native-fs';
import { Platform } from 'react-native';
import { toByteArray } from 'react-native-quick-base64';

const FOLDER = `${fs.DocumentDirectoryPath}/packs`;

// Both native projects carry a folder named "packs".
const bundle = Platform.select({
  android: {
    read: file => fs.readFileAssets(`packs/${file}`),
    copy: (file, into) => fs.copyFileAssets(`packs/${file}`, into),
  },
  ios: {
    read: file => fs.readFile(`${fs.MainBundlePath}/packs/${file}`),
    copy: (file, into) =>
      fs.copyFile(`${fs.MainBundlePath}/packs/${file}`, into),
  },
});

export const listBundled = async () =>
  JSON.parse(await bundle.read('index.json'));

export const remove = async file => {
  if (await fs.exists(`${FOLDER}/${file}`)) {
    await fs.unlink(`${FOLDER}/${file}`);
  }
};

export const copyBundled = async ({ file }) => {
  await fs.mkdir(FOLDER, { NSURLIsExcludedFromBackupKey: true });
  await remove(file);
  await bundle.copy(file, `${FOLDER}/${file}`);
};

export const readRange = async (file, offset, length) =>
  toByteArray(await fs.read(`${FOLDER}/${file}`, length, offset, 'base64'));
