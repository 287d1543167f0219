import fs from 'node:fs';
import path from 'node:path';
import { startPhone } from '../../dev/standInPhone.js';
import { pickTranslation } from '../../src/rules/bible/translations.js';
import { mergeCatalog } from '../../src/rules/packs/catalog.js';
import { setUpLocalServer } from '../support/localServer.js';
import { setUpShelf } from '../support/tempShelf.js';

const offered = setUpShelf();
const bundled = setUpShelf();
const edition = words => `\\id JUD \\c 1 \\p \\v 1 ${words}`;

let send;
const server = setUpLocalServer(({ url }, response) => {
  const { folder, list } = offered.shelf;
  if (url === '/packs') {
    response.end(JSON.stringify({ packs: list(), building: [], missing: [] }));
  } else {
    const bytes = fs.readFileSync(path.join(folder, path.basename(url)));
    send(response.writeHead(200, { 'content-length': bytes.length }), bytes);
  }
});

let phone;
const start = async options => {
  phone = await startPhone({
    serverUrl: server.url,
    shelves: [bundled.shelf],
    ...options,
  });
};
const readText = async () =>
  (await phone.library.readPassage('own', 'JUD.1.1'))[0].text;
const readStatus = async () =>
  mergeCatalog(
    phone.library.getState().installed,
    await phone.library.readCatalog(),
  ).own.status;
const countFiles = () => phone.device.packFiles.downloaded.size;

beforeEach(async () => {
  send = (response, bytes) => response.end(bytes);
  await offered.addBible('own', edition('First.'));
  await start();
});

test('a pack is downloaded, kept, updated and removed', async () => {
  expect(await readStatus()).toBe('available');
  await phone.library.download('own');
  await start({ device: phone.device });
  expect(await readText()).toBe('First.');

  await offered.addBible('own', edition('Second.'));
  expect(await readStatus()).toBe('outdated');
  await phone.library.download('own');
  expect([await readText(), countFiles()]).toEqual(['Second.', 1]);

  await phone.library.remove('own');
  await expect(readText()).rejects.toThrow('errors.packMissing');
  expect(countFiles()).toBe(0);
});

test.each([
  [
    'damaged',
    'library.damaged',
    (response, bytes) => response.end(bytes.reverse()),
  ],
  [
    'cut off',
    'library.interrupted',
    (response, bytes) =>
      response.write(bytes.subarray(9), () => response.destroy()),
  ],
  [
    'cancelled',
    undefined,
    (response, bytes) =>
      response.write(bytes.subarray(9), () => phone.library.cancel('own')),
  ],
])(
  'an update that is %s leaves the old pack whole',
  async (_, key, misbehave) => {
    await phone.library.download('own');
    await offered.addBible('own', edition('Second.'));
    const behave = send;
    send = misbehave;

    expect(await phone.library.download('own').catch(error => error.key)).toBe(
      key,
    );
    expect(phone.library.getState().transfers.own?.error.key).toBe(key);
    expect([await readText(), countFiles()]).toEqual(['First.', 1]);

    send = behave;
    await phone.library.download('own');
    expect(await readText()).toBe('Second.');
  },
);

test('downloads at the same time are all kept', async () => {
  await offered.addBible('other', edition('Other.'));
  await Promise.all(['own', 'other', 'own'].map(phone.library.download));
  await start({ device: phone.device });
  expect(Object.keys(phone.library.getState().installed).sort()).toEqual([
    'other',
    'own',
  ]);
});

test('a restart does not put a bundled pack back over its update', async () => {
  await bundled.addBible('own', edition('Bundled.'));
  await start();
  await phone.library.download('own');
  await start({ device: phone.device });
  expect([await readText(), await readStatus()]).toEqual(['First.', 'bundled']);
});

test('a pack that the server lacks is refused', async () => {
  await expect(phone.library.download('lost')).rejects.toThrow(
    'library.notOffered',
  );
});

test.each([
  [undefined, 'sv', 'swe1917'],
  [undefined, 'es', 'bsb'],
  ['web', 'sv', 'web'],
  ['removed', 'en', 'bsb'],
])('with the choice %s in %s, the Reader opens %s', (chosen, language, id) => {
  expect(
    pickTranslation({ web: {}, bsb: {}, swe1917: {} }, chosen, language),
  ).toBe(id);
});
