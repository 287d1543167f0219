import { FIXED_COLORS } from '../constants/tokens.js';
import {
  PHOTO_QUALITY,
  PHOTO_TYPE,
  keptSize,
} from '../rules/journal/photos.js';

export const redrawPhoto = async uri => {
  const image = Object.assign(new Image(), { src: uri });
  await image.decode();
  const { width, height } = keptSize(image);
  const canvas = new OffscreenCanvas(width, height);
  const context = canvas.getContext('2d');
  // JPEG has no transparency, and would turn it black.
  context.fillStyle = FIXED_COLORS.white;
  context.fillRect(0, 0, width, height);
  context.imageSmoothingQuality = 'high';
  context.drawImage(image, 0, 0, width, height);
  const blob = await canvas.convertToBlob({
    type: PHOTO_TYPE,
    quality: PHOTO_QUALITY / 100,
  });
  return { bytes: new Uint8Array(await blob.arrayBuffer()), type: PHOTO_TYPE };
};
