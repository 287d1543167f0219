import { bibleParts } from '../bible/bibleParts.js';
import { createChapterWriter } from '../bible/chapterWriter.js';
import { HEBREW_NUMBERING, readHebrewShifts } from '../bible/hebrewShifts.js';
import { readGreek } from '../bible/readGreek.js';
import { readHebrew } from '../bible/readHebrew.js';
import { GREEK_SHIFTS } from '../bible/shifts.js';

const toChapters = verses => {
  const writer = createChapterWriter();
  for (const { ref, pieces } of verses) {
    const [book, chapter, verse] = ref.split('.');
    if (verse === '1') {
      writer.startChapter(`${book}.${chapter}`);
    }
    writer.startBlock({ kind: 'paragraph' });
    writer.startVerse(Number(verse));
    for (const { text, qere } of pieces) {
      writer.write(text);
      if (qere) {
        writer.addNote(`קרי: ${qere}`);
      }
    }
  }
  return writer.finish();
};

export const recipes = [
  {
    id: 'sblgnt',
    kind: 'bible',
    title: 'SBL Greek New Testament',
    abbreviation: 'SBLGNT',
    language: 'grc',
    sources: ['bible-sblgnt'],
    readParts: async readSource =>
      bibleParts({
        language: 'grc',
        chapters: toChapters(readGreek(await readSource('bible-sblgnt'))),
        shifts: GREEK_SHIFTS,
      }),
  },
  {
    id: 'wlc',
    kind: 'bible',
    title: 'Westminster Leningrad Codex',
    abbreviation: 'WLC',
    language: 'hbo',
    direction: 'rtl',
    sources: ['bible-wlc', HEBREW_NUMBERING],
    readParts: async readSource =>
      bibleParts({
        language: 'hbo',
        chapters: toChapters(readHebrew(await readSource('bible-wlc'))),
        shifts: await readHebrewShifts(readSource),
      }),
  },
];
