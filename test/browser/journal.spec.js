import { journal } from '../../dev/demo/journal.js';
import { drawLandscape } from '../../dev/drawLandscape.js';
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
import { giveFile } from './support/files.js';

test('the journal is browsed, searched, written in and mended', async ({
  openApp,
}) => {
  const page = await openApp({ time: '2027-01-07T09:00', fill: journal });
  const body = field(page, 'I am thankful for');
  await openTab(page, 'More');
  await press(page, /^Gratitude Journal/);
  await expect(shown(page, '4 entries')).toBeVisible();
  await expect(button(page, /Jan 7, 2026.*Ruth asked me/i)).toBeVisible();
  await expect(button(page, 'Friday, January 8')).toBeDisabled();
  await checkScreen(page, 'journal');

  await test.step('a day opens its entry, with the photos from another device', async () => {
    await press(page, 'Wednesday, January 6, 1 entry');
    await expect(button(page, /Soup left/)).toBeHidden();
    await press(page, /We walked up/);
    await expect(
      page.getByRole('img', { name: 'Photo 2' }).locator('img'),
    ).toBeAttached();
    await checkScreen(page, 'journal-entry');
    await press(page, 'Back');
  });

  await test.step('an earlier day takes an entry of up to four photos', async () => {
    await press(page, 'Monday, January 4');
    await press(page, 'Write for this day');
    await press(page, 'Save');
    await expect(shown(page, 'Write a few words or add a photo')).toBeVisible();
    await giveFile(page, 'Choose a photo', 'not a picture');
    await expect(shown(page, 'This picture could not be read')).toBeVisible();
    await body.fill('Snow on the café roof.');
    await press(page, 'Another prompt');
    const { bytes } = drawLandscape('dusk');
    for (const number of [1, 2, 3, 4]) {
      await giveFile(page, 'Choose a photo', bytes);
      await button(page, `Remove photo ${number}`).waitFor();
    }
    await expect(button(page, 'Choose a photo')).toBeDisabled();
    await expect(button(page, 'Take a photo')).toBeDisabled();
    await press(page, 'Remove photo 4');
    await press(page, 'Remove photo 1');
    await checkScreen(page, 'journal-editor');
  });

  await test.step('the draft outlives the editor', async () => {
    await press(page, 'Close');
    await page.reload();
    await press(page, 'Monday, January 4');
    await press(page, 'Write for this day');
    await expect(body).toHaveValue('Snow on the café roof.');
    await expect(shown(page, 'Photos (2 of 4)')).toBeVisible();
    await press(page, 'Save');
    await expect(button(page, 'Monday, January 4, 1 entry')).toBeVisible();
  });

  await test.step('a found entry moves to another month, is deleted and comes back', async () => {
    await press(page, 'Search the journal');
    await field(page, 'Search the journal').fill('giraffe');
    await expect(shown(page, 'No entry has those words')).toBeVisible();
    await field(page, 'Search the journal').fill('CAFE snow');
    await expect(shown(page, '1 entry')).toBeVisible();
    await checkScreen(page, 'journal-search');
    await press(page, /Snow on the café/);
    await press(page, 'Edit entry');
    await press(page, /change the date/);
    await press(page, 'Previous month');
    await press(page, 'Friday, December 25');
    await press(page, 'Save');
    await expect(shown(page, 'Friday, December 25')).toBeVisible();
    await press(page, 'Delete entry');
    await expect(shown(page, 'No entry has those words')).toBeVisible();
    await press(page, 'Undo');
    await expect(button(page, /Dec 25, 2026.*Snow.*Photo 2$/i)).toBeVisible();
  });
});
