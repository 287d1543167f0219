import { createHash } from 'node:crypto';
import fs from 'node:fs';
import path from 'node:path';
import { encodePack, openPack } from '../src/rules/packs/packFormat.js';
import { SOURCES } from './sources/sourceList.js';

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

// A recipe may state a licence of its own; its sources bring theirs.
const creditsOf = (recipe, sources) =>
  [recipe, ...sources.map(id => SOURCES[id])]
    .filter(({ licence }) => licence)
    .map(({ title, licence, attribution }) => ({
      title,
      licence,
      attribution,
    }));

/**
 * A folder of built packs. Each has its entry in a file of its own, so two
 * builders can fill one shelf while a server reads it.
 */
export const openShelf = (folder, isWanted = () => true) => {
  const entryFile = id => path.join(folder, `${id}.entry`);

  const find = id =>
    fs.existsSync(entryFile(id))
      ? JSON.parse(fs.readFileSync(entryFile(id), 'utf8'))
      : undefined;

  const list = () =>
    (fs.existsSync(folder) ? fs.readdirSync(folder) : [])
      .filter(name => name.endsWith('.entry'))
      .map(name => path.basename(name, '.entry'))
      .filter(isWanted)
      .map(find);

  const isCurrent = ({ id, fingerprint }) => {
    const entry = find(id);
    return (
      entry?.fingerprint === fingerprint &&
      fs.existsSync(path.join(folder, entry.file))
    );
  };

  /** Builds a recipe and puts it in place of any earlier version. */
  const build = async (
    { readParts, sources = [], fingerprint, ...recipe },
    readSource,
  ) => {
    const meta = { ...recipe, credits: creditsOf(recipe, sources) };
    const bytes = encodePack(meta, await readParts(readSource));
    const sha256 = createHash('sha256').update(bytes).digest('hex');
    const version = sha256.slice(0, 12);
    const entry = {
      ...meta,
      fingerprint,
      version,
      sha256,
      bytes: bytes.length,
      file: `${meta.id}-${version}.pack`,
    };
    const earlier = find(meta.id);

    fs.mkdirSync(folder, { recursive: true });
    writeAtomically(path.join(folder, entry.file), bytes);
    writeAtomically(entryFile(meta.id), JSON.stringify(entry));
    if (earlier && earlier.file !== entry.file) {
      fs.rmSync(path.join(folder, earlier.file), { force: true });
    }
    return entry;
  };

  const readRange = (file, offset, length) =>
    readFileRange(path.join(folder, file), offset, length);

  const open = id => {
    const { file } = find(id);
    return openPack((offset, length) => readRange(file, offset, length));
  };

  return { folder, list, find, isCurrent, build, readRange, open };
};
