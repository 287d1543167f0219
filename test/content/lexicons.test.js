import { readGreekWords } from '../../content/study/greekWords.js';
import { readRenderings } from '../../content/study/renderings.js';

// Each row is one verse's word: its sense, its inflection and its English, if tagged.
const glossesOf = rows => {
  const words = rows.map(([sense, inflection], at) => ({
    ref: `PSA.119.${at + 1}`,
    strongs: `H${parseInt(sense, 10)}`,
    sense,
    inflection,
    form: inflection?.slice(0, 3),
  }));
  const lines = rows.map(([, , english], at) =>
    JSON.stringify({
      b: 'PSA',
      c: 119,
      v: at + 1,
      w: english ? [[english, words[at].strongs]] : [],
    }),
  );
  const { ofWord, ofEntry } = readRenderings([lines.join('\n')], words);
  return { word: ofWord(words[0]), entry: ofEntry(words[0]) };
};

const TAGGED = [
  ['7462 b', 'Vqrms', 'the shepherd'],
  ['7462 b', 'Vqrms', 'their shepherd'],
  ...Array(3).fill(['7462 b', 'Vqrmp', 'shepherds']),
  ['7462 b', 'Vq', 'will graze'],
  ['7462 b', 'Vq', 'Graze'],
  ['7462 b', 'Vq', 'to graze'],
  ['7462 c', 'Vqr', 'a companion'],
  ['7462 c', 'Vqr', 'the companion'],
];

test.each([
  ['its own verse', ['7462 b', 'Vqr', 'the herdsmen'], 'the herdsmen'],
  ['words inflected like it', ['7462 b', 'Vqrms'], 'shepherd'],
  ['words of its form', ['7462 b', 'Vqrfp'], 'shepherds'],
  ['words of its sense', ['7462 b', 'Vh'], 'shepherds, graze'],
  ['no other sense of its number', ['7462 c', 'Vt'], 'companion'],
  ['the lexicon, when nothing is like it', ['7462 d', 'Vp'], undefined],
])('a Hebrew word is glossed from %s', (_, word, gloss) => {
  expect(glossesOf([word, ...TAGGED])).toEqual({
    word: gloss,
    entry: 'shepherds, graze',
  });
});

test('a word that is seldom translated has no usual English', () => {
  const rows = [undefined, 'him', 'him', ...Array(5).fill('-')].map(english => [
    '853',
    undefined,
    english,
  ]);
  expect(glossesOf(rows)).toEqual({});
});

test('a misspelt Greek headword is corrected', async () => {
  const sources = {
    'lexicon-strongs-greek':
      '<entry strongs="05381"><greek unicode="φιλονεξία" translit="philonexía"/></entry>',
  };
  const { entries } = await readGreekWords(
    async id => new Map([['source.xml', sources[id] ?? '']]),
  );
  expect(entries).toMatchObject([
    { strongs: 'G5381', lemma: 'φιλοξενία', translit: 'philoxenía' },
  ]);
});
