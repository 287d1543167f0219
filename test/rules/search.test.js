import { encodePack, openPack } from '../../src/rules/packs/packFormat.js';
import { buildIndex } from '../../src/rules/search/buildIndex.js';
import { markMatches, parseQuery } from '../../src/rules/search/query.js';
import { openIndex } from '../../src/rules/search/searchIndex.js';
import { expectSameAsScan } from '../support/plainScan.js';

const TEXTS = {
  en: [
    'The LORD’s field lies by the well.',
    'Well, the field is well-kept;',
    'kept by 144,000 shepherds',
  ],
  es: ['El corazón del Señor', '¿Él cantó? Canto yo.'],
  sv: ['Min far har ett får.', 'Får jag höra Ésaias?', 'Här är en ö'],
  grc: ['ὁ ⸀λόγος ἦν', 'δι’ ΛΟΓΟΥ', 'ἀλλʼ ἐν ᾠδῇ'],
  hbo: ['בְּרֵאשִׁ֖ית מֶ֣לֶךְ', 'כָּל־מְלָכִ֑ים׃'],
};

const documentsOf = texts =>
  texts.map((text, at) => ({
    key: `line.${at + 1}`,
    text,
    group: at < 2 ? 'early' : 'late',
  }));

const indexOf = async (documents, language) => {
  const file = encodePack({}, buildIndex(documents, language));
  return openIndex(
    await openPack(async (start, length) =>
      file.subarray(start, start + length),
    ),
  );
};

const search = async (language, ...query) =>
  (await indexOf(documentsOf(TEXTS[language]), language)).search(...query);

test.each([
  ['en', 'WELL field', [1, 2]],
  ['en', '"the field"', [2]],
  ['en', '“the fie*', [2]],
  ['en', '"kept kept"', []],
  ['en', "lord's", [1]],
  ['en', '144000', [3]],
  ['en', 'shep', []],
  ['en', 'shep*', [3]],
  ['en', '* "" ?', []],
  ['en', 'constructor', []],
  ['es', 'corazon', [1]],
  ['sv', 'far', [1]],
  ['sv', 'fa\u030ar', [1, 2]],
  ['sv', 'hora', []],
  ['sv', 'esaias', [2]],
  ['grc', 'λογος', [1]],
  ['grc', 'λογ*', [1, 2]],
  ['hbo', 'בראשית', [1]],
  ['hbo', 'מלך*', [1, 2]],
])('in %s, %s finds lines %j', async (language, query, lines) => {
  expect((await search(language, query)).keys()).toEqual(
    lines.map(line => `line.${line}`),
  );
});

test.each(Object.keys(TEXTS))(
  'the index agrees with a scan in %s',
  async language => {
    const documents = documentsOf(TEXTS[language]);
    await expectSameAsScan(
      documents,
      language,
      (await indexOf(documents, language)).search,
      40,
    );
  },
);

test('an unfinished word is a prefix only while typing, and only if it finds nothing', async () => {
  const count = async text =>
    (await search('en', text, { isTyping: true })).count;
  expect([await count('shep'), await count('shep '), await count('s')]).toEqual(
    [1, 0, 1],
  );
});

test('results are counted by group, and can be limited to some', async () => {
  const found = await search('en', 'kept', { within: ['late'] });
  expect(found.groups).toMatchObject([
    { group: 'early', count: 1 },
    { group: 'late', count: 1 },
  ]);
  expect([found.count, found.keys()]).toEqual([1, ['line.3']]);
});

test('a word that only another group has is not taken as a prefix', async () => {
  const index = await indexOf(documentsOf(['Dan', 'sang', 'danced']), 'en');
  const find = async text =>
    (await index.search(text, { isTyping: true, within: ['late'] })).keys();
  expect(await find('dan')).toEqual([]);
  expect(await find('danc')).toEqual(['line.3']);
});

test('keys of any shape come back as they went in', async () => {
  const keys = ['01-09/morning', 'Aaron', 'q9', 'q10', 'q12', 'q013', '7', '8'];
  const index = await indexOf(
    keys.map(key => ({ key, text: 'amen' })),
    'en',
  );
  expect((await index.search('amen')).keys()).toEqual(keys);
});

test('a query past the limit is refused', () =>
  expect(search('en', 'a '.repeat(101))).rejects.toThrow(
    'errors.titleTooLong',
  ));

test('a phrase is marked only where it is whole', () => {
  const pieces = markMatches(
    'The end of the field.',
    parseQuery('"the fie*" end', 'en'),
    'en',
  );
  expect(
    pieces.map(({ text, isMatch }) => (isMatch ? `[${text}]` : text)).join(''),
  ).toBe('The [end] of [the field].');
});

test('a name is found with or without the hyphen that the text gives it', async () => {
  const texts = [
    'thou, Beth-lehem Ephratah',
    'born in Bethlehem',
    'at Beth-el',
  ];
  const index = await indexOf(documentsOf(texts), 'en');
  const found = await index.search('bethlehem');
  expect(found.keys()).toEqual(['line.1', 'line.2']);
  expect(markMatches(texts[0], found.clauses, 'en')[1]).toEqual({
    text: 'Beth-lehem',
    isMatch: true,
  });
  expect((await index.search('"at bethel"')).keys()).toEqual(['line.3']);
});

test('a phrase is found on either side of a very common word', async () => {
  const texts = ['amen first', 'so amen '.repeat(11000), 'last amen so last'];
  const index = await indexOf(documentsOf(texts), 'en');
  const find = async phrase => (await index.search(`"${phrase}"`)).keys();
  expect(await find('amen first')).toEqual(['line.1']);
  expect(await find('amen so')).toEqual(['line.2', 'line.3']);
  expect(await find('last amen')).toEqual(['line.3']);
  expect(await find('so amen so amen first')).toEqual([]);
  expect(await find('so last amen')).toEqual([]);
});
