import { habits } from '../../dev/demo/habits.js';
import { memory } from '../../dev/demo/memory.js';
import {
  checkScreen,
  expect,
  openTab,
  press,
  shown,
  test,
} from './support/fixtures.js';
import { signUpForEveryHabit } from './support/walk.js';

const fill = async account => {
  await habits(account);
  await memory(account);
};

test('habits are ticked, reordered and rolled over at midnight', async ({
  openApp,
}) => {
  const page = await openApp({ fill, time: '2027-01-07T23:50' });
  await expect(shown(page, '3 left today')).toBeVisible();
  await expect(page.getByLabel('Streak: 12 days')).toBeVisible();
  await checkScreen(page, 'today');

  await press(page, 'Edit habits');
  await press(page, 'Move Scripture memory up');
  await checkScreen(page, 'habit-settings');
  await press(page, 'Back');
  await expect(shown(page, 'Next: Scripture memory')).toBeVisible();

  for (const habit of ['Bible plan', 'Scripture memory', 'Prayer']) {
    await page.getByRole('checkbox', { name: `${habit} done` }).click();
    await expect(
      page.getByRole('checkbox', { name: `${habit} done` }),
    ).toBeChecked();
  }
  await expect(page.getByLabel('Streak: 13 days')).toBeVisible();

  await page.clock.fastForward('11:00');
  await expect(shown(page, '4 left today')).toBeVisible();
  await expect(page.getByLabel('Streak: 13 days')).toBeVisible();

  await page.getByRole('radio', { name: /January 5/ }).click();
  await page.getByRole('radio', { name: /January 2/ }).click();
  await page.getByRole('checkbox', { name: 'Prayer done' }).click();
  await expect(page.getByLabel('Streak: 5 days')).toBeVisible();
});

test('settings change the language, and signing out returns to the start', async ({
  openApp,
}) => {
  const page = await openApp({ fill });
  await openTab(page, 'Memorize');
  await expect(shown(page, '3 verses due')).toBeVisible();
  await checkScreen(page, 'memorize');
  await openTab(page, 'More');
  await checkScreen(page, 'more');
  await press(page, 'Settings');
  await press(page, /^Language/);
  await page.getByRole('radio', { name: 'Svenska' }).click();
  await checkScreen(page, 'settings');

  await press(page, 'Logga ut');
  await checkScreen(page, 'sign-out');
  await press(page.getByRole('dialog'), 'Logga ut');
  await expect(shown(page, 'Skapa konto')).toBeVisible();
});

test('Back after the setup stays on Today, under its own address', async ({
  server,
  newPage,
}) => {
  const page = await newPage();
  await signUpForEveryHabit(page, server.url);
  await expect(page).toHaveURL(/\/today$/);
  // Drawing a screen ahead also rewrites the address, so that must be over.
  await expect(page.getByLabel('Choose a date')).toHaveCount(5);
  await expect(page.getByText('Reading plans')).toBeAttached();

  await page.goBack();
  await expect(page).toHaveURL(/\/today$/);
  await openTab(page, 'More');
  await expect(page).toHaveURL(/\/more$/);
  await page.goBack();
  await expect(shown(page, 'Your habits')).toBeVisible();
});
