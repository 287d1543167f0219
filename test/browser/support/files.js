import { press } from './steps.js';

/** Presses a button that opens the file dialog, and picks `file`. */
export const chooseFile = async (page, name, file) => {
  const chooser = page.waitForEvent('filechooser');
  await press(page, name);
  await (await chooser).setFiles(file);
};

export const giveFile = (page, name, bytes) =>
  chooseFile(page, name, {
    name: 'picked',
    mimeType: 'application/octet-stream',
    buffer: Buffer.from(bytes),
  });

// "Turn a quarter clockwise", and a GPS directory that names the place.
const exifWith = place => {
  const hex = (number, digits) => number.toString(16).padStart(digits, '0');
  const body = [
    '457869660000 4d4d002a00000008',
    '0002 011200030000000100060000 882500040000000100000026 00000000',
    `0001 001c0007${hex(place.length, 8)}00000038 00000000`,
    Buffer.from(place).toString('hex'),
  ]
    .join('')
    .replaceAll(' ', '');
  return Buffer.from(`ffe1${hex(body.length / 2 + 2, 4)}${body}`, 'hex');
};

/** A 3200 × 2400 JPEG as a phone held upright saves it: on its side, and saying where it was taken. */
export const cameraPhoto = async (page, place) => {
  const uri = await page.evaluate(() => {
    const canvas = Object.assign(document.createElement('canvas'), {
      width: 3200,
      height: 2400,
    });
    const context = canvas.getContext('2d');
    context.fillStyle = 'skyblue';
    context.fillRect(0, 0, 2000, 2400);
    return canvas.toDataURL('image/jpeg');
  });
  const jpeg = Buffer.from(uri.split(',')[1], 'base64');
  return Buffer.concat([
    jpeg.subarray(0, 2),
    exifWith(place),
    jpeg.subarray(2),
  ]);
};
