import { bibleParts } from '../bible/bibleParts.js';
import { HEBREW_NUMBERING, readHebrewShifts } from '../bible/hebrewShifts.js';
import { readSwedish } from '../bible/readSwedish.js';
import { SWEDISH_SHIFTS } from '../bible/shifts.js';

const readParts = async readSource => {
  const [zip] = (await readSource('bible-swe1917')).values();
  const psalms = (await readHebrewShifts(readSource)).filter(([english]) =>
    /^PSA\.(?!49\.)/.test(english),
  );
  return bibleParts({
    language: 'sv',
    chapters: readSwedish(zip),
    shifts: [...psalms, ...SWEDISH_SHIFTS],
  });
};

export const recipes = [
  {
    id: 'swe1917',
    kind: 'bible',
    title: 'Bibeln 1917',
    abbreviation: '1917',
    language: 'sv',
    sources: ['bible-swe1917', HEBREW_NUMBERING],
    readParts,
  },
];
