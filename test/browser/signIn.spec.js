import { TEST_LOGIN } from '../../dev/testLogin.js';
import {
  checkScreen,
  expect,
  field,
  openTab,
  press,
  signIn,
  test,
} from './support/fixtures.js';

test('each refusal is explained and keeps what was typed', async ({
  server,
  newPage,
}) => {
  await server.addAccount(TEST_LOGIN);
  const page = await newPage();
  const expectRefusal = async (message, email) => {
    await expect(page.getByRole('alert')).toContainText(message);
    await expect(field(page, 'E-mail')).toHaveValue(email);
    await expect(field(page, 'Password')).toHaveValue('not the password');
  };

  await signIn(page, server.url, {
    email: 'demo@',
    password: 'not the password',
  });
  await expectRefusal('Enter an e-mail address', 'demo@');

  await field(page, 'E-mail').fill(TEST_LOGIN.email);
  await press(page, 'Sign in');
  await expectRefusal('address or password is wrong', TEST_LOGIN.email);
  await checkScreen(page, 'sign-in-refused');

  await server.stop();
  await press(page, 'Sign in');
  await expectRefusal('The server cannot be reached', TEST_LOGIN.email);
});

test('a first sync that fails goes on by itself, and signing out warns of a draft', async ({
  server,
  newPage,
}) => {
  await server.addAccount(TEST_LOGIN, ({ habits }) =>
    habits.choose([{ kind: 'memory' }]),
  );
  const page = await newPage();
  await page.route(/\/sync/, route => route.abort());
  await signIn(page, server.url);
  await expect(page.getByRole('alert')).toContainText('cannot be reached');
  await checkScreen(page, 'first-sync-failed');
  await page.unroute(/\/sync/);
  await page.getByRole('navigation').waitFor({ timeout: 60000 });

  await openTab(page, 'Memorize');
  await press(page, 'Import a list');
  await field(page, 'References').fill('John 11:35');
  await press(page, 'Close');
  await openTab(page, 'More');
  await press(page, 'Settings');
  await press(page, 'Sign out');
  await expect(page.getByRole('alert')).toHaveText(
    '1 draft that you have not saved would be lost.',
  );
});
