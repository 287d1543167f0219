import fs from 'node:fs';
import path from 'node:path';
import { legacyHookDecode } from '@exodus/bytes/encoding-lite.js';
import { versesOf } from '../src/rules/bible/chapters.js';
import { createNumbering } from '../src/rules/bible/numbering.js';
import { bibleParts } from './bible/bibleParts.js';
import { HEBREW_NUMBERING, readHebrewShifts } from './bible/hebrewShifts.js';
import { readUsfm } from './bible/readUsfm.js';
import { parseShifts } from './bible/shifts.js';
import { loadRecipes } from './buildLibrary.js';
import { CORE_RECIPES } from './core/index.js';
import { openShelf } from './packShelf.js';
import { placesFor } from './places.js';
import { createSourceReader } from './sources/sourceReader.js';

const USFM_FILE = /^[^.].*\.(u?sfm|ptx|txt)$/i;
const SHIFTS = /^(\s*\w{3}\.\d+\.\d+(-\d+)?=\d+\.\d+(-\d+)?\b)*\s*$/;

const readTexts = folder =>
  fs
    .readdirSync(folder, { recursive: true })
    .filter(file => USFM_FILE.test(path.basename(file)))
    .map(file => {
      const text = legacyHookDecode(fs.readFileSync(path.join(folder, file)));
      if (text.includes('\ufffd')) {
        throw new Error(`${file} is not Unicode. Save it as UTF-8.`);
      }
      return text;
    });

const refuseUnreachable = (chapters, shifts) => {
  const { isReachable } = createNumbering({ verseCounts: {}, shifts });
  const strays = chapters
    .flatMap(([chapter, blocks]) => versesOf(chapter, blocks))
    .map(({ ref }) => ref)
    .filter(ref => !isReachable(ref));
  if (strays.length > 0) {
    throw new Error(
      `English numbering has no place for ${strays.slice(0, 5).join(', ')} (${strays.length} in all). Map the text with --hebrew-numbering or --shifts.`,
    );
  }
};

/** Builds a licensee's USFM into a pack under DATA_DIR, and gives its entry with counts. */
export const addBible = async (
  settings,
  {
    folder,
    abbreviation,
    title,
    language,
    notice,
    hebrewNumbering,
    shifts: table = '',
  },
) => {
  const id = abbreviation.toLowerCase();
  if (!/^[a-z\d]{2,12}$/.test(id)) {
    throw new Error(
      'An abbreviation is 2 to 12 letters or digits, such as LSB.',
    );
  }
  if (
    [...CORE_RECIPES, ...(await loadRecipes())].some(pack => pack.id === id)
  ) {
    throw new Error(
      `"${id}" is one of the library's own packs. Choose another abbreviation.`,
    );
  }
  if (!title.trim() || !notice.trim()) {
    throw new Error('--title and --notice cannot be empty.');
  }
  if (!SHIFTS.test(table)) {
    throw new Error(
      'Write each shift like MAL.4.1-6=3.19-24, with spaces between them.',
    );
  }

  const { chapters, shifts } = readUsfm(readTexts(folder));
  if (chapters.length === 0) {
    throw new Error(
      `${folder} has no .usfm or .sfm file with a book of the Bible in it.`,
    );
  }
  const places = placesFor(settings);
  if (hebrewNumbering) {
    shifts.push(...(await readHebrewShifts(createSourceReader(places))));
  }
  shifts.push(...parseShifts(table.toUpperCase()));
  refuseUnreachable(chapters, shifts);

  const entry = await openShelf(places.licensed).build({
    id,
    kind: 'bible',
    title,
    abbreviation,
    language,
    licence: 'Used by permission',
    attribution: notice,
    sources: hebrewNumbering ? [HEBREW_NUMBERING] : [],
    readParts: () => bibleParts({ language, chapters, shifts }),
  });
  return { ...entry, chapters: chapters.length };
};
