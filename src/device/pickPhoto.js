import * as fs from '@dr.pogodin/react-native-fs';
import { launchImageLibrary } from 'react-native-image-picker';
import { Refusal } from '../rules/Refusal.js';

/** A temporary picture file. `discard()` removes it once it has been used. */
export const temporaryPhoto = uri => ({
  uri,
  discard: () => fs.unlink(uri).catch(() => {}),
});

/** Asks for a picture from the library. Resolves `{uri, discard}`, or null on cancel. */
export const pickPhoto = async () => {
  const { assets, errorCode } = await launchImageLibrary({
    mediaType: 'photo',
  });
  if (errorCode) {
    throw new Refusal('errors.fileUnreadable');
  }
  return assets?.[0] ? temporaryPhoto(assets[0].uri) : null;
};
