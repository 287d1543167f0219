import fs from 'node:fs';
import path from 'node:path';
import { openLibraryShelf, openShelves } from '../openShelves.js';
import { placesFor } from '../places.js';
import { bereanNarration, readBereanTimings } from '../recipes/narration.js';
import { createSourceReader } from '../sources/sourceReader.js';
import { readTimings, timingParts } from './readTimings.js';

// Each builds a narration's pack of timings, and resolves its `id` and `chapters`.

export const installBerean = async settings => {
  const readSource = createSourceReader(placesFor(settings));
  const shelf = openLibraryShelf(settings);
  if (!shelf.find(bereanNarration.id)) {
    await shelf.build(bereanNarration, readSource);
  }
  return {
    id: bereanNarration.id,
    chapters: await readBereanTimings(readSource),
  };
};

export const installLicensed = async (
  settings,
  { from, translation, narrator, notice },
) => {
  const shelves = await openShelves(settings);
  const bible = shelves
    .map(shelf => shelf.find(translation.toLowerCase()))
    .find(entry => entry?.kind === 'bible');
  if (!bible) {
    throw new Error(`There is no Bible "${translation}". Add its text first.`);
  }
  const chapters = readTimings(
    fs
      .readdirSync(from, { recursive: true })
      .filter(file => /(^|[\\/])[^.\\/][^\\/]*\.timing\.json$/i.test(file))
      .map(file => [file, fs.readFileSync(path.join(from, file))]),
  );
  if (chapters.length === 0) {
    throw new Error(`${from} has no *.timing.json file with a chapter in it.`);
  }
  const { id } = await shelves.at(-1).build({
    id: `${bible.id}-audio`,
    kind: 'narration',
    title: `${bible.title} audio`,
    language: bible.language,
    translation: bible.id,
    narrator,
    ...(notice && { licence: 'Used by permission', attribution: notice }),
    readParts: () => timingParts(chapters),
  });
  return { id, chapters };
};
