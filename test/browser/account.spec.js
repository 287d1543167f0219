import { startMailbox } from '../../dev/mailbox.js';
import { setUpVault } from '../../dev/setUpVault.js';
import { TEST_LOGIN } from '../../dev/testLogin.js';
import { chooseFile } from './support/files.js';
import {
  button,
  checkScreen,
  expect,
  field,
  fillSignUp,
  openTab,
  press,
  shown,
  test as base,
} from './support/fixtures.js';

const test = base.extend({
  mailbox: async ({}, provide) => {
    const mailbox = await startMailbox();
    await provide(mailbox);
    await mailbox.close();
  },
  serverSettings: ({ mailbox }, provide) => provide(mailbox.settings),
});

const openSettings = async page => {
  await openTab(page, 'More');
  await press(page, 'Settings');
};

test('an account is made, entered and reset with mailed codes', async ({
  server,
  mailbox,
  newPage,
}) => {
  const page = await newPage();
  const enterCode = () =>
    field(page, 'Six-digit code').fill(` ${mailbox.lastCode()} `);
  const isIn = () => expect(page.getByRole('checkbox').first()).toBeVisible();
  const endSignIn = async () => {
    await isIn();
    await server.db.deleteFrom('signIns').execute();
    await page.evaluate(() => window.dispatchEvent(new Event('online')));
    await expect(shown(page, 'You were signed out')).toBeVisible();
  };

  await page.goto(`${server.url}/create-account`);
  await fillSignUp(page);
  await press(page, 'Create account');
  await field(page, 'Six-digit code').fill('123');
  await checkScreen(page, 'code');
  await enterCode();
  await press(page, 'Create account');

  await endSignIn();
  await checkScreen(page, 'sign-in');
  await press(page, /Change server/);
  await field(page, 'Server address').fill('our church');
  await press(page, 'Use this server');
  await expect(shown(page, 'Enter an address, such as')).toBeVisible();
  await press(page, 'Close');
  await press(page, 'Sign in with a code');
  await press(page, 'Send code');
  await expect(shown(page, 'Check your e-mail')).toBeVisible();
  await enterCode();
  await press(page, 'Sign in');

  await endSignIn();
  await press(page, 'Forgot your password?');
  await press(page, 'Send code');
  await field(page, 'New password').fill('a-new-password');
  const stale = mailbox.lastCode();
  await press(page, 'Send a new code');
  await expect(shown(page, 'A new code is on its way')).toBeVisible();
  await field(page, 'Six-digit code').fill(stale);
  await press(page, 'Set password');
  await expect(shown(page, 'The code is wrong')).toBeVisible();
  await checkScreen(page, 'reset');
  await enterCode();
  await press(page, 'Set password');
  await isIn();
});

test('Settings shows how sync is going, and looks after the address, devices and password', async ({
  mailbox,
  openApp,
}) => {
  const page = await openApp({ login: { ...TEST_LOGIN, isConfirmed: false } });
  await openSettings(page);
  await expect(shown(page, 'Synced')).toBeVisible();
  await expect(shown(page, 'Confirm your e-mail')).toBeVisible();

  await page.route(/\d\/(sync|account)/, route => route.abort());
  await press(page, /Week starts on/);
  await page.getByRole('radio', { name: 'Monday' }).click();
  await expect(shown(page, '1 change is waiting')).toBeVisible();
  await checkScreen(page, 'settings');
  await press(page, 'Devices');
  await expect(shown(page, 'The server cannot be reached')).toBeVisible();
  await page.unrouteAll();
  await press(page, 'Retry');
  await expect(shown(page, 'This device')).toBeVisible();
  await checkScreen(page, 'devices');
  await press(page, 'Sign out Pixel 9');
  await expect(button(page, 'Sign out Pixel 9')).toBeHidden();
  await press(page, 'Back');

  await press(page, 'Send code');
  await expect(shown(page, 'Check your e-mail')).toBeVisible();
  await field(page, 'Six-digit code').fill(mailbox.lastCode());
  await press(page, 'Confirm');
  await expect(shown(page, 'Your address is confirmed')).toBeVisible();

  await press(page, 'Change password');
  await field(page, 'Current password').fill('a guess');
  await field(page, 'New password').fill('a-new-password');
  await press(page, 'Set password');
  await expect(shown(page, 'not your current password')).toBeVisible();
  await checkScreen(page, 'password');
  await field(page, 'Current password').fill(TEST_LOGIN.password);
  await press(page, 'Set password');
  await expect(shown(page, 'Your password is changed')).toBeVisible();
  await page.evaluate(() => window.dispatchEvent(new Event('online')));
  await expect(shown(page, 'Synced')).toBeVisible();
});

test('a locked device says what export and restore leave out, and can delete the account', async ({
  server,
  openApp,
}) => {
  let whole;
  const page = await openApp({
    isLocked: true,
    fill: async account => {
      await setUpVault(account);
      await account.records.save('prayerCards', { title: 'Our church' });
      whole = (await account.archive.exportAll()).file;
    },
  });
  const restore = file => chooseFile(page, 'Choose file', file);
  await openSettings(page);
  await press(page, /Your data/);
  await expect(shown(page, 'locked on this device')).toBeVisible();

  const [download] = await Promise.all([
    page.waitForEvent('download'),
    press(page, 'Export'),
  ]);
  await restore(await download.path());
  await expect(shown(page, '2 items restored')).toBeVisible();
  await restore({
    name: whole.name,
    mimeType: whole.type,
    buffer: Buffer.from(whole.bytes),
  });
  await expect(shown(page, '1 private item was left out')).toBeVisible();
  await checkScreen(page, 'your-data');

  await press(page, 'Delete account');
  await field(page, 'Password').fill(TEST_LOGIN.password);
  await checkScreen(page, 'delete-account');
  await press(page, 'Delete');
  await expect(button(page, 'Create account')).toBeVisible();
  expect(await server.db.selectFrom('records').select('id').execute()).toEqual(
    [],
  );
});
