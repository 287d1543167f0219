import { parseShifts } from '../../content/bible/shifts.js';
import { versesIn } from '../../src/rules/bible/references.js';
import { mostMissed } from '../../src/rules/memory/misses.js';
import { STARTER_SETS } from '../../src/rules/memory/starterSets.js';
import { setUpShelf } from '../support/tempShelf.js';
import { setUpWorld } from '../support/world.js';

const world = setUpWorld();
const packs = setUpShelf();
const PASS = { mode: 'firstLetter', accuracy: 100 };
let memory;
let records;
let habits;

beforeEach(async () => {
  ({ memory, records, habits } = (await world.addPhone()).account);
  await habits.choose([{ kind: 'memory' }]);
});

const addAll = async (refs, fields) =>
  memory.addMany(
    await memory.lookUp(
      refs.map(ref => ({ ref, ...fields })),
      { translation: 'web' },
    ),
  );

test('only the day’s first pass reschedules, and all are logged', async () => {
  const { id } = await memory.add('web', 'JHN.11.35');
  await records.save('memoryVerses', { id, interval: 3, ease: 2 });
  await Promise.all(Array.from({ length: 5 }, () => memory.grade(id, PASS)));

  expect(await records.get('memoryVerses', id)).toMatchObject({
    interval: 6,
    ease: 2.1,
    mastered: false,
  });
  expect(await records.list('reviewLogs')).toHaveLength(5);
});

test.each([
  ['ACT.8.37', 'errors.noSuchVerse'],
  ['3JN.1.15', 'errors.noSuchVerse'],
  ['GEN.1-GEN.50', 'memory.errors.tooLong'],
  ['GEN.1-REV.22', 'memory.errors.tooLong'],
])('%s is refused, and nothing stands in for it', async (ref, key) => {
  await expect(memory.add('web', ref)).rejects.toThrow(key);
  expect(await records.list('memoryVerses')).toEqual([]);
});

test('the second round logs the habit, though more is due', async () => {
  const verses = await addAll(versesIn('JHN.1.1-JHN.1.21'));
  for (const { id } of [verses[0], ...verses.slice(0, 19)]) {
    await memory.grade(id, PASS);
  }
  expect(habits.getState().pending).toEqual(['memory']);
  await memory.grade(verses[19].id, PASS);
  expect(habits.getState().pending).toEqual([]);
});

test('misses are counted by word, until the wording changes', async () => {
  const { id } = await memory.add('web', '1TH.5.17');
  await memory.grade(id, { ...PASS, missed: [0, 2] });
  const verse = await memory.grade(id, { ...PASS, missed: [2] });

  expect(mostMissed(verse)).toEqual([
    { word: 'ceasing', count: 2 },
    { word: 'Pray', count: 1 },
  ]);
  expect(mostMissed(await memory.reword(verse, 'Pray always.'))).toEqual([]);
});

test('defaults reach new verses, and the others on request', async () => {
  const { id } = await memory.add('web', 'JHN.3.16');
  const before = await records.save('memoryVerses', {
    id,
    dueDate: '2027-06-01',
  });
  await memory.setPrefs({ pattern: 'weekly', accuracyGoal: 95 });
  expect(await memory.add('web', 'JHN.3.17')).toMatchObject({
    pattern: 'weekly',
    accuracyGoal: 95,
  });

  const undo = await memory.applyDefaultsToAll();
  expect(await records.get('memoryVerses', id)).toMatchObject({
    pattern: 'weekly',
    dueDate: '2027-01-14',
  });
  await undo();
  expect(await records.get('memoryVerses', id)).toEqual(before);
});

test('deleting a collection keeps its verses', async () => {
  await addAll(['JHN.3.16'], { collections: ['Love', 'Gospel'] });
  await memory.renameCollection('Love', null);
  expect(await records.list('memoryVerses')).toMatchObject([
    { collections: ['Gospel'] },
  ]);
});

test('a translation that is not installed names only words that the user brought', async () => {
  const verses = await memory.lookUp(
    [
      { ref: 'JHN.11.35', source: 'ESV' },
      { ref: 'JHN.11.35', source: 'ESV', text: 'Jesus wept.' },
    ],
    { translation: 'web' },
  );
  expect(verses.map(verse => verse.translation)).toEqual(['web', 'esv']);
});

test('a typed reference means the verse that its Bible prints under that number', async () => {
  await packs.addBible(
    'own',
    String.raw`\id JUD \c 1 \p \v 1 First. \v 2 Second.`,
    parseShifts('JUD.1.2-3=1.1-2'),
  );
  const { account } = await world.addPhone({ shelves: [packs.shelf] });
  const lookUp = isTyped =>
    account.memory.lookUp([{ ref: 'JUD.1.2' }], {
      translation: 'own',
      isTyped,
    });

  expect(await lookUp(true)).toMatchObject([
    { ref: 'JUD.1.3', text: 'Second.' },
  ]);
  expect(await lookUp(false)).toMatchObject([
    { ref: 'JUD.1.2', text: 'First.' },
  ]);
});

describe('an import, beside a Bible that gives Jude a 26th verse,', () => {
  beforeEach(async () => {
    await packs.addBible(
      'own',
      String.raw`\id JUD \c 1 \p \v 25 Able. \v 26 Glory.`,
      parseShifts('JUD.1.24-25=1.25-26'),
    );
    await packs.addBible('plain', String.raw`\id JUD \c 1 \p \v 25 Glory.`);
    ({ memory } = (await world.addPhone({ shelves: [packs.shelf] })).account);
  });

  test.each([
    ['Jude 26', 'own', 'JUD.1.25', 'Glory.'],
    ['Jude 26 OWN', 'plain', 'JUD.1.25', 'Glory.'],
    ['Jude 25ff', 'own', 'JUD.1.24-JUD.1.25', 'Able. Glory.'],
    [
      'reference,passage,source\nJude 26,Amen.,OWN',
      'plain',
      'JUD.1.25',
      'Amen.',
    ],
  ])('finds %j with %s chosen', async (list, translation, ref, text) => {
    const options = { language: 'en', translation, isTyped: true };
    const { items } = await memory.readImport(list, options);
    const added = await memory.addMany(await memory.lookUp(items, options));
    expect(added).toMatchObject([{ translation: 'own', ref, text }]);
  });

  test.each([
    ['Jude 26', 'plain'],
    ['Jude 26 PLAIN', 'own'],
    ['Jude 27', 'own'],
  ])('leaves %j unread with %s chosen', async (list, translation) => {
    expect(
      await memory.readImport(list, { language: 'en', translation }),
    ).toMatchObject({ items: [], unread: [list] });
  });
});

test('every passage of the twelve starter sets can be added', async () => {
  expect(await addAll(Object.values(STARTER_SETS).flat())).toHaveLength(72);
});
