import { utf8fromString, utf8toString } from '@exodus/bytes/utf8.js';
import { deflateSync, inflateSync } from 'fflate';
import { sumBy } from '../lists.js';

// A pack is one file: an 8-byte preamble (signature, header length), a JSON
// header {meta, keys, lengths}, then each part in the order of `keys`. A part is
// deflated JSON, or raw bytes. So opening a chapter reads that chapter alone.

const SIGNATURE = 'SSP1';
const PREAMBLE_BYTES = 8;

/** `parts` is an iterable of `[key, value]`; a Uint8Array is stored as it is. */
export const encodePack = (meta, parts) => {
  const keys = [];
  const bodies = [];
  for (const [key, value] of parts) {
    keys.push(key);
    bodies.push(
      ArrayBuffer.isView(value)
        ? value
        : deflateSync(utf8fromString(JSON.stringify(value))),
    );
  }
  const lengths = bodies.map(body => body.length);
  const header = utf8fromString(JSON.stringify({ meta, keys, lengths }));
  const preamble = new Uint8Array(PREAMBLE_BYTES);
  preamble.set(utf8fromString(SIGNATURE));
  new DataView(preamble.buffer).setUint32(SIGNATURE.length, header.length);

  const chunks = [preamble, header, ...bodies];
  const file = new Uint8Array(sumBy(chunks, chunk => chunk.length));
  let offset = 0;
  for (const chunk of chunks) {
    file.set(chunk, offset);
    offset += chunk.length;
  }
  return file;
};

/** Opens a pack through `readRange(offset, length)`, which resolves a Uint8Array. */
export const openPack = async readRange => {
  const preamble = await readRange(0, PREAMBLE_BYTES);
  if (
    String.fromCharCode(...preamble.subarray(0, SIGNATURE.length)) !== SIGNATURE
  ) {
    throw new Error('This file is not a Streamside pack');
  }
  const headerBytes = new DataView(
    preamble.buffer,
    preamble.byteOffset,
  ).getUint32(SIGNATURE.length);
  const { meta, keys, lengths } = JSON.parse(
    utf8toString(await readRange(PREAMBLE_BYTES, headerBytes)),
  );

  const places = new Map();
  const offsets = [PREAMBLE_BYTES + headerBytes];
  keys.forEach((key, place) => {
    places.set(key, place);
    offsets.push(offsets[place] + lengths[place]);
  });

  const stretches = new Set();

  /** Holds the parts from one key to another in memory, until `signal` aborts. */
  const readAhead = async (firstKey, lastKey, signal) => {
    const start = offsets[places.get(firstKey)];
    const end = offsets[places.get(lastKey) + 1];
    const stretch = { start, end, bytes: await readRange(start, end - start) };
    if (!signal.aborted) {
      stretches.add(stretch);
      signal.addEventListener('abort', () => stretches.delete(stretch));
    }
  };

  const readAt = (offset, count) => {
    for (const { start, end, bytes } of stretches) {
      if (offset >= start && offset + count <= end) {
        return bytes.subarray(offset - start, offset - start + count);
      }
    }
    return readRange(offset, count);
  };

  /** A raw part, or `length` bytes of it from `start`; null if there is none. */
  const readBytes = async (key, start = 0, length = Infinity) => {
    const place = places.get(key);
    if (place === undefined) {
      return null;
    }
    const count = Math.min(length, lengths[place] - start);
    return count > 0 ? readAt(offsets[place] + start, count) : new Uint8Array();
  };

  /** A JSON part; null if there is none. */
  const read = async key => {
    const bytes = await readBytes(key);
    return bytes && JSON.parse(utf8toString(inflateSync(bytes)));
  };

  return {
    meta,
    keys,
    has: key => places.has(key),
    read,
    readBytes,
    readAhead,
    bytesAhead: () => sumBy([...stretches], ({ bytes }) => bytes.length),
  };
};
