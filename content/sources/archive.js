import fs from 'node:fs';
import path from 'node:path';
import * as tar from 'tar';

export const readArchive = async file => {
  const files = new Map();
  await tar.list({
    file,
    filter: (_, entry) => entry.type === 'File',
    onReadEntry: entry => {
      const chunks = [];
      entry.on('data', chunk => chunks.push(chunk));
      entry.on('end', () =>
        files.set(path.posix.normalize(entry.path), Buffer.concat(chunks)),
      );
    },
  });
  return files;
};

export const writeArchive = async (file, files) => {
  fs.mkdirSync(path.dirname(file), { recursive: true });
  const cwd = fs.mkdtempSync(`${file}.`);
  try {
    for (const [name, bytes] of files) {
      fs.mkdirSync(path.join(cwd, path.dirname(name)), { recursive: true });
      fs.writeFileSync(path.join(cwd, name), bytes);
    }
    await tar.create({ file: `${cwd}.draft`, cwd, gzip: true }, [
      ...files.keys(),
    ]);
    fs.renameSync(`${cwd}.draft`, file);
  } finally {
    fs.rmSync(cwd, { recursive: true });
  }
};
