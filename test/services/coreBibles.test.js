import { startPhone } from '../../dev/standInPhone.js';

let library;
beforeAll(async () => {
  ({ library } = await startPhone());
});

test.each([
  ['kjv', 31102],
  ['web', 31098],
])('%s has %i verses and no markup', async (id, count) => {
  const verses = await library.readPassage(id, 'GEN.1-REV.22');
  expect(verses.length).toBe(count);
  expect(verses.filter(({ text }) => /[#<>\\]| {2}/.test(text))).toEqual([]);
});

test('a verse of poetry is joined from its lines', async () => {
  expect(await library.readPassage('web', 'PSA.23.1')).toMatchObject([
    { ref: 'PSA.23.1', text: 'Yahweh is my shepherd: I shall lack nothing.' },
  ]);
});

test('the King James marks its supplied words', async () => {
  const [title, first] = await library.readChapter('kjv', 'PSA.23');
  expect(title.kind).toBe('title');
  expect(first.spans.filter(span => span.supplied)).toMatchObject([
    { text: 'is' },
  ]);
});
