import { readUsfm } from '../../content/bible/readUsfm.js';
import { copyRedLetters } from '../../content/bible/redLetters.js';
import { versesOf } from '../../src/rules/bible/chapters.js';

const usfm = String.raw;
const chaptersOf = body => readUsfm([`\\id PSA\n\\c 3\n${body}`]).chapters;
const blocksOf = body => chaptersOf(body)[0][1];
const textsOf = body =>
  versesOf('PSA.3', blocksOf(body)).map(({ text }) => text);

test('headings, titles and poetry become blocks, and only verses carry a number', () => {
  expect(
    blocksOf(usfm`\s1 Morning \r (Mark 1:35) \b \d A song. \q1
      \v 1 I wake \q2 and I sing. \b \q1 \v 2 I rest. \qr Selah`),
  ).toEqual([
    { kind: 'heading', level: 1, spans: [{ text: 'Morning' }] },
    { kind: 'parallel', spans: [{ text: '(Mark 1:35)' }] },
    { kind: 'title', spans: [{ text: 'A song.' }] },
    { kind: 'poetry', level: 1, spans: [{ verse: 1, text: 'I wake' }] },
    { kind: 'poetry', level: 2, spans: [{ verse: 1, text: 'and I sing.' }] },
    { kind: 'break', spans: [] },
    { kind: 'poetry', level: 1, spans: [{ verse: 2, text: 'I rest.' }] },
    {
      kind: 'poetry',
      level: 1,
      align: 'end',
      spans: [{ verse: 2, text: 'Selah' }],
    },
  ]);
});

test('a footnote stays by its word and out of the verse', () => {
  expect(
    blocksOf(usfm`\p \v 1 I wake \f + \fr 3:1 \ft Or \fqa rise\f* early.`)[0]
      .spans,
  ).toEqual([
    { verse: 1, text: 'I wake' },
    { verse: 1, text: '', note: 'Or rise' },
    { verse: 1, text: ' early.' },
  ]);
});

test.each([
  [
    'word tags',
    usfm`\p \v 1 \w The|strong="H1"\w* \nd \+w Lord\+w*\nd* is near.`,
  ],
  ['a star as a caller', usfm`\p \v 1 The LORD\f * \ft A name\f* is near.`],
  [
    'crossed markers',
    usfm`\p \v 1 The \f ° \fr 3.1 \+w \ft A name\+w*\f*LORD is near.`,
  ],
  [
    'a cross-reference',
    usfm`\p \v 1 \x - \xo 3:1 \xt Ps 4:1\x*The LORD is near.`,
  ],
  [
    'milestones',
    usfm`\p \v 1 \zaln-s |x-strong="H1"\*The\zaln-e\* LORD is near.\ts\*`,
  ],
  [
    'a study sidebar',
    usfm`\p \v 1 The LORD \esb \cat Ideas\cat* \ms Nearness \p An essay. \esbe \m is near.`,
  ],
  ['a space before a stop', usfm`\p \v 1 The LORD is \add near\add* .`],
  ['an empty title', usfm`\d \v 1 The LORD is near.`],
  ['a closing book title', usfm`\p \v 1 The LORD is near. \mte9 The end`],
  ['Windows line ends', '\\q1\r\n\\v 1 The LORD\r\n\\q2 is near.\r\n'],
])('a verse is clean despite %s', (_, body) => {
  expect(textsOf(body)).toEqual(['The LORD is near.']);
});

test('books come in the Bible’s order, without front matter or the Apocrypha', () => {
  const book = id => `\\id ${id}\n\\mt1 Title\n\\c 1\n\\p\n\\v 1 Words.`;
  const { chapters } = readUsfm(['MAT', 'FRT', 'TOB', 'gen'].map(book));
  expect(chapters.map(([ref]) => ref)).toEqual(['GEN.1', 'MAT.1']);
  expect(() => readUsfm(['MAT', 'MAT'].map(book))).toThrow('MAT.1 twice');
});

test('red letters carry over from an edition with other spacing', () => {
  const [[, [{ spans }]]] = copyRedLetters(
    chaptersOf(usfm`\p \v 1 He said, “Come—now!” So they came.`),
    chaptersOf(usfm`\p \v 1 He said, \wj “Come — now!”\wj* So they came.`),
  );
  expect(spans.filter(({ red }) => red)).toMatchObject([
    { text: '“Come—now!” ' },
  ]);
});
