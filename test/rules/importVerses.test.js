import fs from 'node:fs';
import { readVerseList } from '../../src/rules/memory/importVerses.js';

const readCase = file => fs.readFileSync(`test/cases/imports/${file}`, 'utf8');
const named = (text, language = 'en') =>
  readVerseList(text, language).items.map(
    ({ ref, source = '-' }) => `${ref} ${source}`,
  );

// prettier-ignore
test.each([
  ['remember-me.csv', ['PSA.24.1 KJV', 'EPH.2.8-EPH.2.9 BSB', '1TH.5.17 BSB', 'JUD.1.24 KJV']],
  ['remember-me-es.csv', ['JHN.3.30 RV1909', '1JN.4.19 RV1909', 'GAL.5.22-GAL.5.23 RV1909']],
  ['anki-notes.txt', ['ROM.3.23 BSB', 'PSA.121.1-PSA.121.2 KJV', 'JHN.11.35 -']],
])('%s gives its references and translations', (file, expected) => {
  expect(named(readCase(file))).toEqual(expected);
});

test('an export keeps its wording, labels and level', () => {
  expect(
    readVerseList(readCase('remember-me.csv'), 'en').items[1],
  ).toMatchObject({
    text: expect.stringContaining('gift of God, not by works'),
    collections: ['Grace'],
    interval: 8,
  });
});

test.each([
  'My verses\r\n\r\nPASSAGE;reference\r\nPray, always.;1 Thess 5:17\r\n;\r\n',
  'By reference, with the passage\nReference\tPassage\n1 Thess 5:17\tPray, always.',
  'Reference, Passage\n1 Thess 5:17, "Pray, always."',
  '| Reference | Passage |\n|---|:--|\n| 1 Thess 5:17 | Pray, always. |',
])('the export %j reads as a clean one does', text => {
  expect(readVerseList(text, 'en')).toMatchObject({
    items: [{ ref: '1TH.5.17', text: 'Pray, always.' }],
    unread: [],
  });
});

test('a verse that an unquoted comma cuts short is listed, not kept', () => {
  expect(
    readVerseList('Reference,Passage\n1 Thess 5:17,Pray, always.', 'en'),
  ).toEqual({ items: [], unread: ['1 Thess 5:17, Pray, always.'] });
});

test.each([
  'John 3:16,KJV',
  'John 3:16;KJV',
  'John 3:16\tKJV',
  '"John 3:16","KJV"',
  'John 3:16 – KJV',
  'Reference,Translation\nJohn 3:16,KJV',
  'Translation,Reference\nKJV,John 3:16',
  'Reference,Tag,Version\nJohn 3:16,love,KJV',
  'Reference,Translation\nJohn 3:16,ＫＪＶ',
  'KJV;John 3:16',
  'John 3:16（ＫＪＶ）',
])('%j names its translation', text => {
  expect(named(text)).toEqual(['JHN.3.16 KJV']);
});

test('a translation may go by its year, as in a verse shared from the app', () => {
  expect(named('Johannes 3:16 (1917)', 'sv')).toEqual(['JHN.3.16 1917']);
  expect(named('Referens;Översättning\nJohannes 3:16;1917', 'sv')).toEqual([
    'JHN.3.16 1917',
  ]);
});

test('a pasted list may have numbers, several to a line and the words after them', () => {
  expect(
    named(
      '1. john 3:16 (kjv)\n2. Ps 23; Rom 8:28\nActs 1:5 John baptized with water',
    ),
  ).toEqual(['JHN.3.16 kjv', 'PSA.23 -', 'ROM.8.28 -', 'ACT.1.5 -']);
});

test.each([
  ['The Lord is my shepherd - Psalm 23:1', 'PSA.23.1'],
  ['I press toward the mark, Phil 3:14', 'PHP.3.14'],
  ['Week 2 John 1:1\nJan 1 John 1:9', 'JHN.1.1 JHN.1.9'],
  ['1. John 3:16\nFor God so loved\n2. John 1:12', 'JHN.3.16 JHN.1.12'],
  [
    '1 John 3:16\n2 Rom 8:1\n3 John 1:12\n4 1 John 1:9',
    'JHN.3.16 ROM.8.1 JHN.1.12 1JN.1.9',
  ],
  ['1 John 1:9\n2 John 6\n3 John 4', '1JN.1.9 2JN.1.6 3JN.1.4'],
  ['Book,Chapter,Verse\r\nJohn,3,16\r\n', 'JHN.3.16'],
  ['Verse,Times reviewed\r\nJohn 3:16,5\r\n', 'JHN.3.16'],
  ['Mar 3\tJohn 3:16\nMar 4\tMar 1:15', 'JHN.3.16 MRK.1.15'],
  ['Mar 3\nMar 4; John 3:16', 'MRK.3 MRK.4 JHN.3.16'],
  ['John 3:16,13 Jan 2027', 'JHN.3.16'],
  ['Week 1\tJohn 3:16\tRom 8:28', 'JHN.3.16 ROM.8.28'],
  ['John 11:35\tJesus wept. See also Luke 19:41', 'JHN.11.35'],
])('%j is not read as another passage', (text, refs) => {
  expect(
    readVerseList(text, 'en')
      .items.map(({ ref }) => ref)
      .join(' '),
  ).toBe(refs);
});

test.each(['John 3:16; Mark 23:1', 'John 3:16\tMark 23:1'])(
  '%j is read only in part, and is listed too',
  line => {
    expect(readVerseList(line, 'en')).toMatchObject({
      items: [{ ref: 'JHN.3.16' }],
      unread: [line],
    });
  },
);

test('lines that cannot be read are listed', () => {
  expect(
    readVerseList('Job interview\n\nMark 23:1\nJude 24', 'en').unread,
  ).toEqual(['Job interview', 'Mark 23:1']);
});

test.each([
  ['John 3:16\n'.repeat(5001), 'memory.errors.tooMany'],
  ['a'.repeat(3 * 1024 * 1024), 'errors.fileTooLarge'],
  ['Reference,Passage\nJohn 1:1,"In\nJohn 1:2,He', 'errors.brokenQuotes'],
])('refusal %#', (text, key) => {
  expect(() => readVerseList(text, 'en')).toThrow(key);
});
