import * as fs from '@dr.pogodin/react-native-fs';

/** Removes a file or a folder. `unlink` alone fails where there is none. */
export const removePath = async path => {
  if (await fs.exists(path)) {
    await fs.unlink(path);
  }
};
