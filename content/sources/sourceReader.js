import fs from 'node:fs';
import path from 'node:path';
import { readArchive, writeArchive } from './archive.js';
import { SOURCES, checksumOf, inPathOrder } from './sourceList.js';
import { Unreachable, downloadSource } from './upstream.js';

/**
 * Gives `readSource(id)`, which resolves a Map of a source's files by path. With
 * a `mirror` folder it uses no network. Without one it downloads each source
 * once, into `downloads`, which can then serve as another machine's mirror.
 */
export const createSourceReader = ({
  mirror,
  downloads,
  sources = SOURCES,
  upstream,
}) => {
  let unreachable;

  const verified = (id, files, origin) => {
    if (checksumOf(files) !== sources[id].checksum) {
      throw new Error(`${origin} does not match its checksum`);
    }
    return inPathOrder(files);
  };

  const download = async id => {
    if (unreachable) {
      throw unreachable;
    }
    try {
      return await downloadSource(sources[id], upstream);
    } catch (error) {
      if (error instanceof Unreachable) {
        unreachable = error;
      }
      throw error;
    }
  };

  return async id => {
    const archive = path.join(mirror ?? downloads, `${id}.tar.gz`);
    if (fs.existsSync(archive)) {
      const kept = await readArchive(archive).catch(({ message }) => {
        throw new Error(`${archive} cannot be read: ${message}`);
      });
      return verified(id, kept, archive);
    }
    if (mirror) {
      throw new Error(`not in the mirror ${mirror}`);
    }
    const files = verified(id, await download(id), sources[id].repo);
    await writeArchive(archive, files);
    return files;
  };
};
