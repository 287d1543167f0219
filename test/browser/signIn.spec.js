import { TEST_LOGIN } from '../../dev/testLogin.js';
import {
  checkScreen,
  expect,
  field,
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
