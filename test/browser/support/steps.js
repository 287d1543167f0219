import { TEST_LOGIN } from '../../../dev/testLogin.js';

export const button = (page, name) =>
  page.getByRole('button', { name, exact: typeof name === 'string' });

export const press = (page, name) => button(page, name).click();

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
