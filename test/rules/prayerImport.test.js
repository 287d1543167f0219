import fs from 'node:fs';
import fc from 'fast-check';
import { inspectPrayers } from '../../dev/inspect/prayers.js';
import { Refusal } from '../../src/rules/Refusal.js';
import { guessKind } from '../../src/rules/prayerImport/destinations.js';
import { readPrayers } from '../../src/rules/prayerImport/readPrayers.js';

const readCase = name => fs.readFileSync(`test/cases/imports/${name}`);
const CASES = Object.entries(JSON.parse(readCase('expected.json'))).filter(
  ([, { kind }]) => kind === 'prayers',
);

// An item as "list/title=notes", with ~ in front of an archived one.
const read = text =>
  readPrayers(text).items.map(
    ({ list, title, notes, isArchived }) =>
      `${isArchived ? '~' : ''}${list ? `${list}/` : ''}${title}${notes && `=${notes}`}`,
  );

test.each(CASES)('%s gives its expected items', (name, { items }) => {
  expect(inspectPrayers(new Uint8Array(readCase(name)))).toEqual({ items });
});

test.each([
  ['Mum\nUSA\nMy exams', ['Mum', 'USA', 'My exams']],
  ['Family\nChurch\nWork', ['Family', 'Church', 'Work']],
  ['MUM\nDAD\nGRANDPA', ['MUM', 'DAD', 'GRANDPA']],
  ['Family\nMum\n\nChurch\nElders', ['Family/Mum', 'Church/Elders']],
  ['Prayer list\n\nFamily:\nMum', ['Family/Mum']],
  [
    '# Mine\n## Home\n- [ ] **Ida**: rest\n- [x] Bo',
    ['Home/Ida=rest', '~Home/Bo'],
  ],
  [
    'Abroad\n======\nIda—visa\n\n**Here**\nBo -- flu',
    ['Abroad/Ida=visa', 'Here/Bo=flu'],
  ],
  ['1) Ida\na. visa\nb. rent\n2) Bo\n- flu', ['Ida=visa\nrent', 'Bo=flu']],
  [
    'The sick\nIda\n\nThose who mourn\nBo',
    ['The sick/Ida', 'Those who mourn/Bo'],
  ],
  [' 9. Ida\n10. Bo', ['Ida', 'Bo']],
  ['Ida\n    visa\nBo\n    flu', ['Ida=visa', 'Bo=flu']],
  ['Home\n\t•\tIda\n\t•\tBo', ['Home/Ida', 'Home/Bo']],
  ['• Ida - a visa\nby spring', ['Ida=a visa\nby spring']],
  ['• Ida - a visa for\nthe spring', ['Ida=a visa for the spring']],
  [
    'Bo (heart - tests)\nIda (niece) - visa',
    ['Bo=heart - tests', 'Ida (niece)=visa'],
  ],
  [
    'Ida Berg, Bo Ek and Al Roe.\nRoe, Ann and Al\nAl Roe, Jr.',
    ['Ida Berg', 'Bo Ek', 'Al Roe', 'Roe, Ann and Al', 'Al Roe, Jr.'],
  ],
  [
    'Peace, joy and rest\nWisdom, soon',
    ['Peace, joy and rest', 'Wisdom, soon'],
  ],
  [
    'ENFERMOS\nJosé Núñez, Ana de la Cruz y Íñigo Paz',
    ['ENFERMOS/José Núñez', 'ENFERMOS/Ana de la Cruz', 'ENFERMOS/Íñigo Paz'],
  ],
  ['Ida - visa\nBo:', ['Ida=visa', 'Bo']],
  ['Ida - visa\nHOMEBOUND\nBo', ['Ida=visa', 'HOMEBOUND/Bo']],
  [
    '1/6 - Ida - visa\n1/6 - Bo\nJan 7: Al - flu',
    ['Ida=visa (1/6)', 'Bo=(1/6)', 'Al=flu (Jan 7)'],
  ],
  [
    '[1/7/27, 9:15:02 PM] Ida: my visa\n07/01/2027, 21:20 - Bo: flu',
    ['Ida=my visa (1/7/27, 9:15:02 PM)', 'Bo=flu (07/01/2027, 21:20)'],
  ],
  [
    'Ida Berg\nShe needs a visa.\n\nBo\nHe has the flu.',
    ['Ida Berg=She needs a visa.', 'Bo=He has the flu.'],
  ],
  ['1. The trip to\nMexico\n2. Bo', ['The trip to Mexico', 'Bo']],
  [
    'Name: Ida\nRequest: visa\nand rent\n\nName: Bo\nRequest: flu',
    ['Ida=visa\nand rent', 'Bo=flu'],
  ],
])('reads the typed list %j', (text, items) => {
  expect(read(text)).toEqual(items);
});

test.each([
  [
    'Our list;;\n\nNAME;Prayer Request;Group\nIda;visa, rent;Home',
    ['Home/Ida=visa, rent'],
  ],
  [
    'Timestamp,Your Name,Email Address,How can we pray for you?\n1/3/2027,Ida,ida@example.com,visa',
    ['Ida=visa'],
  ],
  ['sep=;\nNamn;Böneämne\nÅsa;hälsa', ['Åsa=hälsa']],
  ['Categoría\tNombre\tPetición\nCasa\tJosé\tsalud', ['Casa/José=salud']],
  [
    'Date,Request,Status\n1/2/27,Rain,Open\n2/2/27,A job,Answered',
    ['Rain', '~A job'],
  ],
  [
    'Name, Notes\nIda, "visa, rent"\nBo, flu, cough',
    ['Ida=visa, rent', 'Bo=flu\ncough'],
  ],
  ['Name,Notes\nIda,"she said, "\nBo,flu', ['Ida=she said,', 'Bo=flu']],
  ['| Who | Need |\n|---|---|\n| Ida | visa |', ['Ida=visa']],
  ['```csv\nName,Notes\nIda,visa\n```', ['Ida=visa']],
  ['Category,Notes\nHome,Rain', ['Home/Rain']],
  ['Name\nIda\nBo', ['Ida', 'Bo']],
  ['Ida,visa\nBo,"flu, cough"', ['Ida=visa', 'Bo=flu, cough']],
  ['Home,Ida,visa\nHome,Bo,', ['Home/Ida=visa', 'Home/Bo']],
  ['Title,Notes\n,Rain for the farms', ['Rain for the farms']],
  [
    '{"title":"Home","textContent":"Ida - visa\\nBo"}',
    ['Home/Ida=visa', 'Home/Bo'],
  ],
  ['[{"name":"Ida","description":"visa","archived":true}]', ['~Ida=visa']],
])('reads the table or export %j', (text, items) => {
  expect(read(text)).toEqual(items);
});

test('names the columns that it leaves out', () => {
  expect(
    readPrayers('Name,Phone,Notes,Fax\nIda,555,visa,').unusedColumns,
  ).toEqual(['Phone']);
});

test('what PrayerMate archived is kept apart from what is current', () => {
  const old = { text: 'old', archived: true };
  const subjects = [
    { name: 'Ida', cards: [old, { text: 'new' }] },
    { name: 'Bo', cards: [old] },
    { name: 'Al' },
  ];
  expect(
    read(JSON.stringify({ Categories: [{ name: 'Home', subjects }] })),
  ).toEqual(['Home/Ida=new', '~Home/Ida=old', '~Home/Bo=old', 'Home/Al']);
});

test('a paragraph gets a short title and loses no word', () => {
  const paragraph = 'Please pray for rain. '.repeat(20).trim();
  const [{ title, notes }] = readPrayers(paragraph).items;
  expect(title).toMatch(/^Please pray.{50,70}…$/);
  expect(notes).toBe(paragraph);
});

test.each([
  ['nothing', ' \n---\n'],
  ['nothing', 'Title,Notes\n'],
  ['notText', 'PK\x03\x04\0\0'],
  ['notText', '{\\rtf1 Mum}'],
  ['encoding', 'Zo\xeb - exams'],
  ['brokenExport', '{"Categories":[{"name":"Ho'],
  ['unknownExport', '{"Categories":7}'],
  ['brokenQuotes', 'Title,Notes\nIda,"visa\nBo,flu'],
  ['noHeader', 'a,b,c\nd,e,f'],
  ['tooMany', 'Ida\n'.repeat(5001)],
  ['longNotes', `Ida - ${'a'.repeat(100001)}`],
  ['fileTooLarge', 'a'.repeat(2 ** 21 + 1)],
])('refuses with %s', (cause, bytes) => {
  expect(() =>
    inspectPrayers(new Uint8Array(Buffer.from(bytes, 'latin1'))),
  ).toThrow(`errors.${cause}`);
});

test('any text gives titled items or a refusal', () => {
  const unit = fc.constantFrom(
    ...'\n\n\t ,;|"():-•#*[]{}1.',
    'Name',
    'Notes',
    'Ida',
    'HOME',
  );
  const isSound = text => {
    try {
      return readPrayers(text).items.every(({ title }) => title.trim());
    } catch (error) {
      return error instanceof Refusal;
    }
  };
  expect(
    fc.check(fc.property(fc.string({ unit, size: 'medium' }), isSound), {
      seed: 6,
      numRuns: 500,
    }).counterexample,
  ).toBeNull();
});

test('suggests a person for a name and a topic for the rest', () => {
  expect(
    ['Zoë & Mateo', 'my sister', 'Elders', 'Rain for the farms'].map(guessKind),
  ).toEqual(['person', 'person', 'topic', 'topic']);
});
