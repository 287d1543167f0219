import fs from 'node:fs';
import path from 'node:path';
import { createThrowAwayHost } from '../../dev/serverProcess.js';
import { startPhone } from '../../dev/standInPhone.js';
import { TEST_LOGIN } from '../../dev/testLogin.js';
import { syncAll } from '../support/world.js';

let host;
beforeEach(async () => {
  host = await createThrowAwayHost();
});
afterEach(() => host.discard());

const phoneAt = async ({ url }, enter = 'signIn', login = TEST_LOGIN) => {
  const phone = await startPhone({ serverUrl: url });
  await phone.session[enter](login);
  await syncAll(phone);
  return phone;
};
const write = async (phone, body) => {
  await phone.account.bible.saveNote({ ref: 'PSA.1.3', body });
  await syncAll(phone);
};
const bodies = async phone =>
  (await phone.account.records.list('notes')).map(note => note.body).sort();
const failure = text => ({ code: 1, output: expect.stringContaining(text) });

test('a backup restores, and devices send again what it lacks', async () => {
  const file = path.join(host.folder, 'sunday.backup');
  const server = await host.serve();
  const phone = await phoneAt(server, 'createAccount');
  await write(phone, 'before');
  expect((await host.command(['backup', file])).code).toBe(0);
  await write(phone, 'later');

  expect(await host.command(['restore', file])).toEqual(failure('--replace'));
  fs.writeFileSync(`${file}.empty`, '');
  expect(await host.command(['restore', '--replace', `${file}.empty`])).toEqual(
    failure('Nothing was changed'),
  );
  expect((await host.command(['restore', '--replace', file])).code).toBe(0);

  const newcomer = await phoneAt(server);
  expect(await bodies(newcomer)).toEqual(['before']);
  await syncAll(phone, newcomer);
  expect(await bodies(newcomer)).toEqual(['before', 'later']);
});

test('an operator resets a password, and the log of it all holds no secret', async () => {
  const server = await host.serve({ LOG_LEVEL: 'debug' });
  const phone = await phoneAt(server, 'createAccount');
  await write(phone, 'a private note');
  const { refreshToken, accessToken } = JSON.parse(
    await phone.device.secrets.get('session'),
  );
  await fetch(`${server.url}/shared/an-invite?code=an-invite`);

  const { output } = await host.command([
    'reset-password',
    TEST_LOGIN.email.toUpperCase(),
  ]);
  await phone.account.sync.run();
  expect(phone.account).toBeNull();
  await phoneAt(server, 'signIn', {
    ...TEST_LOGIN,
    password: output.trim().split(' ').at(-1),
  });

  const stopped = await server.stop('SIGTERM');
  expect(stopped).toEqual({
    code: 0,
    output: expect.stringContaining('/auth/register'),
  });
  for (const secret of [
    TEST_LOGIN.password,
    TEST_LOGIN.email,
    refreshToken,
    accessToken,
    'private',
    'an-invite',
  ]) {
    expect(stopped.output).not.toContain(secret);
  }
});

(process.env.TEST_DATABASE_URL ? test : test.skip)(
  'instances share one PostgreSQL',
  async () => {
    const [one, two] = await Promise.all([host.serve(), host.serve()]);
    const phones = [await phoneAt(one, 'createAccount'), await phoneAt(two)];
    for (let round = 0; round < 10; round += 1) {
      await Promise.all(
        phones.map((phone, index) => write(phone, `${round} ${index}`)),
      );
    }
    await syncAll(...phones);
    expect(await bodies(phones[0])).toHaveLength(20);
    expect(await bodies(phones[1])).toEqual(await bodies(phones[0]));
  },
);
