import fs from 'node:fs';
import { setUpVault } from '../../dev/setUpVault.js';
import {
  button,
  checkScreen,
  choose,
  expect,
  field,
  openTab,
  press,
  shown,
  test,
  waitForOfflineCopy,
} from './support/fixtures.js';
import { giveFile } from './support/files.js';

const readCase = name => fs.readFileSync(`test/cases/imports/${name}`);

test('a list is imported offline, each item to its own destination', async ({
  openApp,
}) => {
  const page = await openApp({
    serviceWorkers: 'allow',
    fill: async account => {
      await setUpVault(account);
      await account.prayer.saveCard({ title: 'mum', body: 'Good sleep' });
      await account.prayer.saveCard({ title: 'Our church', kind: 'topic' });
    },
  });
  await waitForOfflineCopy(page);
  await page.context().setOffline(true);
  await openTab(page, 'Pray');
  await press(page, 'Import prayers');
  await giveFile(page, 'Choose a file', '%PDF-1.7');
  await expect(shown(page, 'This is not a plain text file')).toBeVisible();
  await checkScreen(page, 'import');

  await field(page, 'Your list').fill(String(readCase('notes-headings.txt')));
  await press(page, 'Preview');
  const mum = page.getByRole('checkbox', { name: 'Import Mum' });
  await expect(mum).not.toBeChecked();
  await press(page, /^Youth weekend/);
  await checkScreen(page, 'import-destination');
  await choose(page, 'An existing card');
  await press(page, /^Our church/);
  await checkScreen(page, 'import-preview');
  await press(page, /^The 10:30 service/);
  await choose(page, 'Skip');
  await mum.click();
  await press(page, 'Import 3 items');

  await expect(button(page, /mum.*Good sleep/)).toHaveCount(1);
  await expect(button(page, /Anne-Marie.*exams in June/)).toBeVisible();
  await expect(
    button(page, /Our church.*Youth weekend: safe travel/),
  ).toBeVisible();
  await expect(button(page, /10:30/)).toBeHidden();

  await press(page, 'Import prayers');
  await expect(field(page, 'Your list')).toHaveValue('');
  await giveFile(page, 'Choose a file', readCase('prayermate-ios.json'));
  await press(page, 'Import 3 items');
  await expect(button(page, /Hollis/)).toBeVisible();
  await expect(button(page, 'Import prayers')).toBeVisible();
  await press(page, 'Undo');
  await expect(button(page, /Hollis/)).toBeHidden();
  await expect(button(page, /Anne-Marie/)).toBeVisible();
});
