import fs from 'node:fs';
import path from 'node:path';
import { openShelves } from './openShelves.js';
import { placesFor } from './places.js';

/** Fills the folder that the phone projects copy: the bundled packs and their index. */
export const updateBundle = async () => {
  const { bundle } = placesFor();
  fs.mkdirSync(bundle, { recursive: true });
  const leftOver = new Set(fs.readdirSync(bundle));
  const entries = [];

  for (const shelf of await openShelves()) {
    for (const entry of shelf.list().filter(({ bundled }) => bundled)) {
      entries.push(entry);
      if (!leftOver.delete(entry.file)) {
        fs.copyFileSync(
          path.join(shelf.folder, entry.file),
          path.join(bundle, entry.file),
        );
      }
    }
  }
  leftOver.forEach(name => fs.rmSync(path.join(bundle, name), { force: true }));
  fs.writeFileSync(path.join(bundle, 'index.json'), JSON.stringify(entries));
};
