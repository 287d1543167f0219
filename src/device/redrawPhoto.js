import * as fs from '@dr.pogodin/react-native-fs';
import { imageSize } from 'image-size';
import { Platform } from 'react-native';
import { Images } from 'react-native-nitro-image';
import { toByteArray } from 'react-native-quick-base64';
import { LIMITS } from '../constants/limits.js';
import {
  PHOTO_QUALITY,
  PHOTO_TYPE,
  keptSize,
  turnFor,
} from '../rules/journal/photos.js';
import { refuseLargeFile } from '../rules/refuseLargeFile.js';

// iOS draws a picture upright. Android decodes a JPEG as the sensor saw it.
const setUpright = async (image, uri) => {
  const { orientation } = imageSize(
    toByteArray(await fs.readFile(uri, 'base64')),
  );
  const { degrees, isMirrored } = turnFor(orientation);
  const turned = degrees ? await image.rotateAsync(degrees) : image;
  return isMirrored ? turned.mirrorHorizontallyAsync() : turned;
};

/**
 * Draws a picture again, smaller and upright, as `{bytes, type}`. Only its pixels
 * are carried over, so its location and other metadata are left behind.
 */
export const redrawPhoto = async uri => {
  refuseLargeFile((await fs.stat(uri)).size, LIMITS.mediaBytes);
  const original = await Images.loadFromFileAsync(uri);
  const { width, height } = keptSize(original);
  const small = await original.resizeAsync(width, height);
  const upright =
    Platform.OS === 'android' ? await setUpright(small, uri) : small;
  const { buffer } = await upright.toEncodedImageDataAsync(
    'jpg',
    PHOTO_QUALITY,
  );
  return { bytes: new Uint8Array(buffer), type: PHOTO_TYPE };
};
