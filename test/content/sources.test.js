import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';
import { describeFailures } from '../../content/describeProgress.js';
import { stampRecipes } from '../../content/fingerprint.js';
import { checksumOf } from '../../content/sources/sourceList.js';
import { createSourceReader } from '../../content/sources/sourceReader.js';
import { setUpLocalServer } from '../support/localServer.js';

const WANTED = new Map([
  ['My Bible/GEN [1] & é.usfm', Buffer.from('first')],
  ['My Bible/REV.usfm', Buffer.from('last')],
  ['NOTICE', Buffer.from('free')],
]);
const LISTED = [
  'GEN [1] & é.usfm',
  'REV.usfm',
  'x-FRT.usfm',
  'scan.pdf',
  'old/GEN.usfm',
];
const source = {
  repo: 'someone/bibles',
  commit: 'abc',
  paths: ['My Bible/*.usfm', 'NOTICE'],
  exclude: ['*-FRT*'],
  checksum: checksumOf(WANTED),
};

let folder;
let served;
let requests;
let isSilent;

const upstream = setUpLocalServer((request, response) => {
  const address = decodeURIComponent(request.url);
  const file = served.get(address.replace('/someone/bibles/abc/', ''));
  requests.push(address);
  if (isSilent) {
    return;
  }
  if (address === '/repos/someone/bibles/git/trees/abc:My Bible?recursive=1') {
    response.end(
      JSON.stringify({
        tree: LISTED.map(name => ({ path: name, type: 'blob' })),
      }),
    );
  } else {
    response.writeHead(file ? 200 : 404).end(file);
  }
});

const createReader = ({ mirror, patienceMs = 20000 } = {}) =>
  createSourceReader({
    mirror,
    downloads: folder,
    sources: { one: source, two: source },
    upstream: { api: upstream.url, files: upstream.url, patienceMs },
  });

beforeEach(() => {
  folder = fs.mkdtempSync(path.join(os.tmpdir(), 'streamside-'));
  served = new Map(WANTED);
  requests = [];
  isSilent = false;
});
afterEach(() => fs.rmSync(folder, { recursive: true }));

test('only the wanted files are downloaded, once, and the copy serves as a mirror', async () => {
  expect(await createReader()('one')).toEqual(WANTED);
  expect(await createReader()('one')).toEqual(WANTED);
  expect(await createReader({ mirror: folder })('one')).toEqual(WANTED);
  expect(requests).toHaveLength(WANTED.size + 1);
});

test('a source that has changed upstream is refused and not kept', async () => {
  served.set('NOTICE', Buffer.from('paid'));
  await expect(createReader()('one')).rejects.toThrow(
    'does not match its checksum',
  );
  expect(fs.readdirSync(folder)).toEqual([]);
});

test('a file that is gone fails its own source only', async () => {
  const readSource = createReader();
  served.delete('NOTICE');
  await expect(readSource('one')).rejects.toThrow('answered 404');
  served = WANTED;
  expect(await readSource('two')).toEqual(WANTED);
});

test('a silent host is waited for once', async () => {
  isSilent = true;
  const readSource = createReader({ patienceMs: 50 });
  await expect(readSource('one')).rejects.toThrow('cannot be reached');
  isSilent = false;
  await expect(readSource('two')).rejects.toThrow('cannot be reached');
});

test('a mirror that lacks a source does not fall back to the network', async () => {
  await expect(createReader({ mirror: folder })('one')).rejects.toThrow(
    'not in the mirror',
  );
  expect(requests).toEqual([]);
});

test('an archive that was cut short is named', async () => {
  await createReader()('one');
  const archive = path.join(folder, 'one.tar.gz');
  fs.truncateSync(archive, 60);
  await expect(createReader()('one')).rejects.toThrow(
    `${archive} cannot be read`,
  );
});

test('one line says what is missing and how to get it', () => {
  const failed = ['bsb', 'wlc'].map(id => ({ id, reason: 'no answer' }));
  expect(describeFailures(failed)).toMatch(
    /^Not built: bsb, wlc \(no answer\).*CONTENT_MIRROR.*npm run packs.*$/,
  );
});

test('a pack goes stale when code behind it changes, and only then', () => {
  const write = (name, code) => fs.writeFileSync(path.join(folder, name), code);
  const stamp = sources =>
    stampRecipes(path.join(folder, 'recipe.js'), [{ sources }])[0].fingerprint;
  const imported = './reader.js';
  write('recipe.js', `import { read } from '${imported}';`);
  write(imported, 'first');
  const before = stamp();

  write('unrelated.js', 'anything');
  expect(stamp()).toBe(before);
  expect(stamp(['bible-bsb'])).not.toBe(before);
  write(imported, 'second');
  expect(stamp()).not.toBe(before);
});
