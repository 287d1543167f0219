import {
  checkScreen,
  expect,
  fillSignUp,
  press,
  shown,
  test,
} from '../support/fixtures.js';

test('1. a new user who enables three habits has 3 left today', async ({
  server,
  newPage,
}) => {
  const page = await newPage();
  await page.goto(server.url);
  await expect(shown(page, 'Planted by streams of water')).toBeVisible();
  await checkScreen(page, 'welcome');

  await press(page, 'Create account');
  await fillSignUp(page);
  await checkScreen(page, 'create-account');
  await press(page, 'Create account');

  for (const name of [/^Bible plan/, /^Scripture memory/, /^Prayer/]) {
    await page.getByRole('checkbox', { name }).click();
  }
  await checkScreen(page, 'pick-habits');
  await press(page, 'Continue');
  await press(page, 'Reminder for Prayer: Off');
  await page.getByRole('radio', { name: /^8\sAM/ }).click();
  await checkScreen(page, 'pick-time');
  await press(page, /^Set to 8:00/);
  await checkScreen(page, 'pick-reminders');
  await press(page, 'Start today');

  await expect(shown(page, '3 left today')).toBeVisible();
  await expect(page.getByRole('checkbox', { checked: false })).toHaveCount(3);
  await expect(page.getByLabel('Streak: 0 days')).toBeVisible();
});
