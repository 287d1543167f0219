import { spawnSync } from 'node:child_process';
import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';
import { openShelf } from '../../content/packShelf.js';
import { startPhone } from '../../dev/standInPhone.js';

const MALACHI = String.raw`\id MAL
\c 3
\p \v 1-2 Two verses as one. \v 19 The day comes.`;

const TIMINGS = {
  groups: [
    {
      documents: [{ docid: 'three.mp3' }],
      records: [{ references: [['00:01.0 --> 00:04.5'], ['MAL 3:1']] }],
    },
  ],
};

let home;
const write = (name, data) =>
  fs.writeFileSync(path.join(home, 'text', name), data);

const addBible = (...options) =>
  spawnSync(
    process.execPath,
    [
      'cli/streamside.js',
      'add-bible',
      path.join(home, 'text'),
      '--abbreviation=OWN',
      '--title=Our Own Bible',
      '--notice=© Our press',
      ...options,
    ],
    { encoding: 'utf8', env: { DATA_DIR: home } },
  );

beforeEach(() => {
  home = fs.mkdtempSync(path.join(os.tmpdir(), 'streamside-'));
  fs.mkdirSync(path.join(home, 'text'));
  write('39MAL.SFM', Buffer.from(`\ufeff${MALACHI}`, 'utf16le'));
});
afterEach(() => fs.rmSync(home, { recursive: true }));

test('one command adds a licensed text with its audio and timings', async () => {
  write('mal.timing.json', JSON.stringify(TIMINGS));
  write('three.mp3', 'sound');
  expect(
    addBible('--narrator=A reader', '--shifts=MAL.4.1-6=3.19-24'),
  ).toMatchObject({ status: 0, stderr: '' });

  const { library } = await startPhone({
    shelves: [openShelf(path.join(home, 'packs'))],
  });
  expect(await library.readPassage('own', 'MAL.3.2-MAL.4.1')).toEqual([
    { ref: 'MAL.3.2', ownRef: 'MAL.3.1', text: 'Two verses as one.' },
    { ref: 'MAL.4.1', ownRef: 'MAL.3.19', text: 'The day comes.' },
  ]);
  expect((await library.search('own', 'day')).count).toBe(1);
  expect(library.getState().installed).toMatchObject({
    own: { credits: [{ attribution: '© Our press' }] },
    'own-audio': { translation: 'own' },
  });
});

test('a text in another numbering is refused until it is mapped', () => {
  const { status, stderr } = addBible();
  expect(status).toBe(1);
  expect(stderr).toMatch(/no place for MAL\.3\.19.*--shifts/);
  expect(fs.existsSync(path.join(home, 'packs'))).toBe(false);
});

test('a text with an empty notice is refused', () => {
  const { status, stderr } = addBible('--notice= ');
  expect(status).toBe(1);
  expect(stderr).toMatch('cannot be empty');
});
