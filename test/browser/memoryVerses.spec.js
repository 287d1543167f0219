import fs from 'node:fs';
import { TABLET } from './support/chromium.js';
import { chooseFile } from './support/files.js';
import {
  button,
  checkScreen,
  choose,
  expect,
  field,
  needPacks,
  openTab,
  press,
  shown,
  test,
} from './support/fixtures.js';

test('verses are added, imported, found, filed, edited, shared and deleted', async ({
  openApp,
}) => {
  const page = await openApp({
    permissions: ['clipboard-read', 'clipboard-write'],
  });
  await openTab(page, 'Memorize');
  await press(page, 'Add your first verse');
  await checkScreen(page, 'add-verse');
  await field(page, 'Reference').fill('Acts 8:37');
  await expect(shown(page, 'This translation has no such verse')).toBeVisible();
  await expect(button(page, 'Add')).toBeDisabled();
  await press(page, /^Translation/);
  await choose(page, 'KJV');
  await field(page, 'Reference').fill('ps 117');
  await expect(button(page, 'Add Psalm 117')).toBeEnabled();
  await page.getByRole('switch', { name: 'Verse by verse' }).click();
  await press(page, 'Add 2 verses');

  await press(page, 'Add verses');
  await press(page, /^Peace/);
  await press(page, 'Add 6 verses');

  await press(page, 'Add verses');
  await press(page, 'Import a list');
  await field(page, 'References').fill('John 11:35\nfoo\nPs 117:1 KJV');
  await press(page, 'Preview');
  await expect(shown(page, '1 line could not be read')).toBeVisible();
  await expect(shown(page, 'You are already memorizing this')).toBeVisible();
  await checkScreen(page, 'import-verses');
  await press(page, 'Back');
  await chooseFile(page, 'Choose a file', 'test/cases/imports/remember-me.csv');
  await page.getByRole('checkbox', { name: 'Jude 24 (KJV)' }).click();
  await press(page, 'Add 3 verses');
  await expect(shown(page, '11 verses in all')).toBeVisible();

  await field(page, 'Search your verses').pressSequentially('ceasing');
  const menu = button(page, /^Menu for/);
  await expect(menu).toHaveCount(1);
  await menu.click();
  await press(page, 'Edit the text');
  await field(page, 'Words to memorize').fill('Pray without ceasing!');
  await press(page, 'Save');
  await menu.click();
  await press(page, 'Share as text');
  await expect
    .poll(() => page.evaluate(() => navigator.clipboard.readText()))
    .toBe('Pray without ceasing!\n1 Thessalonians 5:17 (BSB)');

  await menu.click();
  await press(page, 'Share as a picture');
  await choose(page, 'Dawn');
  await checkScreen(page, 'share-picture');
  const download = page.waitForEvent('download');
  await press(page, 'Share');
  const picture = fs.readFileSync(await (await download).path());
  expect(picture.toString('latin1', 1, 4)).toBe('PNG');
  expect(picture.readUInt32BE(16)).toBeGreaterThan(1000);

  await menu.click();
  await press(page, 'Collections');
  await field(page, 'New collection').fill('Short');
  await press(page, 'Add');
  await expect(page.getByRole('checkbox', { name: 'Short' })).toBeChecked();
  await press(page, 'Close');
  await press(page, 'Clear');
  await choose(page, 'Short');
  await press(page, 'Edit collection');
  await field(page, 'Name').fill('Brief');
  await press(page, 'Save');
  await expect(page.getByRole('radio', { name: 'Brief' })).toBeChecked();

  await menu.click();
  await press(page, 'Delete');
  await expect(shown(page, '10 verses in all')).toBeVisible();
  await press(page, 'Undo');
  await expect(shown(page, '11 verses in all')).toBeVisible();

  await press(page, 'Review settings');
  await press(page, /^Pattern/);
  await choose(page, 'Every week');
  await checkScreen(page, 'memory-settings');
  await press(page, 'Also use for 11 verses you have');
  await expect(shown(page, '11 verses changed')).toBeVisible();
});

test('a wide window shows the chosen verse beside the list', async ({
  openApp,
}) => {
  const page = await openApp({
    viewport: TABLET,
    fill: async ({ memory }) => {
      await memory.add('web', 'GEN.1.1');
      await memory.add('web', 'JHN.11.35');
    },
  });
  await openTab(page, 'Memorize');
  await press(page, /^John 11:35/);
  await expect(shown(page, 'Jesus wept')).toBeVisible();
  await expect(button(page, /^Genesis 1:1/)).toBeVisible();
  await checkScreen(page, 'memorize-wide');

  await field(page, 'Search your verses').fill('john');
  await page.setViewportSize({ width: 820, height: 1180 });
  await expect(shown(page, 'Jesus wept')).toBeHidden();
  await expect(field(page, 'Search your verses')).toHaveValue('john');
  await press(page, 'Clear');
  await page.setViewportSize(TABLET);
  await expect(shown(page, 'Jesus wept')).toBeVisible();

  await press(page, 'Menu for John 11:35');
  await press(page, 'Delete');
  await expect(shown(page, 'In the beginning')).toBeVisible();
  await press(page, 'Menu for Genesis 1:1');
  await press(page, 'Delete');
  await expect(button(page, 'Add your first verse')).toBeVisible();
});

test.describe('with the Swedish Bible', () => {
  needPacks('swe1917');

  const openAddVerse = async openApp => {
    const page = await openApp({ locale: 'sv-SE' });
    await openTab(page, /^Bibel/);
    await expect(shown(page, /I begynnelsen/)).toBeVisible({ timeout: 20000 });
    await openTab(page, 'Memorera');
    await press(page, 'Lägg till din första vers');
    return page;
  };

  test('an import takes a number that English Bibles lack', async ({
    openApp,
  }) => {
    const page = await openAddVerse(openApp);
    await press(page, 'Importera en lista');
    await field(page, 'Bibelställen').fill('Ps 51:21\nJoh 3:16');
    await press(page, 'Förhandsgranska');
    await page.getByRole('checkbox', { name: /3:16/ }).click();

    await press(page, /^Översättning/);
    await choose(page, 'KJV');
    await expect(shown(page, '1 rad gick inte att läsa')).toBeVisible();
    await expect(
      page.getByRole('checkbox', { name: /3:16 \(KJV/ }),
    ).not.toBeChecked();
    await checkScreen(page, 'import-other-numbers');

    await press(page, /^Översättning/);
    await choose(page, '1917');
    await expect(shown(page, /ditt altare/)).toBeVisible();
    await checkScreen(page, 'import-own-numbers');
    await press(page, 'Lägg till Psalm 51:21');
    await expect(shown(page, /^Psalm 51:21$/)).toBeVisible();
  });

  test('a verse is typed and shown under that Bible’s own number', async ({
    openApp,
  }) => {
    const page = await openAddVerse(openApp);
    await field(page, 'Bibelställe').fill('Ps 51:20');
    await expect(shown(page, /Sion/)).toBeVisible();
    await field(page, 'Bibelställe').fill('Ps 51:12');
    await expect(shown(page, /Skapa i mig/)).toBeVisible();
    await press(page, 'Lägg till Psalm 51:12');
    await expect(shown(page, /^Psalm 51:12$/)).toBeVisible();
    await page.getByRole('textbox').fill('51:10');
    await expect(shown(page, /^Psalm 51:12$/)).toBeHidden();
    await page.getByRole('textbox').fill('51:12');
    await expect(shown(page, /^Psalm 51:12$/)).toBeVisible();
    await page.setViewportSize(TABLET);
    await expect(
      page.getByRole('heading', { name: 'Psalm 51:12' }),
    ).toBeVisible();
  });
});
