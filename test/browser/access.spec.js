import {
  button,
  expect,
  openTab,
  press,
  shown,
  test,
} from './support/fixtures.js';

test('the keyboard and Back keep their place, and the page names its language', async ({
  openApp,
}) => {
  const page = await openApp();
  const sheet = page.getByRole('dialog');

  await openTab(page, 'More');
  await page.keyboard.press('Shift+Tab');
  await button(page, 'Settings').press('Enter');
  await button(page, /^Language/).press('Enter');
  await sheet.getByRole('radio').last().press('Tab');
  await expect(page.locator('[role=main] :focus')).toHaveCount(0);
  await page.keyboard.press('Escape');
  await expect(button(page, /^Language/)).toBeFocused();
  await page.goBack();
  await expect(button(page, 'Settings')).toBeFocused();

  await openTab(page, 'Bible');
  await press(page, /^Passage:/);
  await expect(sheet).toBeVisible();
  await page.goBack();
  await expect(sheet).toBeHidden();

  await press(page, 'Settings');
  await press(page, /^Language/);
  await page.getByRole('radio', { name: 'Svenska' }).click();
  await expect(page.locator('html')).toHaveAttribute('lang', 'sv');
});

test("text follows the browser's font size, and tiles make room", async ({
  openApp,
}) => {
  const page = await openApp();
  const devTools = await page.context().newCDPSession(page);
  await devTools.send('Page.setFontSizes', { fontSizes: { standard: 32 } });
  await page.reload();

  await openTab(page, 'More');
  await expect(shown(page, 'Reading plans')).toHaveCSS('font-size', '32px');
  const { width } = await button(page, 'Reading plans').boundingBox();
  expect(width).toBeGreaterThan(page.viewportSize().width * 0.9);
});

test('Tab leads into a screen that has just opened', async ({ openApp }) => {
  const page = await openApp();
  await openTab(page, 'More');
  const opener = await button(page, /journal/i).elementHandle();
  await opener.press('Enter');

  // A test browser has no address bar to stop at, so the order is checked too.
  const comesAfter = await button(page, 'Back').evaluate(
    (back, other) =>
      other.compareDocumentPosition(back) === back.DOCUMENT_POSITION_FOLLOWING,
    opener,
  );
  expect(comesAfter).toBe(true);
  await page.keyboard.press('Tab');
  await expect(button(page, 'Back')).toBeFocused();
});
