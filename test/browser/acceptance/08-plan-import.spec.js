import {
  checkScreen,
  expect,
  field,
  openTab,
  press,
  shown,
  test,
} from '../support/fixtures.js';

test('8. a pasted plan makes one day and lists "foo" as unmatched', async ({
  openApp,
}) => {
  const page = await openApp();
  await openTab(page, 'More');
  await press(page, 'Reading plans');
  await checkScreen(page, 'plans-empty');
  await press(page, 'Choose a plan');
  await press(page, /^Import a plan/);

  await field(page, 'The plan’s text').fill('foo');
  await checkScreen(page, 'import');
  await press(page, 'Find passages');
  await expect(shown(page, 'No passages found')).toBeVisible();

  await press(page, 'Edit the text');
  await field(page, 'The plan’s text').fill('Day 1: Gen 1-2\nfoo');
  await press(page, 'Find passages');
  await expect(shown(page, '1 day found')).toBeVisible();
  await expect(shown(page, '1 unmatched line')).toBeVisible();
  await expect(shown(page, /^foo$/)).toBeVisible();
  await checkScreen(page, 'import-preview');

  await press(page, 'Continue');
  await press(page, 'Start plan');
  await expect(shown(page, '0 / 1 days')).toBeVisible();
  await expect(shown(page, 'Genesis 1–2')).toBeVisible();
});
