import fs from 'node:fs';
import path from 'node:path';
import Fastify from 'fastify';
import { addNarration } from '../../cli/narration.js';
import { readTimings } from '../../content/narration/readTimings.js';
import { TEST_LOGIN } from '../../dev/testLogin.js';
import { startThrowAwayServer } from '../../dev/throwAwayServer.js';
import { timingFile } from '../../dev/toneNarration.js';

let server;
let phone;
let host;
let hostUrl;
let from;
const asked = [];
const troubles = new Map();

beforeAll(async () => {
  server = await startThrowAwayServer();
  phone = await server.addAccount(TEST_LOGIN);
  host = Fastify();
  host.get('/:name', (request, reply) => {
    const { name } = request.params;
    asked.push(name);
    (
      troubles.get(name) ??
      (() => reply.type('audio/mpeg').send(`sound of ${name}`))
    )(reply);
  });
  hostUrl = await host.listen({ host: '127.0.0.1', port: 0 });
  from = fs.mkdtempSync(path.join(server.folder, 'licensed-'));
  fs.writeFileSync(
    path.join(from, 'all.timing.json'),
    timingFile(
      ['PSA.1', 'PSA.2', 'PSA.3', 'JUD.1'],
      chapter => `${hostUrl}/${chapter}.mp3`,
    ),
  );
});
afterAll(() => Promise.all([host.close(), server.discard()]));

const add = options =>
  addNarration(
    { DATA_DIR: server.folder },
    { from, translation: 'KJV', narrator: 'Test tone', ...options },
  );

const narrationFor = async ({ account }) =>
  (await account.backend.call('get', '/narration')).narrations[0];
const offered = async () => Object.keys((await narrationFor(phone)).files);

test('a run that fails part-way serves only whole files, and the next fetches only the rest', async () => {
  troubles.set('PSA.2.mp3', reply => {
    reply.hijack();
    reply.raw.writeHead(200, { 'content-length': 1000 });
    reply.raw.write('half', () => reply.raw.destroy());
  });
  troubles.set('PSA.3.mp3', reply =>
    reply.type('text/html').send('Sign in to the Wi-Fi'),
  );
  await expect(add({ books: ['psa'] })).rejects.toThrow(
    /PSA.3: the answer is not audio[^]*1 of 3 chapters/,
  );
  expect(await offered()).toEqual(['PSA.1.mp3']);

  troubles.clear();
  asked.length = 0;
  expect(await add()).toMatch('4 of 4 chapters');
  expect(asked.sort()).toEqual(['JUD.1.mp3', 'PSA.2.mp3', 'PSA.3.mp3']);
  expect(await offered()).toHaveLength(4);
});

test('a recording answers ranges; nothing else is served', async () => {
  await add();
  const { pass } = await narrationFor(phone);
  const get = (address, headers) =>
    fetch(`${server.url}/narration/${address}?pass=${pass}`, { headers });
  const part = await get('kjv-audio/PSA.1.mp3', { range: 'bytes=0-4' });
  expect([part.status, await part.text()]).toEqual([206, 'sound']);
  expect((await get('kjv-audio/PSA.9.mp3')).status).toBe(404);
  expect((await get('kjv-audio/PSA.1.mp3.draft')).status).toBe(400);
  expect((await get('..%2Fpacks/PSA.1.mp3')).status).toBe(400);
});

test('licensed packs and recordings are only for those with an account', async () => {
  const login = { ...TEST_LOGIN, email: 'member@example.org' };
  const member = await server.addAccount(login, null, { shelves: [] });
  await add();
  await member.library.download('kjv-audio');
  const { file } = member.library.getState().installed['kjv-audio'];
  const { pass } = await narrationFor(member);
  const statusesWith = query =>
    Promise.all(
      [`/packs/${file}`, '/narration/kjv-audio/PSA.1.mp3'].map(
        async address => (await fetch(server.url + address + query)).status,
      ),
    );

  for (const list of ['/packs', '/narration']) {
    expect(await (await fetch(server.url + list)).text()).not.toMatch(
      'kjv-audio',
    );
  }
  expect(await statusesWith('')).toEqual([403, 403]);
  expect(await statusesWith(`?pass=${member.account.user.id}_0`)).toEqual([
    403, 403,
  ]);
  expect(await statusesWith(`?pass=${pass}`)).toEqual([200, 200]);
  const { narration } = member.account;
  await narration.refresh();
  expect(
    (await fetch(narration.sourceOf('kjv-audio', 'PSA.1.mp3').uri)).ok,
  ).toBe(true);
  await member.session.deleteAccount(login);
  expect(await statusesWith(`?pass=${pass}`)).toEqual([403, 403]);
});

test.each([
  [{ books: ['Psalms'] }, 'no book "PSALMS"'],
  [{ translation: 'lsb' }, 'There is no Bible "lsb"'],
  [{ narrator: undefined }, 'go together'],
])('%j is refused by name', async (options, message) => {
  await expect(add(options)).rejects.toThrow(message);
});

describe('a timing file', () => {
  const clean = timingFile(['PSA.117'], () => 'Psalm 117.MP3');
  const read = bytes => readTimings([['psalms.timing.json', bytes]]);

  test.each([
    ['a byte order mark', Buffer.from(`\ufeff${clean}`)],
    ['UTF-16', Buffer.from(`\ufeff${clean}`, 'utf16le')],
    ['small letters', Buffer.from(clean.replaceAll('PSA', 'Psa'))],
    [
      'decimal commas and no hours',
      Buffer.from(clean.replace(/00:(\d\d:\d\d)\./g, '$1,')),
    ],
  ])('reads the same with %s', (_, bytes) => {
    expect(read(bytes)).toMatchObject([
      {
        name: 'PSA.117.mp3',
        timings: [
          [1, 2800, 9800],
          [2, 9800, 16800],
        ],
      },
    ]);
  });

  test.each([
    ['PSA 117:2', 'Psalm 117', 'is not a verse'],
    ['PSA 117:2', 'PSA 118:2', 'more than one chapter'],
    ['00:00:16.800', '00:00:01.000', 'a later end'],
    ['.MP3', '.flac', 'is not an MP3'],
    ['"groups"', '"chapters"', 'psalms.timing.json: groups'],
  ])('with %s as %s names the cause', (right, wrong, message) => {
    expect(() => read(Buffer.from(clean.replace(right, wrong)))).toThrow(
      message,
    );
  });
});
