import { TEST_LOGIN } from '../../../dev/testLogin.js';

export const button = (page, name) =>
  page.getByRole('button', { name, exact: typeof name === 'string' });

export const press = (page, name) => button(page, name).click();

export const choose = (page, name) => page.getByRole('radio', { name }).click();

export const field = (page, name) =>
  page.getByRole('textbox', { name, exact: true });

/** Text on the screen in front. Screens underneath stay in the page, hidden. */
export const shown = (page, text) =>
  page.getByText(text).filter({ visible: true }).first();

export const openTab = (page, name) =>
  page.getByRole('navigation').getByRole('tab', { name }).click();

export const signIn = async (page, url, { email, password } = TEST_LOGIN) => {
  await page.goto(`${url}/sign-in`);
  await page.locator('[autocomplete=email]').fill(email);
  await page.locator('[autocomplete=current-password]').fill(password);
  await page.keyboard.press('Enter');
};

export const fillSignUp = async (page, login = TEST_LOGIN) => {
  await field(page, 'Your name').fill(login.displayName);
  await field(page, 'E-mail').fill(login.email);
  await field(page, 'Password').fill(login.password);
};

/** Creates a second account from an invite's page. */
export const signUpAsGuest = async page => {
  await press(page, 'Create an account to join');
  await fillSignUp(page, {
    displayName: 'Guest',
    email: 'guest@example.com',
    password: 'a long password',
  });
  await page.keyboard.press('Enter');
};

/** Enters the recovery code of `phone`'s account, if it has one, and returns to Today. */
export const unlockVault = async (page, phone) => {
  const { recoveryCode } = phone.account.vault.getState();
  if (recoveryCode) {
    // Found without names, so that this works in every language.
    const tabs = page.getByRole('navigation').getByRole('tab');
    const input = page.locator('[autocapitalize=characters]');
    await tabs.nth(3).click();
    await input.fill(recoveryCode);
    await page.keyboard.press('Enter');
    await input.waitFor({ state: 'detached' });
    await tabs.first().click();
  }
};

/** Waits until the service worker has stored the whole app. */
export const waitForOfflineCopy = page =>
  page.waitForFunction(() => navigator.serviceWorker.controller, null, {
    timeout: 90000,
    polling: 200,
  });
