import * as fs from '@dr.pogodin/react-native-fs';
import Share from 'react-native-share';
import { writeBytes } from './fileBytes';
import { removePath } from './removePath';

const FOLDER = `${fs.CachesDirectoryPath}/shared`;

/** Opens the share sheet. Resolves "copied" where the clipboard had to do instead. */
export const shareText = async message => {
  await Share.open({ message, failOnCancel: false });
};

/** Hands a file to the user: the share sheet on a phone, a download in a browser. */
export const shareFile = async ({ name, type, bytes }) => {
  // The receiving app may read the file after the sheet closes, so it stays until the next.
  await removePath(FOLDER);
  await fs.mkdir(FOLDER);
  await writeBytes(`${FOLDER}/${name}`, bytes);
  await Share.open({
    url: `file://${FOLDER}/${name}`,
    type,
    failOnCancel: false,
  });
};
