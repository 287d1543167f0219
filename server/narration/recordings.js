import fs from 'node:fs/promises';
import path from 'node:path';
import { v4 as uuid } from 'uuid';
import { AUDIO_FILE } from '../../src/constants/listening.js';

export const folderOf = ({ DATA_DIR }, id) =>
  path.join(DATA_DIR, 'narration', id);

const namesIn = async folder =>
  (await fs.readdir(folder).catch(() => [])).filter(name =>
    AUDIO_FILE.test(name),
  );

/** The size of each recording in a narration's folder, by name. */
export const listRecordings = async folder => {
  const sizeOf = async name => [
    name,
    (await fs.stat(path.join(folder, name))).size,
  ];
  return Object.fromEntries(
    await Promise.all((await namesIn(folder)).map(sizeOf)),
  );
};

/** Writes out a pack's recordings that the folder lacks. */
export const unpackRecordings = async (pack, folder) => {
  await fs.mkdir(folder, { recursive: true });
  const present = await namesIn(folder);
  for (const name of pack.keys.filter(key => !present.includes(key))) {
    const draft = path.join(folder, `${uuid()}.draft`);
    await fs.writeFile(draft, await pack.readBytes(name));
    await fs.rename(draft, path.join(folder, name));
  }
};
