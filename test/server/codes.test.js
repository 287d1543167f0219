import { startMailbox } from '../../dev/mailbox.js';
import { TEST_LOGIN } from '../../dev/testLogin.js';
import { createUser } from '../../server/auth/users.js';
import { httpOf, passMinutes } from '../support/http.js';
import { setUpWorld } from '../support/world.js';

const settings = {};
let mailbox;
beforeEach(async () => {
  mailbox = await startMailbox();
  Object.assign(settings, mailbox.settings);
});
afterEach(async () => {
  jest.restoreAllMocks();
  await mailbox.close();
});

const world = setUpWorld(settings);
const { send, post, register } = httpOf(world);
const { email } = TEST_LOGIN;

const addUser = (isConfirmed = true) =>
  createUser(world.backend.server.db, { ...TEST_LOGIN, isConfirmed });
const askForCode = async fields => {
  expect(await post('/auth/code', { email, ...fields })).toMatchObject({
    text: '{"codeSent":true}',
  });
  return mailbox.lastCode();
};
const tryCode = async (code, options) =>
  (await post('/auth/login', { email, code }, options)).status;
const otherThan = code => (code === '000000' ? '000001' : '000000');

test('an account exists only once its code is entered', async () => {
  const phone = await world.startPhone({ locale: 'sv-SE' });
  expect(await phone.session.createAccount(TEST_LOGIN)).toEqual({
    codeSent: true,
  });
  expect(mailbox.mails).toMatchObject([
    { to: email, subject: 'Välkommen till Streamside' },
  ]);
  expect((await post('/auth/login', TEST_LOGIN)).status).toBe(401);
  expect((await register({ code: otherThan(mailbox.lastCode()) })).code).toBe(
    'wrongCode',
  );

  await phone.session.createAccount({
    ...TEST_LOGIN,
    code: mailbox.lastCode(),
  });
  expect(phone.account.user.email).toBe(email);
});

test('only the mailbox learns whether an address has an account', async () => {
  expect(await askForCode({ language: 'es' })).toBeUndefined();
  expect(mailbox.mails[0].text).toContain('no tiene cuenta');
  await addUser();
  expect((await register()).status).toBe(202);
  expect(mailbox.lastCode()).toBeUndefined();
});

test('a code works once, even when two requests race for it', async () => {
  await addUser();
  const code = await askForCode();
  expect((await Promise.all([tryCode(code), tryCode(code)])).sort()).toEqual([
    200, 403,
  ]);
});

test('a code lasts ten minutes and serves one purpose', async () => {
  await addUser();
  const code = await askForCode();
  expect((await post('/auth/reset', { ...TEST_LOGIN, code })).status).toBe(403);
  passMinutes(10.1);
  expect(await tryCode(code)).toBe(403);
});

test('a code allows five tries, and re-sends give no more than twenty a day', async () => {
  await addUser();
  for (const network of [1, 2, 3]) {
    const code = await askForCode();
    const from = { remoteAddress: `192.0.2.${network}` };
    await Promise.all(
      [1, 2, 3, 4, 5].map(() => tryCode(otherThan(code), from)),
    );
    expect(await tryCode(code, from)).toBe(403);
  }
  const code = await askForCode();
  await Promise.all([1, 2].map(() => tryCode(otherThan(code))));
  expect(await tryCode(code)).toBe(429);
});

test('one mailbox gets at most six mails an hour', async () => {
  await Promise.all(
    Array.from({ length: 8 }, () => post('/auth/code', { email })),
  );
  expect(mailbox.mails).toHaveLength(6);
});

test('a reset signs out every other device and ends the old password', async () => {
  await addUser();
  const before = await post('/auth/login', TEST_LOGIN);
  const fresh = { email, password: 'a-new-password' };
  const after = await post('/auth/reset', {
    ...fresh,
    code: await askForCode({ purpose: 'reset' }),
  });

  expect((await send('GET', '/sync', { as: after })).status).toBe(200);
  expect((await send('GET', '/sync', { as: before })).status).toBe(401);
  expect((await post('/auth/refresh', before)).status).toBe(401);
  expect((await post('/auth/login', TEST_LOGIN)).status).toBe(401);
  expect((await post('/auth/login', fresh)).status).toBe(200);
});

test('an account from before there was mail gets codes once its owner confirms', async () => {
  await addUser(false);
  expect(await askForCode({ purpose: 'reset' })).toBeUndefined();

  const phone = await world.startPhone();
  await phone.session.signIn(TEST_LOGIN);
  const { profile } = phone.account;
  expect(await profile.read()).toEqual({ needsConfirming: true });
  await profile.sendCode();
  await profile.confirmAddress({ code: mailbox.lastCode() });
  expect(await tryCode(await askForCode())).toBe(200);
});

test('a mail server that is down is named as the cause', async () => {
  await mailbox.close();
  expect(await register()).toMatchObject({ status: 503, code: 'mailFailed' });
});
