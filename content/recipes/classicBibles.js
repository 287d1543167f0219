import { bibleParts } from '../bible/bibleParts.js';
import { readUsfm } from '../bible/readUsfm.js';
import { GENEVA_SHIFTS, SPANISH_SHIFTS } from '../bible/shifts.js';
import { textsOf } from '../sources/textsOf.js';

// Each repair rewrites one habit of an edition as ordinary USFM.

// Without it, an edition that marks no paragraphs is a wall of text.
const lineForEachVerse = usfm => usfm.replace(/(?<!\\q1\s+)\\v /g, '\\p $&');

const bracketsAsSupplied = usfm =>
  usfm.replace(/(?<!\[)\[([^[\]\n]+)\]/g, '\\add $1\\add*');

const curlQuotes = usfm =>
  usfm.replace(/(?<=[\s(—])'(?=\S)/g, '‘').replaceAll("'", '’');

const openSelah = usfm => usfm.replaceAll('\\qs [', '\\qs ');

const notesAfterTheirWords = usfm =>
  usfm.replace(/(\\f .(?:(?!\\f\*).)*\\f\*)([\p{L}’']+)/gu, '$2$1');

const dropStars = usfm => usfm.replace(/(?<!\\\+?[a-z]+|\\f )\*/g, '');

const starsAsGaps = usfm => usfm.replaceAll('***', '… ');

const alternativesAsNotes = usfm =>
  usfm.replace(/ ?\[\[((?:or|lit\.) .*?)\]\](?!\])/g, '\\f + $1\\f*');

const barsAsPoetry = usfm =>
  usfm.replace(/\\v .*ǁ/g, '\\q1 $&').replaceAll('\\qac ǁ\\qac*', '\\q2 ');

const EDITIONS = [
  {
    id: 'rv1909',
    title: 'Reina-Valera 1909',
    abbreviation: 'RV1909',
    language: 'es',
    repairs: [lineForEachVerse],
    shifts: SPANISH_SHIFTS,
  },
  {
    id: 'asv',
    title: 'American Standard Version',
    abbreviation: 'ASV',
    repairs: [openSelah],
  },
  {
    id: 'ylt',
    title: 'Young’s Literal Translation',
    abbreviation: 'YLT',
    repairs: [bracketsAsSupplied, lineForEachVerse],
  },
  {
    id: 'darby',
    title: 'Darby Translation',
    abbreviation: 'DBY',
    repairs: [
      dropStars,
      notesAfterTheirWords,
      bracketsAsSupplied,
      lineForEachVerse,
    ],
  },
  {
    id: 'geneva',
    title: 'Geneva Bible (1599)',
    abbreviation: 'GNV',
    repairs: [lineForEachVerse],
    shifts: GENEVA_SHIFTS,
  },
  {
    id: 'webster',
    title: 'Webster Bible',
    abbreviation: 'WBT',
    repairs: [lineForEachVerse],
  },
  {
    id: 'bbe',
    title: 'Bible in Basic English',
    abbreviation: 'BBE',
    repairs: [starsAsGaps, lineForEachVerse],
  },
  {
    id: 'lsv',
    title: 'Literal Standard Version',
    abbreviation: 'LSV',
    repairs: [
      alternativesAsNotes,
      bracketsAsSupplied,
      barsAsPoetry,
      lineForEachVerse,
    ],
  },
];

export const recipes = EDITIONS.map(
  ({ repairs, shifts, language = 'en', ...edition }) => ({
    ...edition,
    kind: 'bible',
    language,
    sources: [`bible-${edition.id}`],
    readParts: async readSource => {
      const texts = textsOf(await readSource(`bible-${edition.id}`)).map(usfm =>
        repairs.reduce((text, repair) => repair(text), curlQuotes(usfm)),
      );
      return bibleParts({
        language,
        chapters: readUsfm(texts).chapters,
        shifts,
      });
    },
  }),
);
