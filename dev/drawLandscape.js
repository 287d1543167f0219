import { crc32, deflateSync } from 'node:zlib';

const WIDTH = 640;
const HEIGHT = 480;
const SIGNATURE = Buffer.from('89504e470d0a1a0a', 'hex');

// The top of the sky, the horizon and the nearest ridge.
const PALETTES = {
  dawn: ['43397a', 'fcc58a', '1a3a2a'],
  noon: ['4f9be0', 'dff0f7', '2f6f3f'],
  dusk: ['141a3c', 'f08a5b', '1c1630'],
};
const SUN = {
  x: 0.64 * WIDTH,
  y: 0.5 * HEIGHT,
  radius: 44,
  color: [255, 246, 214],
};

const clamp = share => Math.min(1, Math.max(0, share));
const mix = (from, to, share) => from + (to - from) * clamp(share);

const chunk = (name, data) => {
  const bytes = Buffer.concat([
    Buffer.alloc(4),
    Buffer.from(name),
    data,
    Buffer.alloc(4),
  ]);
  bytes.writeUInt32BE(data.length);
  bytes.writeUInt32BE(crc32(bytes.subarray(4, -4)), bytes.length - 4);
  return bytes;
};

/** Hills at `dawn`, `noon` or `dusk`, as a PNG that stands in for a photo. */
export const drawLandscape = time => {
  const [sky, horizon, hill] = PALETTES[time].map(hex =>
    Buffer.from(hex, 'hex'),
  );
  const stride = 1 + WIDTH * 3;
  const rows = Buffer.alloc(HEIGHT * stride);
  for (let x = 0; x < WIDTH; x += 1) {
    const ridges = [1, 2, 3].map(
      near =>
        HEIGHT *
        (0.46 +
          near * 0.11 +
          0.05 * Math.sin(x / (50 + near * 25) + near * sky[0])),
    );
    for (let y = 0; y < HEIGHT; y += 1) {
      const sunlight = SUN.radius - Math.hypot(x - SUN.x, y - SUN.y);
      for (let part = 0; part < 3; part += 1) {
        rows[y * stride + 1 + x * 3 + part] = ridges.reduce(
          (behind, top, index) =>
            mix(
              behind,
              mix(horizon[part], hill[part], 0.5 + index / 4),
              y - top,
            ),
          mix(
            mix(sky[part], horizon[part], y / HEIGHT / 0.6),
            SUN.color[part],
            sunlight,
          ),
        );
      }
    }
  }

  // Width, height, then 8 bits for each of red, green and blue.
  const header = Buffer.from('00000000000000000802000000', 'hex');
  header.writeUInt32BE(WIDTH);
  header.writeUInt32BE(HEIGHT, 4);
  const file = Buffer.concat([
    SIGNATURE,
    chunk('IHDR', header),
    chunk('IDAT', deflateSync(rows)),
    chunk('IEND', Buffer.alloc(0)),
  ]);
  return { bytes: new Uint8Array(file), type: 'image/png' };
};
