import fs from 'node:fs';
import fc from 'fast-check';
import { refExists } from '../../src/rules/bible/references.js';
import { decodeImport } from '../../src/rules/decodeImport.js';
import { joinCellLines } from '../../src/rules/plans/import/flattenTable.js';
import {
  importPlan,
  importPlanInAnyLanguage,
} from '../../src/rules/plans/import/importPlan.js';

const FOLDER = 'test/cases/plans';
// The expected values are model-labelled.
const CASES = Object.entries(
  JSON.parse(fs.readFileSync(`${FOLDER}/expected.json`, 'utf8')),
).map(([file, expected]) => ({
  ...expected,
  file,
  text: decodeImport(new Uint8Array(fs.readFileSync(`${FOLDER}/${file}`))),
}));

const brief = ({ days }) => days.map(refs => refs.join(' ')).join(' | ');

describe.each(CASES)('$file', ({ text, language, days, unmatched }) => {
  test('gives its days and lists its unmatched lines', () => {
    expect(importPlan(text, language)).toEqual({
      days,
      unmatched: expect.arrayContaining(unmatched),
    });
  });

  test('gives the same days however it is typed or saved', () => {
    for (const variant of [
      text.toUpperCase(),
      text.toLowerCase(),
      text.normalize('NFD'),
      text.replace(/\r?\n/g, '\r'),
      text.replace(/\r?\n/g, '  \n\n'),
      `Our readings for 2027\n\n${text}`,
    ]) {
      expect(importPlan(variant, language).days).toEqual(days);
    }
  });

  test('is read without being told its language', () => {
    expect(importPlanInAnyLanguage(text, 'en').days).toEqual(days);
  });
});

test.each([
  ['1 John 1\n2 John 2\n3 John 3\n4 John 4', 'JHN.1 | JHN.2 | JHN.3 | JHN.4'],
  ['1 John 1\n1 John 2\n2 John\nJude', '1JN.1 | 1JN.2 | 2JN.1 | JUD.1'],
  ['1-John 1\n2-John 2\n3-John 3\n4-John 4', 'JHN.1 | JHN.2 | JHN.3 | JHN.4'],
  ['1-John 1\n1-John 2\nJude', '1JN.1 | 1JN.2 | JUD.1'],
  ['Day 1-John 2\nDay 2: 1-John 2', 'JHN.2 | 1JN.2'],
  ['Jan 1-John 1\nJan 2-John 2', 'JHN.1 | JHN.2'],
  ['Matt 28\nMar 1\nMar 2\nLuke 1', 'MAT.28 | MRK.1 | MRK.2 | LUK.1'],
  ['Day 1: Mar 1\nDay 2: Mar 2', 'MRK.1 | MRK.2'],
  ['Mar 1\nGen 1\nPs 1\nMar 2\nGen 2', 'GEN.1 PSA.1 | GEN.2'],
  ['Mar 1: Gen 1; Mar 5\nMar 2: Mar 6', 'GEN.1 MRK.5 | MRK.6'],
  [
    '3-Mar-27,Gen 1\n"March 4, 2027",Gen 2\n5.3.2027 Gen 3',
    'GEN.1 | GEN.2 | GEN.3',
  ],
  ['Gen 1,2027-01-05\nGen 2,1/6', 'GEN.1 | GEN.2'],
  ['Gen 1,13 Mar 2027\nGen 2;14-Jan\nJude,15 Jan', 'GEN.1 | GEN.2 | JUD.1'],
  ['Day 1: Gen 1, 13 Mar 2', 'GEN.1 GEN.13 MRK.2'],
  ['Day, Reading, Notes\n1, "Gen 1, 2", Compare Job 3', 'GEN.1 GEN.2'],
  ['Reading,Day,Minutes\nGen 1,1,5\nGen 2,2,6', 'GEN.1 | GEN.2'],
  ['Day,Book,Chapter\n1,John,1-3\n2,1 John,4', 'JHN.1-JHN.3 | 1JN.4'],
  ['1,John,1-3\n2,John,4', 'JHN.1-JHN.3 | JHN.4'],
  ['Day,From,To\n1,Gen 1,Gen 3', 'GEN.1-GEN.3'],
  ['Book,Chapter,Start verse,End verse\nJohn,3,1,21', 'JHN.3.1-JHN.3.21'],
  ['Day One\nAM Ps 1 PM Ps 2\nGen 1', 'PSA.1 PSA.2 GEN.1'],
  ['Day,Reading\n1,"Gen 1\nPs 1"\n2,Gen 2', 'GEN.1 PSA.1 | GEN.2'],
  ['Book;From;To\nGenesis;1;3', 'GEN.1-GEN.3'],
  ['Day,Psalms,Proverbs\n1,1-5,1', 'PSA.1-PSA.5 PRO.1'],
  ['Week,Mon,Tue\n1,Gen 1,Gen 2\n2,Gen 3,Rest', 'GEN.1 | GEN.2 | GEN.3'],
  ['Day,Reading,Leader\n1,Ruth 1,Mark', 'RUT.1'],
  ['| Day | Reading |\n|---|---|\n| 1 | John 1 |', 'JHN.1'],
  ['Day 1 Gen 1  Day 3 Gen 3\nDay 2 Gen 2', 'GEN.1 | GEN.2 | GEN.3'],
  ['Day 1: Gen 1\nPs 1\nDay 2: Gen 2\nPs 2', 'GEN.1 PSA.1 | GEN.2 PSA.2'],
  ['Day 1 - Genesis 1 - Matthew 1', 'GEN.1 MAT.1'],
  [
    'Day 1: 1-3 John\nDay 2: 1 & 2 Peter',
    '1JN.1-1JN.5 2JN.1 3JN.1 | 1PE.1-1PE.5 2PE.1-2PE.3',
  ],
  ['Creation: Genesis chapters 1 to 2', 'GEN.1-GEN.2'],
  ['Book,Chapters\nGenesis,3-Jan\nGenesis,04-jul', 'GEN.1-GEN.3 | GEN.4-GEN.7'],
  ['Passage,Chapters,Verses\nGen 1,1,31\nGen 2-3,2,49', 'GEN.1 | GEN.2-GEN.3'],
  ['Passage,Verses\nJohn 3,1-21', 'JHN.3.1-JHN.3.21'],
  [
    'Book,Start chapter,Start verse,End chapter,End verse\nGenesis,1,1,2,25',
    'GEN.1.1-GEN.2.25',
  ],
  [
    'Subject,Start Date,Start Time,End Date,All Day Event\nGen 1,1/1/2027,6:00 AM,1/1/2027,TRUE',
    'GEN.1',
  ],
  [
    'Day 1: Genesis 1-3\nDay 2: 4-7\nDay 3: 8',
    'GEN.1-GEN.3 | GEN.4-GEN.7 | GEN.8',
  ],
  ['Ruth\n1-2\n3-4\nJonah\n1-2', 'RUT.1-RUT.2 | RUT.3-RUT.4 | JON.1-JON.2'],
  ['Matthew\nDay 1: Chapters 5-7\nDay 2: Ch. 10', 'MAT.5-MAT.7 | MAT.10'],
  ['Jan 1\tGen 1\tMatt 1\nJan 2\t2\t2', 'GEN.1 MAT.1 | GEN.2 MAT.2'],
  [
    '1\nGen 1\n2\nGen 2\nTue 3\nGen 3\n4-5\nGen 4',
    'GEN.1 | GEN.2 | GEN.3 | GEN.4',
  ],
  ['F John 1\nSa John 2\nSu John 3', 'JHN.1 | JHN.2 | JHN.3'],
  ['First Epistle of John 1\nThe Gospel according to John 2', '1JN.1 | JHN.2'],
  [
    'End verse,Verse,Chapter,End chapter,Book\n２５,1,1.0,2.0,Genesis',
    'GEN.1.1-GEN.2.25',
  ],
])('%j is read whole', (text, days) => {
  const plan = importPlan(text, 'en');
  expect([brief(plan), plan.unmatched]).toEqual([days, []]);
});

test.each([
  [
    'es',
    'Lun 4 Gn 1\nMar 5 Gn 2\nMié 6 Mc 3\nJue 7 Jue 4',
    'GEN.1 | GEN.2 | MRK.3 | JDG.4',
  ],
  [
    'es',
    '2da. de Reyes 5\n1era Corintios 13\n1er Samuel 3',
    '2KI.5 | 1CO.13 | 1SA.3',
  ],
  ['sv', 'Johannes evangelium 2', 'JHN.2'],
])('in %s, %j is read whole', (language, text, days) => {
  const plan = importPlan(text, language);
  expect([brief(plan), plan.unmatched]).toEqual([days, []]);
});

test.each([
  ['Day 2: 4-7', ''],
  ['Mark 23:1-12', ''],
  ['Kings 3', ''],
  ['Jo 2', ''],
  ['Day 4: 4 John 2', ''],
  ['Gen 5-3', ''],
  ['John 3:0', ''],
  ['Call John 5 times', ''],
  ['James and John leave', ''],
  ['Day 1: Gen 1; Hezekiah 4', 'GEN.1'],
  ['Day 1: Gen 50, 51', 'GEN.50'],
  ['Day 1: Gen 1 3', 'GEN.1'],
  ['Day 1: Gen 1; Obadaiha', 'GEN.1'],
])('%j is listed, and nothing in it is guessed', (line, days) => {
  const plan = importPlan(line, 'en');
  expect([brief(plan), plan.unmatched]).toEqual([days, [line]]);
});

test('a book as a title and junk under a heading are listed', () => {
  expect(importPlan('Romans\nDay 1\nRom 1\nfoo\nPs 1', 'en')).toEqual({
    days: [['ROM.1', 'PSA.1']],
    unmatched: ['Romans', 'foo'],
  });
});

test('a title with a comma is not the header of a table', () => {
  expect(importPlan('Reading plan, 2027\nGen 1, 2', 'en')).toEqual({
    days: [['GEN.1', 'GEN.2']],
    unmatched: ['Reading plan, 2027'],
  });
});

test('a file that has lost its accents is refused, not read in part', () => {
  const bytes = new Uint8Array(Buffer.from('Génesis 1\nJuan 1', 'latin1'));
  expect(() => decodeImport(bytes)).toThrow('errors.encoding');
});

test('input past the limits is refused', () => {
  expect(() => importPlan('Gen 1\n'.repeat(5001), 'en')).toThrow('tooLong');
  const crowded = `${'Gen 1;'.repeat(100)}\n`.repeat(251);
  expect(() => importPlan(crowded, 'en')).toThrow('tooLong');
  expect(() => importPlan('x'.repeat(2 ** 21 + 1), 'en')).toThrow('TooLarge');
});

test('no text crashes the importer or yields a passage that does not exist', () => {
  const pieces = CASES.flatMap(({ text }) => text.split(/\b/));
  const texts = fc
    .array(
      fc.oneof(
        { weight: 12, arbitrary: fc.constantFrom(...pieces) },
        { weight: 2, arbitrary: fc.constantFrom(...'"\n\t|,;:-.') },
        { weight: 1, arbitrary: fc.string({ unit: 'binary', maxLength: 4 }) },
      ),
      { maxLength: 80, size: 'max' },
    )
    .map(parts => parts.join(''));

  fc.assert(
    fc.property(texts, fc.constantFrom('en', 'es', 'sv'), (text, language) => {
      const { days, unmatched } = importPlan(text, language);
      expect(days.every(refs => refs.length && refs.every(refExists))).toBe(
        true,
      );
      expect(unmatched.every(line => joinCellLines(text).includes(line))).toBe(
        true,
      );
    }),
    { seed: 7, numRuns: 300 },
  );
});
