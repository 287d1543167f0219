import fs from 'node:fs/promises';
import path from 'node:path';
import axios from 'axios';
import pLimit from 'p-limit';

const AT_ONCE = 4;
const PATIENCE_MS = 30000;
// So many failures in a row mean that the host or the disk has gone.
const GIVE_UP_AFTER = 8;

const download = async address => {
  const { data, headers } = await axios.get(address, {
    responseType: 'arraybuffer',
    timeout: PATIENCE_MS,
  });
  if (data.length === 0 || headers['content-type']?.startsWith('text/')) {
    throw new Error('the answer is not audio');
  }
  return data;
};

/**
 * Brings the chapters' recordings that are not yet in `folder`, from web addresses or
 * from files under `from`. Each gets its name once it is whole, so a run that was cut
 * short can be run again. Resolves `{done, failures: [{chapter, reason}]}`.
 */
export const fetchRecordings = async ({
  chapters,
  folder,
  from = '.',
  onProgress,
}) => {
  await fs.mkdir(folder, { recursive: true });
  const present = new Set(await fs.readdir(folder));
  const missing = chapters.filter(({ name }) => !present.has(name));
  const failures = [];
  let done = chapters.length - missing.length;
  let failedInARow = 0;

  await pLimit(AT_ONCE).map(missing, async ({ chapter, name, address }) => {
    if (failedInARow >= GIVE_UP_AFTER) {
      return;
    }
    const draft = path.join(folder, `${name}.draft`);
    try {
      await (/^https?:/.test(address)
        ? fs.writeFile(draft, await download(address))
        : fs.copyFile(path.resolve(from, address), draft));
      await fs.rename(draft, path.join(folder, name));
      done += 1;
      failedInARow = 0;
      onProgress?.({ done, total: chapters.length });
    } catch (error) {
      failedInARow += 1;
      failures.push({ chapter, reason: error.message });
    }
  });
  return { done, failures };
};
