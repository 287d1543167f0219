import fc from 'fast-check';
import { refExists } from '../../src/rules/bible/references.js';
import {
  choicesFor,
  gatherVocabulary,
  lookAlikes,
} from '../../src/rules/memory/choices.js';
import {
  plantWrongWord,
  referenceChoices,
  tileFits,
} from '../../src/rules/memory/games.js';
import { planLearning } from '../../src/rules/memory/learning.js';
import { splitParts } from '../../src/rules/memory/parts.js';
import { foldLetters, splitWords } from '../../src/rules/memory/words.js';

const words = splitWords(
  'In the beginning God created the heavens and The earth',
);
const vocabulary = gatherVocabulary([
  ...words,
  ...splitWords('And God divided the waters from the light. It was good.'),
]);
const randoms = fc
  .infiniteStream(fc.noBias(fc.nat(999)))
  .map(stream => () => stream.next().value / 1000);
const check = (...parts) => fc.assert(fc.property(...parts), { seed: 5 });

test('any “the” tile fits any “the” slot', () => {
  expect(words.filter(word => tileFits('the', word))).toHaveLength(3);
});

test('a wrong choice is the same kind of word', () => {
  const [forVerb] = lookAlikes(words, 4, vocabulary, () => 0);
  const forNoun = lookAlikes(words, 6, vocabulary, () => 0);
  expect(forVerb).toBe('divided');
  expect(['beginning', 'earth', 'waters', 'light']).toEqual(
    expect.arrayContaining(forNoun),
  );
});

test('a blank has four different choices, one of them right', () => {
  check(fc.nat(words.length - 1), randoms, (position, random) => {
    const choices = choicesFor(words, position, vocabulary, random);
    expect(new Set(choices.map(foldLetters)).size).toBe(4);
    expect(choices).toContain(words[position].word);
  });
});

test('exactly one wrong word is planted', () => {
  check(randoms, random => {
    const puzzle = plantWrongWord(words, vocabulary, random);
    expect(
      [...words.keys()].filter(
        at => !tileFits(puzzle.words[at].word, words[at]),
      ),
    ).toEqual([puzzle.position]);
  });
});

test('a reference is offered among three others that exist', () => {
  const refs = fc.constantFrom(
    'JHN.3.16',
    'JUD.1',
    'PSA.23',
    'ROM.8.38-ROM.9.1',
  );
  check(refs, randoms, (ref, random) => {
    const choices = referenceChoices(ref, [ref], random);
    expect(new Set(choices.filter(refExists)).size).toBe(4);
    expect(choices).toContain(ref);
  });
});

test('parts cover a passage with no gap, and none is too long', () => {
  const texts = fc.array(fc.constantFrom('a', 'b,', 'c.'), {
    minLength: 1,
    maxLength: 200,
    size: 'max',
  });
  check(texts, text => {
    const all = splitWords(text.join(' '));
    const parts = splitParts(all, 12).map(({ start, end }) =>
      all.slice(start, end),
    );
    expect(parts.flat()).toEqual(all);
    expect(parts.every(part => part.length > 0 && part.length <= 12)).toBe(
      true,
    );
  });
});

test('learning hides more words at each pass and ends with the reference', () => {
  const steps = planLearning(words, () => 0.5);
  expect(steps.map(({ kind, hidden }) => hidden?.length ?? kind)).toEqual([
    'read',
    4,
    7,
    'recall',
    'reference',
  ]);
  expect(steps[2].hidden).toEqual(expect.arrayContaining(steps[1].hidden));
});
