import { attachBlocker } from '../../../dev/blockerInBrowser.js';
import { setUpVault } from '../../../dev/setUpVault.js';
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

test('5. praying one card unlocks apps for the break, and then they relock', async ({
  openApp,
}) => {
  const page = await openApp({
    time: '2027-01-07T09:00',
    fill: async account => {
      await setUpVault(account);
      await account.habits.choose([{ kind: 'prayer' }]);
      await account.prayer.saveCard({ title: 'Our neighbours' });
    },
  });
  const blocker = await attachBlocker(page);
  const locked = async () => {
    const now = await page.evaluate(() => Date.now());
    return ['Chatter', 'Clips', 'Tiles', 'example.com'].filter(name =>
      blocker.blocks(name, now),
    );
  };
  const chosen = ['Chatter', 'Clips', 'example.com'];

  await openTab(page, 'More');
  await press(page, /^Focus Blocking/);
  await press(page, /^Apps and categories/);
  await page.getByRole('checkbox', { name: /^Social/ }).click();
  await page.getByRole('checkbox', { name: 'Clips', exact: true }).click();
  await checkScreen(page, 'focus-apps');
  await press(page, 'Done');
  await field(page, 'Websites').fill('not a site');
  await press(page, 'Add website');
  await expect(shown(page, 'needs its ending')).toBeVisible();
  await field(page, 'Websites').fill(' HTTPS://WWW.Example.com/watch?v=1 ');
  await page.getByRole('switch', { name: /^Only at set times/ }).click();
  await press(page, 'Decrease: Minutes');
  await press(page, 'Turn on blocking');
  await checkScreen(page, 'focus-disclosure');
  await press(page, 'Agree and open settings');
  await expect(button(page, 'Turn off blocking')).toBeVisible();
  await checkScreen(page, 'focus');
  expect(await locked()).toEqual(chosen);

  await press(page, 'Back');
  await openTab(page, 'Today');
  await checkScreen(page, 'today-locked');
  await press(page, 'Earn a break');
  await expect(shown(page, 'Our neighbours')).toBeVisible();
  await checkScreen(page, 'earn-prayer');
  await press(page, 'Amen');
  await checkScreen(page, 'earn-earned');
  expect(await locked()).toEqual(chosen);
  await press(page, 'Start 4-minute break');

  await expect(page.getByRole('timer')).toHaveText(/^(4:00|3:\d\d)$/);
  await expect(button(page, 'Earn a break')).toBeHidden();
  await expect(shown(page, '1 left today')).toBeVisible();
  await checkScreen(page, 'today-break');
  await page.clock.fastForward('02:00');
  expect(await locked()).toEqual([]);
  await page.clock.fastForward('02:00');
  expect(await locked()).toEqual(chosen);
  await expect(button(page, 'Earn a break')).toBeVisible();

  await page.getByRole('checkbox', { name: 'Prayer done' }).click();
  await expect(button(page, 'Mark as done')).toBeDisabled();
  await page.clock.fastForward(10000);
  await press(page, 'Mark as done');
  await expect(shown(page, 'All done')).toBeVisible();
  await expect.poll(locked).toEqual([]);
  await page.close();
  expect(blocker.blocks('Clips', '2027-01-08T05:59')).toBe(false);
  expect(blocker.blocks('Clips', '2027-01-08T06:00')).toBe(true);
});
