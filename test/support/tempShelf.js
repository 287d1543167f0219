import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';
import { bibleParts } from '../../content/bible/bibleParts.js';
import { readUsfm } from '../../content/bible/readUsfm.js';
import { openShelf } from '../../content/packShelf.js';

/** Gives each test an empty `shelf`, and ways to put small packs on it. */
export const setUpShelf = () => {
  const packs = {
    add: (id, kind, parts) =>
      packs.shelf.build({
        id,
        kind,
        title: id,
        abbreviation: id,
        readParts: () => parts,
      }),
    addBible: (id, usfm, shifts) =>
      packs.add(
        id,
        'bible',
        bibleParts({ ...readUsfm([usfm]), language: 'en', shifts }),
      ),
  };
  beforeEach(() => {
    packs.shelf = openShelf(
      fs.mkdtempSync(path.join(os.tmpdir(), 'streamside-')),
    );
  });
  afterEach(() => fs.rmSync(packs.shelf.folder, { recursive: true }));
  return packs;
};
