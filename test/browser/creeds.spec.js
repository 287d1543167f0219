import {
  button,
  checkScreen,
  expect,
  field,
  needPacks,
  press,
  shown,
  test,
} from './support/fixtures.js';

needPacks('creeds');

test('a catechism is found, practised and read daily', async ({ openApp }) => {
  const page = await openApp({
    fill: ({ habits }) => habits.choose([{ kind: 'creed' }]),
  });
  await press(page, /^Creeds and catechisms/);
  await expect(shown(page, 'The Nicene Creed')).toBeVisible();
  await checkScreen(page, 'creeds');

  await field(page, 'Search the creeds').fill('"what is adoption"');
  await expect(shown(page, 'results')).toBeVisible();
  await checkScreen(page, 'creeds-search');
  await press(page, /^Westminster Shorter Catechism · Question 34/);
  await expect(shown(page, /^Adoption is an act/)).toBeInViewport();

  await press(page, 'Contents');
  await press(page, /^What is the chief end of man/);
  await press(page, 'Hide answers');
  await expect(shown(page, 'is to glorify God')).toBeHidden();
  await button(page, 'Show the answer').first().click();
  await expect(shown(page, 'is to glorify God')).toBeVisible();
  await button(page, 'Proof texts').click();
  await expect(shown(page, /do (it )?all to the glory of God/)).toBeVisible();
  await checkScreen(page, 'creed');

  await press(page, 'Read daily');
  await press(page, 'Increase: Questions a day');
  await press(page, 'Start plan');
  await expect(shown(page, '0 / 54 days')).toBeVisible();
  await page.goto(new URL('/today', page.url()).href);
  await press(page, /^Creeds and catechisms Day 1 · Questions 1–2/);
  await expect(shown(page, 'What rule hath God given')).toBeVisible();
  await checkScreen(page, 'creed-day');
  await press(page, 'Finish day 1');
  await expect(shown(page, 'All done')).toBeVisible();
});
