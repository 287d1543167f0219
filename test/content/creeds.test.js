import { readCompendium } from '../../content/creeds/readCompendium.js';
import { readDort } from '../../content/creeds/readJsonCreeds.js';
import { openLibraryShelf } from '../../content/openShelves.js';
import { startPhone } from '../../dev/standInPhone.js';
import {
  CHAPTERS,
  refExists,
  versesIn,
} from '../../src/rules/bible/references.js';
import { listCreeds, readCreed } from '../../src/rules/creeds/readCreeds.js';
import { isUnitRef } from '../../src/rules/creeds/unitRefs.js';

test('markers leave the text and become places for proofs', () => {
  const yaml = `
questions:
  - number: 1
    question: . Who?
    answer: One,[a] and **two** [b].[c]
    verses: {a: [Rom.14.7, Rom.14.8], b: [Ps.23]}`;
  expect(readCompendium(yaml)).toEqual([
    {
      number: 1,
      question: 'Who?',
      text: 'One, and two.',
      proofs: [
        { at: 4, refs: ['ROM.14.7-ROM.14.8'] },
        { at: 12, refs: ['PSA.23'] },
      ],
    },
  ]);
});

test('an error that Dort rejects is marked as one', () => {
  const children = ['A1', 'R1'].map(number => ({ number, content: 'That.' }));
  const units = readDort(JSON.stringify({ data: { units: [{ children }] } }));
  expect(units.map(unit => unit.isRejected)).toEqual([undefined, true]);
});

const shelf = openLibraryShelf();
const testIfBuilt = id => (shelf.find(id) ? test : test.skip);

testIfBuilt('creeds')(
  'the pack has every document, with proofs that exist',
  async () => {
    const { library } = await startPhone({ shelves: [shelf] });
    const creeds = await Promise.all(
      (await listCreeds(library)).map(({ id }) => readCreed(library, id)),
    );
    const units = creeds.flatMap(creed => creed.units);
    const proofs = units.flatMap(unit =>
      unit.proofs.flatMap(({ refs }) => refs),
    );
    expect(creeds).toHaveLength(18);
    expect(new Set(units.map(({ ref }) => ref).filter(isUnitRef)).size).toBe(
      1341,
    );
    expect(proofs.filter(ref => !refExists(ref))).toEqual([]);
  },
);

testIfBuilt('mcheyne')('M’Cheyne’s calendar misses no verse', async () => {
  const { library } = await startPhone({ shelves: [shelf] });
  const days = await (await library.open('mcheyne')).read('days');
  const read = new Set(days.flat().flatMap(versesIn));
  expect(days).toHaveLength(365);
  expect(CHAPTERS.flatMap(versesIn).filter(ref => !read.has(ref))).toEqual([]);
});
