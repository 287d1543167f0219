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

test('an answered prayer appears in the timeline with its date', async ({
  openApp,
}) => {
  const page = await openApp({ time: '2027-01-07T09:00' });
  await openTab(page, 'Pray');
  await button(page, 'Create my key').waitFor();
  await checkScreen(page, 'vault-setup');
  await press(page, 'Create my key');
  await expect(shown(page, 'nobody can recover your prayers')).toBeVisible();
  await checkScreen(page, 'vault-code');
  await press(page, 'I have saved it');
  await expect(shown(page, 'Who is on your heart?')).toBeVisible();
  await checkScreen(page, 'pray-empty');

  for (const title of ['Mom', 'A new job']) {
    await press(page, 'New card');
    await field(page, 'Title').fill(title);
    await press(page, 'Save');
  }
  await press(page, /A new job/);
  await press(page, 'Mark answered');
  await field(page, 'How was it answered?').fill('I start on Monday.');
  await checkScreen(page, 'pray-answer');
  await press(page, 'Save');
  await press(page, 'Back');
  await expect(button(page, /Mom/)).toBeVisible();
  await expect(button(page, /A new job/)).toBeHidden();

  await page.getByRole('tab', { name: 'Answered' }).click();
  await expect(shown(page, 'Answered Timeline')).toBeVisible();
  await expect(
    button(page, /Jan 7, 2027.*A new job.*I start on Monday/i),
  ).toBeVisible();
  await expect(button(page, /Mom/)).toBeHidden();
  await checkScreen(page, 'pray-timeline');
});
