import {
  button,
  checkScreen,
  expect,
  field,
  press,
  shown,
  test,
} from '../support/fixtures.js';

test('50 pages of a weekly 50 show as done, with a streak of 1', async ({
  openApp,
}) => {
  const page = await openApp({
    time: '2027-01-07T09:00',
    fill: ({ habits }) => habits.choose([{ kind: 'book' }]),
  });
  await press(page, /^Book reading.*good book/);
  await button(page, 'Find a book').waitFor();
  await checkScreen(page, 'books-empty');
  await press(page, 'Find a book');
  await field(page, 'Title, author or ISBN').fill('pilgrims progress');
  await page.keyboard.press('Enter');
  await expect(shown(page, '1 book found')).toBeVisible();
  await press(page, /John Bunyan/);
  await field(page, 'Length').fill('300');
  await page.getByRole('radio', { name: 'Weekly' }).click();
  await field(page, 'Target').fill('50');
  await expect(shown(page, '50 pages a week')).toBeVisible();
  await checkScreen(page, 'books-editor');
  await press(page, 'Save');

  await expect(shown(page, '1 book due')).toBeVisible();
  await press(page, 'Log reading: The Pilgrim’s Progress');
  await field(page, 'Pages read').fill('-50');
  await press(page, 'Save');
  await expect(shown(page, 'Enter a whole number, 1 or more.')).toBeVisible();
  await expect(field(page, 'Pages read')).toHaveValue('-50');
  await checkScreen(page, 'books-log');
  await field(page, 'Pages read').fill('50');
  await press(page, 'Save');

  await expect(shown(page, '50 / 50 pages')).toBeVisible();
  await expect(shown(page, /^Done$/)).toBeVisible();
  await expect(shown(page, '1 week in a row')).toBeVisible();
  await press(page, 'Back');
  await expect(shown(page, 'All done')).toBeVisible();
});
