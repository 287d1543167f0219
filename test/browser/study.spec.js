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

needPacks('crossrefs', 'henry-concise', 'greek');

test('a verse is asked about, a slow server is given up on, and the thread is saved', async ({
  openApp,
  server,
}) => {
  const page = await openApp();
  await page.goto(`${server.url}/bible`);
  await shown(page, /In the beginning was the Word/).click({ delay: 700 });
  await press(page, 'Ask about this');
  await press(page, 'What does this passage mean?');
  await expect(shown(page, /Concise Commentary, John 1/)).toBeVisible({
    timeout: 15000,
  });
  await expect(button(page, 'Genesis 1:1')).toBeVisible();
  await checkScreen(page, 'study-answer');

  await field(page, 'Your question').fill('x'.repeat(2001));
  await expect(shown(page, /up to 2000 characters/)).toBeVisible();
  await expect(button(page, 'Send')).toBeDisabled();

  await page.route('**/study', () => {});
  await field(page, 'Your question').fill('Who is the Word?');
  await page.keyboard.press('Enter');
  await expect(shown(page, 'Searching the Scriptures…')).toBeInViewport();
  await expect(shown(page, 'Study help needs a connection')).toBeInViewport({
    timeout: 20000,
  });
  await page.unroute('**/study');

  await page.goto(`${server.url}/ai-study`);
  const thread = button(page, /^What does this passage mean\?.*John 1:1/);
  await expect(thread).toBeVisible();
  await checkScreen(page, 'study');
  await press(page, /^Delete/);
  await expect(thread).toBeHidden();
  await press(page, 'Undo');
  await thread.click();
  await expect(
    page.getByText('From the library, not from a model'),
  ).toHaveCount(2);
});
