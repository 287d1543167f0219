import { layOutChapter } from '../../src/rules/bible/layOutChapter.js';
import { citePassage, omittedVerses } from '../../src/rules/bible/quotation.js';
import {
  breakAbove,
  openingOffset,
  screenful,
} from '../../src/rules/bible/screenful.js';
import { afterTap, joinHighlights } from '../../src/rules/bible/selection.js';

const BLOCKS = [
  {
    kind: 'title',
    spans: [{ text: 'A song' }, { text: '', note: 'Or a poem' }],
  },
  {
    kind: 'paragraph',
    spans: [
      { verse: 1, text: 'One. ' },
      { verse: 1, text: '', note: 'Or first' },
      { verse: 2, text: 'Two.' },
    ],
  },
  { kind: 'heading', spans: [{ text: 'Next' }] },
  { kind: 'poetry', spans: [{ verse: 3, text: 'Three,' }] },
  { kind: 'poetry', spans: [{ verse: 3, text: 'and more.' }] },
];
const layOut = byVerse =>
  layOutChapter(BLOCKS, number => `PSA.1.${number}`, byVerse);

test('a title’s footnote goes with the first verse', () => {
  expect(layOut().verses[0].footnotes).toMatchObject([
    { letter: 'a', note: 'Or a poem' },
    { letter: 'b', note: 'Or first' },
  ]);
});

test('a title that has a verse’s number is still a title', () => {
  const blocks = [1, 2].map(verse => ({
    kind: 'paragraph',
    spans: [{ verse, text: 'Words.' }],
  }));
  const { rows, verses } = layOutChapter(blocks, number =>
    number === 2 ? 'PSA.3.1' : null,
  );

  expect(rows).toMatchObject([
    { kind: 'title', runs: [{ titleNumber: 1, verse: undefined }] },
    { kind: 'paragraph', runs: [{ titleNumber: undefined, isFirst: true }] },
  ]);
  expect(verses).toMatchObject([{ number: 2, ref: 'PSA.3.1' }]);
});

test('the words to highlight end before the space and the footnote', () => {
  expect(layOut().rows[1].runs[0]).toMatchObject({
    spans: [{ text: 'One.' }],
    lastNotes: [{ letter: 'b' }],
  });
});

test('setting each verse on its own line moves no verse', () => {
  expect(layOut(true).rows).toHaveLength(BLOCKS.length + 1);
  expect(layOut(true).verses).toEqual(layOut().verses);
});

test('a verse opens at its heading, with earlier rows to fill the screen', () => {
  const { rows, verses } = layOut();
  const offset = openingOffset(rows, verses[2], { lines: 4, lineLength: 40 });
  expect(offset).toBe(rows[2].start);
  const fill = lines => screenful(rows, offset, { lines, lineLength: 40 });
  expect(fill(2)).toEqual({ first: 2, rows: rows.slice(0, 4) });
  expect(fill(4)).toEqual({ first: 1, rows });
});

describe.each(['paragraph', 'poetry'])('one %s block of sixty verses', kind => {
  const spans = Array.from({ length: 60 }, (_, at) => ({
    verse: at + 1,
    text: 'word '.repeat(16),
  }));
  const { rows, verses } = layOutChapter([{ kind, spans }], String);
  const drawnFrom = verse =>
    screenful(rows, verses[verse - 1].start, { lines: 20, lineLength: 40 })
      .rows[0];

  test.each([1, 30])('opened at verse %i ends just below the screen', verse => {
    const { runs, end } = drawnFrom(verse);
    // Ten verses of two lines each fill the screen.
    expect([10, 11]).toContain(runs.length - verse + 1);
    expect(end).toBe(runs.at(-1).verse.end);
  });

  test('that starts in the screen’s last line is cut to its first verse', () => {
    const headed = layOutChapter([BLOCKS[2], { kind, spans }], String).rows;
    const drawn = screenful(headed, 0, { lines: 1.4, lineLength: 41 }).rows;
    expect(drawn[1].runs).toHaveLength(1);
  });

  test.each([
    [8, [1]],
    [30, [1, 30]],
    // The last ten verses are on screen.
    [60, [1, 51]],
  ])('opened at verse %i has rows that start at verses %j', (verse, starts) => {
    const screen = { lines: 20, lineLength: 40 };
    const broken = breakAbove(rows, verses[verse - 1], screen);
    const offset = openingOffset(broken, verses[verse - 1], screen);

    expect(broken.map(row => row.runs[0].verse.number)).toEqual(starts);
    expect(broken.flatMap(row => row.runs)).toEqual(rows[0].runs);
    expect(screenful(broken, offset, screen).first).toBe(starts.length - 1);
  });

  test('opened near its end is drawn whole', () => {
    expect(drawnFrom(55)).toBe(rows[0]);
  });
});

test.each([
  [null, 36, 'ACT.8.36'],
  ['ACT.8.36', 36, null],
  ['ACT.8.38', 35, 'ACT.8.35-ACT.8.38'],
  ['ACT.8.35-ACT.8.38', 38, 'ACT.8.35-ACT.8.36'],
  ['ACT.8.36-ACT.8.39', 36, 'ACT.8.38-ACT.8.39'],
])('with %s selected, a tap on verse %i gives %s', (selection, verse, next) => {
  const refs = [35, 36, 38, 39].map(number => `ACT.8.${number}`);
  expect(afterTap(selection, `ACT.8.${verse}`, refs)).toBe(next);
});

test('neighbouring highlights join only in one colour and translation', () => {
  const highlights = [
    ['web', 10, 'gold'],
    ['web', 9, 'gold'],
    ['kjv', 10, 'gold'],
    ['web', 11, 'blue'],
  ].map(([translation, verse, color]) => ({
    translation,
    ref: `JHN.1.${verse}`,
    color,
  }));
  expect(joinHighlights(highlights).map(({ ref }) => ref)).toEqual([
    'JHN.1.9-JHN.1.10',
    'JHN.1.10',
    'JHN.1.11',
  ]);
});

test("the footnote of a closing line goes with the chapter's last verse", () => {
  const blocks = [
    { kind: 'poetry', spans: [{ verse: 19, text: 'On my high places.' }] },
    {
      kind: 'title',
      spans: [{ text: 'For the director.' }, { text: '', note: 'Or leader' }],
    },
  ];
  expect(layOutChapter(blocks, String).verses[0].footnotes).toMatchObject([
    { letter: 'a', note: 'Or leader' },
  ]);
});

test('a quotation names the verses left out, and numbers that differ', () => {
  expect(
    omittedVerses('ACT.8.36-ACT.8.38', [
      { ref: 'ACT.8.36' },
      { ref: 'ACT.8.38' },
    ]),
  ).toEqual(['ACT.8.37']);
  expect(
    omittedVerses('ACT.19.40-ACT.19.41', [
      { ref: 'ACT.19.40', joins: ['ACT.19.41'] },
    ]),
  ).toEqual([]);
  expect(
    citePassage(
      'MAL.4.1',
      [{ ref: 'MAL.4.1', ownRef: 'MAL.3.19' }],
      () => 'Malachi',
    ),
  ).toBe('Malachi 4:1 (3:19)');
});
