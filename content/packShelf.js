import { createHash } from 'node:crypto';
import fs from 'node:fs';
import path from 'node:path';
import { encodePack, openPack } from '../src/rules/packs/packFormat.js';

const writeAtomically = (file, bytes) => {
  const draft = `${file}.${process.pid}.draft`;
  fs.writeFileSync(draft, bytes);
  fs.renameSync(draft, file);
};

export const readFileRange = async (file, offset, length) => {
  const handle = fs.openSync(file);
  try {
    const bytes = new Uint8Array(length);
    return bytes.subarray(0, fs.readSync(handle, bytes, 0, length, offset));
  } finally {
    fs.closeSync(handle);
  }
};

/** A folder of built packs, listed in its index.json. */
export const openShelf = folder => {
  const indexFile = path.join(folder, 'index.json');

  const list = () =>
    fs.existsSync(indexFile)
      ? JSON.parse(fs.readFileSync(indexFile, 'utf8'))
      : [];

  const find = id => list().find(entry => entry.id === id);

  /** Builds a recipe and puts it in place of any earlier version. */
  const build = async ({ readParts, ...meta }) => {
    const bytes = encodePack(meta, await readParts());
    const sha256 = createHash('sha256').update(bytes).digest('hex');
    const version = sha256.slice(0, 12);
    const entry = {
      ...meta,
      version,
      sha256,
      bytes: bytes.length,
      file: `${meta.id}-${version}.pack`,
    };
    const earlier = find(meta.id);

    fs.mkdirSync(folder, { recursive: true });
    writeAtomically(path.join(folder, entry.file), bytes);
    writeAtomically(
      indexFile,
      JSON.stringify([...list().filter(({ id }) => id !== meta.id), entry]),
    );
    if (earlier && earlier.file !== entry.file) {
      fs.rmSync(path.join(folder, earlier.file), { force: true });
    }
    return entry;
  };

  const open = id => {
    const file = path.join(folder, find(id).file);
    return openPack((offset, length) => readFileRange(file, offset, length));
  };

  return { folder, list, find, build, open };
};
