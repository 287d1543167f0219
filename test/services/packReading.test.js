import { parseShifts } from '../../content/bible/shifts.js';
import { commentaryParts } from '../../content/study/commentaryParts.js';
import { readComplete, readConcise } from '../../content/study/henry.js';
import { readTreasury } from '../../content/study/treasury.js';
import { startPhone } from '../../dev/standInPhone.js';
import { setUpShelf } from '../support/tempShelf.js';

const packs = setUpShelf();
const openLibrary = async () =>
  (await startPhone({ shelves: [packs.shelf] })).library;

const commentsOn = async (chapters, ref) => {
  await packs.add('notes', 'commentary', commentaryParts(chapters));
  return (await (await openLibrary()).readCommentary('notes', ref)).map(
    section => [section.ref, ...section.paragraphs.map(({ text }) => text)],
  );
};

test('joined verses come once, divided ones whole, and omitted ones not at all', async () => {
  await packs.addBible(
    'own',
    String.raw`\id JUD \c 1 \p \v 1 Two and three. \v 2 Half of four, \v 3 and the rest. \v 6 Six.`,
    parseShifts('JUD.1.2-3=1.1 JUD.1.4=1.2-3'),
  );
  const library = await openLibrary();
  expect(await library.readPassage('own', 'JUD.1')).toEqual([
    {
      ref: 'JUD.1.2',
      ownRef: 'JUD.1.1',
      text: 'Two and three.',
      joins: ['JUD.1.3'],
    },
    {
      ref: 'JUD.1.4',
      ownRef: 'JUD.1.2-JUD.1.3',
      text: 'Half of four, and the rest.',
    },
    { ref: 'JUD.1.6', text: 'Six.' },
  ]);
  for (const omitted of ['JUD.1.1', 'JUD.1.5', 'GEN.1.1']) {
    expect(await library.readPassage('own', omitted)).toEqual([]);
  }
});

test('a verse finds its sections in a chapter that is stored in pieces', async () => {
  const section = (first, last) => ({
    first,
    last,
    paragraphs: [{ text: 'word '.repeat(9000) }],
  });
  const chapters = [
    ['PSA.1', [section(), section(1, 2), section(3, 3), section(2, 99)]],
  ];
  const refsOn = async ref =>
    (await commentsOn(chapters, ref)).map(([found]) => found);

  expect(await refsOn('PSA.1.1')).toEqual(['PSA.1', 'PSA.1.1-PSA.1.2']);
  expect(await refsOn('PSA.1.3')).toEqual(['PSA.1.3', 'PSA.1.2-PSA.1.6']);
  expect(await refsOn('GEN.1.1')).toEqual([]);
});

test.each([
  [
    readTreasury,
    'volume-1/psalm-1.md',
    '## Exposition\n\n### Verse 2\n\n> The verse.\n\n*On* two.\n\n## Notes\n\n**Verse 1 &mdash;** On one.\n\n**Verses 2-3 &mdash;** On both\\.',
    [
      ['PSA.1.2', 'On two.'],
      ['PSA.1.2-PSA.1.3', 'On both.'],
    ],
  ],
  [
    readConcise,
    'psalms/psalm-1.md',
    '## Psalm Outline\n\n- A list\n\n## Verse 1\n\nOn three verses.\n\n## Verses 4–6\n\nOn the rest.',
    [['PSA.1.1-PSA.1.3', 'On three verses.']],
  ],
  [
    readComplete,
    'volume-3/psalms/psalm-1.md',
    'An opening.\n\n## A Title\n\n> **¹** One.  \n> **²** Two.\n\nOn **both**.',
    [['PSA.1.1-PSA.1.2', 'On both.']],
  ],
])(
  'a commentary page is keyed to its verses (%#)',
  async (read, file, body, expected) => {
    const page = `---\ntitle: One\n---\n# Psalm 1\n\n${body}`;
    expect(await commentsOn(read(new Map([[file, page]])), 'PSA.1.2')).toEqual(
      expected,
    );
  },
);
