import { utf8fromString } from '@exodus/bytes/utf8.js';

const SAMPLE_RATE = 8000;
const HEADER_BYTES = 44;
const SILENT = 128;

/** A silent mono WAV file. Its 8-bit `samples` can be written to. */
export const createWave = durationMs => {
  const count = Math.ceil((durationMs * SAMPLE_RATE) / 1000);
  const bytes = new Uint8Array(HEADER_BYTES + count).fill(SILENT, HEADER_BYTES);
  const header = new DataView(bytes.buffer);
  bytes.set(utf8fromString('RIFF'));
  header.setUint32(4, bytes.length - 8, true);
  bytes.set(utf8fromString('WAVEfmt '), 8);
  header.setUint32(16, 16, true);
  // Plain samples, one channel.
  header.setUint16(20, 1, true);
  header.setUint16(22, 1, true);
  // Samples and bytes a second, then bytes and bits a sample.
  header.setUint32(24, SAMPLE_RATE, true);
  header.setUint32(28, SAMPLE_RATE, true);
  header.setUint16(32, 1, true);
  header.setUint16(34, 8, true);
  bytes.set(utf8fromString('data'), 36);
  header.setUint32(40, count, true);
  return { bytes, samples: bytes.subarray(HEADER_BYTES) };
};
