import fs from 'node:fs';
import { PHONE_CALLS } from '../../dev/device/sodium.js';
import { setUpVault } from '../../dev/setUpVault.js';
import { TEST_LOGIN } from '../../dev/testLogin.js';
import { setUpWorld, syncAll } from '../support/world.js';

const world = setUpWorld();
const db = () => world.backend.server.db;
const statusOf = phone => phone.account.vault.getState().status;
const titlesOn = async phone =>
  (await phone.account.records.list('prayerCards'))
    .map(card => card.title)
    .sort();
const storedCards = () =>
  db()
    .selectFrom('records')
    .selectAll()
    .where('collection', '=', 'prayerCards')
    .orderBy('rev')
    .execute();
const storedKey = async () =>
  (await db().selectFrom('users').select('keyPublic').executeTakeFirst())
    .keyPublic;
const refusal = key => ({ key: `vault.errors.${key}` });

const phoneWithCards = async (...titles) => {
  const phone = await world.addPhone();
  const code = await setUpVault(phone.account);
  await phone.account.records.saveMany(
    'prayerCards',
    titles.map(title => ({ title })),
  );
  await syncAll(phone);
  return { phone, code };
};

test('the stand-in offers only calls that the phone library exports', () => {
  const source = fs.readFileSync(
    'node_modules/react-native-libsodium/src/lib.native.ts',
    'utf8',
  );
  expect(source.split('export default')[1].match(/\w+/g)).toEqual(
    expect.arrayContaining(Object.keys(PHONE_CALLS)),
  );
});

test('a second device says it is unlocked only once its cards are there', async () => {
  const { code } = await phoneWithCards('Mom');
  const second = await world.addPhone();
  const { vault } = second.account;
  const titlesWhenUnlocked = new Promise(resolve =>
    vault.subscribe(
      ({ status }) => status === 'unlocked' && resolve(titlesOn(second)),
    ),
  );
  await vault.unlock(code);
  expect(await titlesWhenUnlocked).toEqual(['Mom']);
});

test('the code is shown only once the server holds the public key', async () => {
  const phone = await world.addPhone();
  world.backend.trouble.status = ({ method }) => method === 'PUT' && 503;
  await expect(phone.account.vault.setUp()).rejects.toMatchObject({
    code: 'unreachable',
  });
  expect(phone.account.vault.getState()).toMatchObject({
    status: 'new',
    recoveryCode: null,
  });

  world.backend.trouble = {};
  await phone.account.vault.setUp();
  const { account } = await world.restart(phone);
  expect(account.vault.getState()).toMatchObject({
    status: 'unnoted',
    recoveryCode: expect.stringMatching(/^(\w{4} ){12}\w{4}$/),
  });
});

test('F29: a second device asks for the key and never replaces it', async () => {
  const early = await world.addPhone();
  const { code } = await phoneWithCards('Mom');
  const key = await storedKey();
  const late = await world.addPhone();
  await early.account.vault.setUp();

  expect([early, late].map(statusOf)).toEqual(['locked', 'locked']);
  expect(await storedKey()).toBe(key);
  expect(await titlesOn(late)).toEqual([]);

  const asTyped = code
    .toLowerCase()
    .replaceAll(' ', '-')
    .replaceAll('0', 'o')
    .replaceAll('1', 'l');
  await late.account.vault.unlock(` ${asTyped}\n`);
  expect(await titlesOn(late)).toEqual(['Mom']);
});

test('F30: a wrong key is refused and nothing blank is uploaded', async () => {
  const { phone, code } = await phoneWithCards('Dad', 'Mom');
  const before = await storedCards();
  const second = await world.addPhone();
  const { vault } = second.account;

  await expect(vault.unlock('0'.repeat(52))).rejects.toMatchObject(
    refusal('wrongCode'),
  );
  await expect(vault.unlock('U'.repeat(52))).rejects.toMatchObject(
    refusal('wrongCode'),
  );
  await expect(vault.unlock(code.slice(1))).rejects.toMatchObject(
    refusal('codeLength'),
  );
  await syncAll(second);
  await second.session.signOut();
  await syncAll(phone);

  expect(await storedCards()).toEqual(before);
  expect(await titlesOn(phone)).toEqual(['Dad', 'Mom']);
});

test('two devices set up at once end with one key', async () => {
  const phones = [await world.addPhone(), await world.addPhone()];
  world.backend.trouble.delayMs = 20;
  await Promise.all(phones.map(phone => phone.account.vault.setUp()));

  const offers = world.backend.requests.filter(
    ({ method, url }) => method + url === 'PUT/vault',
  );
  expect(offers).toHaveLength(2);
  expect(phones.map(statusOf).sort()).toEqual(['locked', 'unnoted']);

  const [loser, winner] =
    statusOf(phones[0]) === 'locked' ? phones : phones.reverse();
  await loser.account.vault.unlock(
    winner.account.vault.getState().recoveryCode,
  );
  expect(loser.account.sealer.currentKeys().keyPublic).toBe(await storedKey());
});

const flipOne = text =>
  text.slice(0, 60) + (text[60] === 'A' ? 'B' : 'A') + text.slice(61);

test.each([
  ['changed', own => flipOne(own)],
  ['swapped', (own, other) => other],
  ['cut short', own => own.slice(0, 48)],
  ['plain', () => ({ title: 'Forged' })],
])('a %s ciphertext is reported and leaves the good copy', async (_, spoil) => {
  const { phone } = await phoneWithCards('Dad', 'Mom');
  const [own, other] = await storedCards();
  const data = spoil(JSON.parse(own.json), JSON.parse(other.json));
  await phone.account.backend.call('put', '/sync/prayerCards', {
    body: {
      changes: [{ changeId: 'spoilt', id: own.id, baseRev: own.rev, data }],
    },
  });

  await syncAll(phone);
  expect(phone.account.sync.getState().unreadable).toBe(1);
  expect(await titlesOn(await world.restart(phone))).toEqual(['Dad', 'Mom']);
});

test('a sealed record or file opens only where it was sealed', async () => {
  const { sealer } = (await phoneWithCards()).phone.account;
  const record = sealer.seal('prayerCards', 'a', { title: 'Åsa 🙏' });
  const file = sealer.sealBytes('a', Buffer.from([1, 2, 3]));

  expect(sealer.open('prayerCards', 'a', record)).toEqual({ title: 'Åsa 🙏' });
  expect([...sealer.openBytes('a', Buffer.from(file))]).toEqual([1, 2, 3]);
  expect(() => sealer.open('prayerLists', 'a', record)).toThrow('unreadable');
  expect(() => sealer.openBytes('b', file)).toThrow('unreadable');
});

test('starting over takes the password, keeps old records and stops other devices', async () => {
  const { phone: first, code: oldCode } = await phoneWithCards('Mom');
  const before = await storedCards();
  const second = await world.addPhone();
  const { vault, records } = second.account;

  await expect(vault.startOver('a guess')).rejects.toMatchObject({
    code: 'wrongCredentials',
  });
  await vault.startOver(TEST_LOGIN.password);
  expect(vault.getState()).toMatchObject({
    status: 'unnoted',
    hasLostCode: true,
  });
  expect(await storedCards()).toEqual(before);

  await first.account.records.save('prayerCards', { title: 'Unsent' });
  await first.account.sync.run();
  expect(first.account).toBeNull();
  await first.session.signIn(TEST_LOGIN);
  await syncAll(first);
  expect(statusOf(first)).toBe('locked');
  expect(await storedCards()).toEqual(before);

  await first.account.vault.unlock(vault.getState().recoveryCode);
  await records.save('prayerCards', { title: 'New' });
  await syncAll(first, second);
  expect(await titlesOn(second)).toEqual(['New', 'Unsent']);

  await vault.unlock(oldCode);
  expect(await titlesOn(second)).toEqual(['Mom', 'New', 'Unsent']);
  expect(second.account.sync.getState().unreadable).toBe(0);
});

test('the server refuses to start over on an old sign-in', async () => {
  const { phone } = await phoneWithCards();
  const key = await storedKey();
  const { accessToken } = JSON.parse(await phone.device.secrets.get('session'));
  await db()
    .updateTable('signIns')
    .set({ createdAt: '2020-01-01T00:00:00.000Z' })
    .execute();

  await expect(
    phone.account.backend.call('post', '/vault/start-over', {
      body: {
        keyPublic: `${'A'.repeat(43)}=`,
        replaces: key,
        freshToken: accessToken,
      },
    }),
  ).rejects.toMatchObject({ status: 403 });
  expect(await storedKey()).toBe(key);
});

test('a server restored from before the vault gets the public key and cards again', async () => {
  const { phone, code } = await phoneWithCards('Mom');
  await db().updateTable('users').set({ keyPublic: null }).execute();
  await db().deleteFrom('records').execute();
  await db()
    .updateTable('serverValues')
    .set({ value: 'restored' })
    .where('name', '=', 'epoch')
    .execute();
  await syncAll(phone);

  const second = await world.addPhone();
  await second.account.vault.unlock(code);
  expect(await titlesOn(second)).toEqual(['Mom']);
});

test('signing out clears the key from the device', async () => {
  const { phone, code } = await phoneWithCards('Mom');
  await phone.session.signOut();
  expect([...phone.device.disk.secrets.values()].join()).not.toContain(code);
});
