import { createNumbering } from '../../src/rules/bible/numbering.js';
import { placeOfStrongs } from '../../src/rules/packs/studyPacks.js';
import { HEBREW_NUMBERING } from '../bible/hebrewShifts.js';
import { readGreekWords } from '../study/greekWords.js';
import { readHebrewWords } from '../study/hebrewWords.js';
import { readRenderings } from '../study/renderings.js';
import { verseParts } from '../study/verseParts.js';

const lexiconParts = ({ words, entries, shifts, taggedEnglish = [] }) => {
  const { toEnglish, isTitle } = createNumbering({ verseCounts: {}, shifts });
  const verseWords = words
    .filter(({ ref }) => !isTitle(ref))
    .map(word => ({ ...word, ref: toEnglish(word.ref) }));
  const renderings = readRenderings(taggedEnglish, verseWords);

  const byNumber = new Map();
  const pages = {};
  for (const listed of entries) {
    const entry = {
      ...listed,
      gloss: renderings.ofEntry(listed) ?? listed.gloss,
    };
    byNumber.set(entry.strongs, entry);
    (pages[placeOfStrongs(entry.strongs).key] ??= {})[entry.strongs] = entry;
  }

  const rows = verseWords.map(word => {
    const entry = byNumber.get(word.strongs);
    const gloss = renderings.ofWord(word) ?? word.gloss;
    return [
      word.ref,
      [
        word.text,
        word.lemma ?? entry?.lemma ?? word.text,
        entry?.translit ?? '',
        gloss || (entry?.gloss ?? ''),
        ...(entry ? [entry.strongs] : []),
      ],
    ];
  });
  return [...verseParts(rows), ...Object.entries(pages)];
};

export const recipes = [
  {
    id: 'greek',
    kind: 'lexicon',
    title: 'Greek Words and Lexicon',
    language: 'en',
    sources: [
      'wordtags-sblgnt',
      'lexicon-morphgnt',
      'lexicon-dodson',
      'lexicon-strongs-greek',
      'bible-sblgnt',
    ],
    readParts: async readSource =>
      lexiconParts(await readGreekWords(readSource)),
  },
  {
    id: 'hebrew',
    kind: 'lexicon',
    title: 'Hebrew Words and Lexicon',
    language: 'en',
    sources: [
      'bible-wlc',
      'lexicon-strongs-hebrew',
      'wordtags-bsb',
      HEBREW_NUMBERING,
    ],
    readParts: async readSource =>
      lexiconParts(await readHebrewWords(readSource)),
  },
];
