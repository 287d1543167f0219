import {
  button,
  checkScreen,
  expect,
  field,
  openTab,
  press,
  shown,
  test,
} from '../support/fixtures.js';

const QUESTION = 'Who was <b>Melchizedek</b>?';

test('a question asked offline is kept, and Retry brings an answer that opens the Reader', async ({
  openApp,
}) => {
  const page = await openApp();
  await openTab(page, 'More');
  await press(page, 'AI Study');
  await expect(shown(page, 'Help that points back to Scripture')).toBeVisible();
  await press(page, /^Teacher/);
  await field(page, 'Your question').fill(QUESTION);
  await checkScreen(page, 'study-opening');

  await page.context().setOffline(true);
  await press(page, 'Send');
  await expect(shown(page, 'Study help needs a connection')).toBeVisible();
  await expect(page.getByRole('log').getByText(QUESTION)).toBeVisible();
  await checkScreen(page, 'study-offline');

  await page.context().setOffline(false);
  await press(page, 'Retry');
  await expect(shown(page, 'From the library, not from a model')).toBeVisible();
  await page.reload();
  await expect(field(page, 'Your question')).toHaveValue('');
  await button(page, /^Genesis 14:18/)
    .last()
    .click();
  await expect(button(page, /^Passage: Genesis 14/)).toBeVisible();
});
