import {
  button,
  checkScreen,
  expect,
  field,
  openTab,
  press,
  shown,
  test,
} from './support/fixtures.js';

const GOLD = 'rgb(253, 235, 168)';
const JOHN_1_1 = /^In the beginning was the Word/;

test('a highlight made in one browser appears in a second', async ({
  openApp,
}) => {
  const first = await openApp();
  await openTab(first, 'Bible');
  await shown(first, JOHN_1_1).hover();
  await first.mouse.down();
  await first.getByRole('dialog').waitFor();
  await first.mouse.up();
  await checkScreen(first, 'verse-menu');
  const sent = first.waitForResponse('**/sync/highlights');
  await first.getByRole('checkbox', { name: 'Gold' }).click();
  await sent;

  const second = await openApp();
  await openTab(second, 'Bible');
  await expect(shown(second, JOHN_1_1)).toHaveCSS('background-color', GOLD);
  await checkScreen(second, 'reader');
});

test('the Reader remembers its place and translation', async ({ openApp }) => {
  const page = await openApp();
  await openTab(page, 'Bible');
  await press(page, /^Passage:/);
  await checkScreen(page, 'book-picker');
  await press(page, 'Psalms');
  await press(page, 'Chapter 23');
  await expect(shown(page, /is my shepherd/)).toBeVisible();
  await checkScreen(page, 'reader-poetry');
  await press(page, /^Translation:/);
  await page.getByRole('radio', { name: /King James/ }).click();
  await expect(shown(page, /He maketh me to lie down/)).toBeVisible();

  await page.reload();
  await expect(shown(page, /He maketh me to lie down/)).toBeVisible();
  await expect(shown(page, /^is$/)).toHaveCSS('font-family', 'Literata-Italic');
});

test('a note survives a reload as a draft, and is kept once saved', async ({
  openApp,
}) => {
  const page = await openApp();
  await openTab(page, 'Bible');
  await press(page, 'Verse 4');
  await press(page, 'Note');
  await field(page, 'Your note').fill('Life and light');
  await checkScreen(page, 'note');

  await page.reload();
  await expect(field(page, 'Your note')).toHaveValue('Life and light');
  await press(page, 'Save');
  await openTab(page, 'Bible');
  await expect(button(page, 'Verse 4, has a note')).toBeVisible();
});
