import { createNumbering } from '../../src/rules/bible/numbering.js';
import { placeOfStrongs } from '../../src/rules/packs/studyPacks.js';
import { HEBREW_NUMBERING } from '../bible/hebrewShifts.js';
import { readGreekWords } from '../study/greekWords.js';
import { readHebrewWords } from '../study/hebrewWords.js';
import { verseParts } from '../study/verseParts.js';

const lexiconParts = ({ words, entries, shifts, renderingOf }) => {
  const { toEnglish, isTitle } = createNumbering({ verseCounts: {}, shifts });
  const byNumber = new Map(entries.map(entry => [entry.strongs, entry]));
  const pages = {};
  for (const entry of entries) {
    (pages[placeOfStrongs(entry.strongs).key] ??= {})[entry.strongs] = entry;
  }

  const rows = words
    .filter(({ ref }) => !isTitle(ref))
    .map(word => {
      const ref = toEnglish(word.ref);
      const entry = byNumber.get(word.strongs);
      const gloss = renderingOf?.(ref, word) ?? word.gloss;
      return [
        ref,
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
