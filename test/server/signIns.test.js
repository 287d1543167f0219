import { TEST_LOGIN } from '../../dev/testLogin.js';
import { throttle } from '../../server/auth/throttle.js';
import { httpOf, passMinutes } from '../support/http.js';
import { setUpWorld, syncAll } from '../support/world.js';

const world = setUpWorld();
const { post, register } = httpOf(world);
afterEach(() => jest.restoreAllMocks());

const refreshes = () =>
  world.backend.requests.filter(({ url }) => url === '/auth/refresh');

test('an expired token brings one refresh, however many calls are in flight', async () => {
  const { account } = await world.addPhone();
  passMinutes(16);
  const lists = await Promise.all(
    Array.from({ length: 8 }, account.profile.listDevices),
  );
  expect(lists.flat()).toHaveLength(8);
  expect(refreshes()).toHaveLength(1);
});

test.each([503, 429, 'no answer'])(
  'a refresh that gets %s signs nobody out',
  async outcome => {
    const phone = await world.addPhone();
    passMinutes(16);
    world.backend.trouble.status = ({ url }) => {
      if (url === '/auth/refresh' && outcome === 'no answer') {
        throw new Error('Network Error');
      }
      return url === '/auth/refresh' && outcome;
    };
    await phone.account.sync.run();
    expect(refreshes()).toHaveLength(1);
    world.backend.trouble = {};
    await syncAll(phone);
  },
);

test('a device that is signed out from another keeps its queue for the next sign-in', async () => {
  const home = await world.addPhone();
  const away = await world.addPhone({ deviceName: 'iPad' });
  await away.account.bible.saveNote({ ref: 'JHN.3.16', body: 'unsent' });
  const other = (await home.account.profile.listDevices()).find(
    device => !device.isCurrent,
  );
  expect(other.deviceName).toBe('iPad');
  await home.account.profile.signOutDevice(other.id);
  await away.account.sync.run();

  const again = await world.restart(away);
  expect(again.session.getState()).toMatchObject({
    account: null,
    endedFor: TEST_LOGIN.email,
  });
  await again.session.signIn(TEST_LOGIN);
  await syncAll(again, home);
  expect(await home.account.records.list('notes')).toMatchObject([
    { body: 'unsent' },
  ]);
});

test('a refresh token is good until its successor is used, and then ends the sign-in', async () => {
  const first = await register();
  await post('/auth/refresh', first);
  const second = await post('/auth/refresh', first);
  const third = await post('/auth/refresh', second);
  expect(third.status).toBe(200);
  expect((await post('/auth/refresh', first)).status).toBe(401);
  expect((await post('/auth/refresh', third)).status).toBe(401);
});

test('a copied refresh token cannot start a second chain beside the first', async () => {
  const first = await register();
  const copied = await post('/auth/refresh', first);
  const own = await post('/auth/refresh', first);
  expect((await post('/auth/refresh', own)).status).toBe(200);
  expect((await post('/auth/refresh', copied)).status).toBe(401);
});

test('changing the password needs the old one, and keeps only this device', async () => {
  const [phone, other] = [await world.addPhone(), await world.addPhone()];
  const change = password =>
    phone.account.profile.changePassword({
      password,
      newPassword: 'a-new-password',
    });
  await expect(change('a guess')).rejects.toThrow('wrongPassword');
  await change(TEST_LOGIN.password);

  await syncAll(phone);
  await other.account.sync.run();
  expect(other.account).toBeNull();
  await other.session.signIn({ ...TEST_LOGIN, password: 'a-new-password' });
});

test('guessing is stopped for a while, without locking the owner out elsewhere', async () => {
  await register();
  const guesses = await Promise.all(
    Array.from({ length: 12 }, () =>
      post('/auth/login', { ...TEST_LOGIN, password: 'a guess' }),
    ),
  );
  expect(guesses.filter(({ status }) => status === 429)).toHaveLength(2);
  expect((await post('/auth/login', TEST_LOGIN)).code).toBe('tooManyTries');
  expect(
    (await post('/auth/login', TEST_LOGIN, { remoteAddress: '192.0.2.7' }))
      .status,
  ).toBe(200);
  passMinutes(16);
  expect((await post('/auth/login', TEST_LOGIN)).status).toBe(200);
});

test('200 people on one Wi-Fi can each sign up, mistype and ask for a second code', async () => {
  const tries = [
    'register',
    'register',
    'register',
    'sendCode',
    'sendCode',
    'enterCode',
    'password',
    'password',
  ];
  const sunday = world.backend.server.db.transaction().execute(async trx => {
    for (let member = 0; member < 200; member += 1) {
      for (const action of tries) {
        await throttle(trx, action, {
          email: `${member}@example.com`,
          network: '192.0.2.1',
        });
      }
    }
  });
  await expect(sunday).resolves.toBeUndefined();
});

test('without SMTP the server offers no codes', async () => {
  const { session } = await world.startPhone();
  expect((await session.readConfig('http://localhost')).sendsMail).toBe(false);
  await expect(session.sendCode(TEST_LOGIN)).rejects.toThrow('noMail');
});

test('another server is taken only if it answers like ours, and is remembered', async () => {
  const phone = await world.startPhone();
  world.backend.trouble = { status: 404 };
  await expect(
    phone.session.changeServer('https://shop.example'),
  ).rejects.toThrow('badReply');
  world.backend.trouble = {};
  await phone.session.changeServer('https://church.example');
  expect((await world.restart(phone)).session.getState().serverUrl).toBe(
    'https://church.example',
  );
});
