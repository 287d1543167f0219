import { setUpVault } from '../../dev/setUpVault.js';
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

const fill = async account => {
  await setUpVault(account);
  await account.prayer.saveCard({ title: 'Mom', body: 'Peace before Friday' });
};

test('a whole fast, and a weekly one that ends early', async ({ openApp }) => {
  const page = await openApp({ fill, time: '2027-01-07T09:00' });
  await openTab(page, 'More');
  await press(page, 'Fasting');
  await page.getByRole('tab', { name: 'History' }).click();
  await press(page, 'Plan a fast');

  await press(page, /24 hours/);
  await expect(shown(page, 'Ask a doctor first')).toBeVisible();
  await press(page, 'Ends: Fri Jan 8');
  await press(page, 'Wednesday, January 6');
  await expect(shown(page, 'Choose an end that comes after')).toBeVisible();
  await expect(button(page, 'Save')).toBeDisabled();
  await press(page, 'Ends: Wed Jan 6');
  await press(page, 'Friday, January 8');
  await field(page, 'Purpose').fill('For Mom’s surgery');
  await field(page, 'Scripture').fill('Hezekiah 4');
  await press(page, /Prayer cards/);
  await page.getByRole('checkbox', { name: 'Mom' }).click();
  await press(page, 'Done');
  await press(page, 'Save');
  await expect(page.getByRole('alert')).toBeVisible();
  await checkScreen(page, 'fast-editor');
  await field(page, 'Scripture').fill('Psalm 27:14');
  await press(page, 'Save');
  await expect(page.getByRole('timer')).toContainText(/23:5\d:\d\d/);
  await press(page, 'Pray now');
  await press(page, 'Amen');
  await press(page, 'Done');

  await page.clock.setSystemTime(new Date('2027-01-07T18:30'));
  await page.reload();
  await expect(page.getByRole('timer')).toContainText(/14:[23]\d:\d\d/);
  await checkScreen(page, 'fast-running');
  await page.clock.setSystemTime(new Date('2027-01-08T09:30'));
  await press(page, 'Reflect and finish');
  await field(page, 'Reflection').fill('He gave me peace.');
  await press(page, 'Finish fast');
  await expect(shown(page, 'You fasted for 24 hours')).toBeVisible();

  await press(page, 'Back');
  await openTab(page, 'More');
  await press(page, 'Fasting');
  await press(page, /A weekly day/);
  await expect(shown(page, 'Every Friday, for 12 hours.')).toBeVisible();
  await press(page, 'Save');
  await press(page, 'Edit');
  await field(page, 'Purpose').fill('For our church');
  await press(page, 'Save');
  await press(page, 'Back');
  await button(page, 'Open my fast').waitFor();
  await checkScreen(page, 'fasting');
  await press(page, 'Open my fast');
  await press(page, 'End early');
  await press(page, 'Finish fast');
  await expect(shown(page, /You fasted for 3 hours 3\d minutes/)).toBeVisible();
  await press(page, 'Delete this fast');
  await press(page, 'Undo');
  await expect(button(page, /Starts Friday, January 15/)).toBeVisible();

  await page.getByRole('tab', { name: 'History' }).click();
  await expect(
    button(page, /A weekly day.*Jan 8.*For our church/),
  ).toBeVisible();
  await press(page, /24 hours.*Jan 7/);
  await expect(shown(page, 'He gave me peace.')).toBeVisible();
  await checkScreen(page, 'fast-finished');

  await press(page, 'Back');
  await page.getByRole('tab', { name: 'Fasts' }).click();
  await press(page, /Media fast/);
  await field(page, 'Giving up').fill('The news');
  await press(page, 'Close');
  await page.clock.setSystemTime(new Date('2027-01-10T09:30'));
  await press(page, /Media fast/);
  await expect(field(page, 'Giving up')).toHaveValue('The news');
  await expect(button(page, 'Starts: Sun Jan 10')).toBeVisible();
});
