import { toByteArray } from 'react-native-quick-base64';
import { captureRef } from 'react-native-view-shot';

/** A view as the bytes of a PNG picture. */
export const capturePicture = async view =>
  toByteArray(await captureRef(view, { format: 'png', result: 'base64' }));
