export const PHOTOS_PER_ENTRY = 4;
export const PHOTO_TYPE = 'image/jpeg';
export const PHOTO_QUALITY = 80;

const LONGEST_SIDE = 1600;

/** The size at which a picture is kept. A small one is never enlarged. */
export const keptSize = ({ width, height }) => {
  const scale = Math.min(1, LONGEST_SIDE / Math.max(width, height));
  const scaled = side => Math.max(1, Math.round(side * scale));
  return { width: scaled(width), height: scaled(height) };
};

const DEGREES = { 3: 180, 4: 180, 5: 90, 6: 90, 7: 270, 8: 270 };
const MIRRORED = [2, 4, 5, 7];

/** What sets a picture of this EXIF orientation upright: a clockwise turn, then a mirroring. */
export const turnFor = orientation => ({
  degrees: DEGREES[orientation] ?? 0,
  isMirrored: MIRRORED.includes(orientation),
});
