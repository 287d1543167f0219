import * as fs from '@dr.pogodin/react-native-fs';
import { Platform } from 'react-native';
import { toByteArray } from 'react-native-quick-base64';
import { removePath } from './removePath';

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

export const remove = file => removePath(`${FOLDER}/${file}`);

const makeRoomFor = async file => {
  await fs.mkdir(FOLDER, { NSURLIsExcludedFromBackupKey: true });
  await remove(file);
  return `${FOLDER}/${file}`;
};

export const copyBundled = async ({ file }) =>
  bundle.copy(file, await makeRoomFor(file));

/** Saves `url` as `file` and resolves its SHA-256. */
export const download = async (file, { url, signal, onProgress }) => {
  // The system clears this folder, should the app be closed part-way.
  const toFile = `${fs.CachesDirectoryPath}/${file}`;
  const { jobId, promise } = fs.downloadFile({
    fromUrl: url,
    toFile,
    progressInterval: 200,
    progress: ({ bytesWritten }) => onProgress(bytesWritten),
  });
  // On iOS a stopped download may never settle its own promise.
  await new Promise((resolve, reject) => {
    promise.then(resolve, reject);
    signal.addEventListener('abort', () => {
      fs.stopDownload(jobId);
      reject(new Error('The download was cancelled'));
    });
  });
  const sha256 = await fs.hash(toFile, 'sha256');
  await fs.moveFile(toFile, await makeRoomFor(file));
  return sha256;
};

export const readRange = async (file, offset, length) =>
  toByteArray(await fs.read(`${FOLDER}/${file}`, length, offset, 'base64'));
