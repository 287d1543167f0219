import { TEST_LOGIN } from '../../dev/testLogin.js';
import { TABLET } from './support/chromium.js';
import {
  button,
  expect,
  openTab,
  press,
  shown,
  signIn,
  test,
} from './support/fixtures.js';

const doubleTextSize = async page => {
  const devTools = await page.context().newCDPSession(page);
  await devTools.send('Page.setFontSizes', { fontSizes: { standard: 32 } });
};

/** The words that are broken over two lines, or cut off by their box. */
const findCutWords = root => {
  const texts = document.createTreeWalker(root, window.NodeFilter.SHOW_TEXT);
  const cut = [];
  while (texts.nextNode()) {
    const node = texts.currentNode;
    const { right } = node.parentElement.getBoundingClientRect();
    for (const { 0: word, index } of node.data.matchAll(/\p{L}{2,}/gu)) {
      const range = document.createRange();
      // The first letter's box would take in a soft hyphen on the line above.
      range.setStart(node, index + 1);
      range.setEnd(node, index + word.length);
      const boxes = [...range.getClientRects()];
      if (
        boxes.some(box => box.top !== boxes[0].top || box.right > right + 0.1)
      ) {
        cut.push(word);
      }
    }
  }
  return cut;
};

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
  await doubleTextSize(page);
  await page.reload();

  await openTab(page, 'More');
  await expect(shown(page, 'Reading plans')).toHaveCSS('font-size', '32px');
  const { width } = await button(page, 'Reading plans').boundingBox();
  expect(width).toBeGreaterThan(page.viewportSize().width * 0.9);
});

for (const locale of ['en-US', 'es-ES', 'sv-SE']) {
  test(`large text on a small phone cuts no word of the setup or the tabs in ${locale}`, async ({
    server,
    newPage,
  }) => {
    await server.addAccount(TEST_LOGIN);
    const page = await newPage({
      locale,
      viewport: { width: 320, height: 568 },
    });
    const expectWhole = part =>
      expect.poll(() => part.evaluate(findCutWords)).toEqual([]);
    const [habits, buttons, tabs] = ['checkbox', 'button', 'navigation'].map(
      role => page.getByRole(role),
    );
    await doubleTextSize(page);
    await signIn(page, server.url);

    await habits.first().waitFor();
    for (const habit of await habits.all()) {
      await habit.click();
    }
    await expectWhole(page.locator('body'));
    await buttons.last().click();
    await expect(habits).toHaveCount(0);
    await expectWhole(page.locator('body'));
    await buttons.last().click();
    await expectWhole(tabs);
    await page.setViewportSize(TABLET);
    await page.reload();
    await expectWhole(tabs);
  });
}

for (const [locale, note, study] of [
  ['en-US', 'Note', 'Study'],
  ['es-ES', 'Nota', /^Estudi/],
  ['sv-SE', 'Anteckning', 'Studera'],
]) {
  test(`large text on a small phone cuts no word of the verse menu or the study drawer in ${locale}`, async ({
    openApp,
    server,
  }) => {
    const page = await openApp({
      locale,
      viewport: { width: 320, height: 568 },
    });
    const dock = page.getByRole('dialog');
    await doubleTextSize(page);
    await page.goto(`${server.url}/passage/1TH.5.16`);
    await press(page, /^Vers\S* 16$/);
    await expect(button(page, note)).toBeInViewport({ ratio: 0.5 });

    const spills = await dock
      .getByRole('checkbox')
      .evaluateAll(all => all.map(each => each.scrollWidth - each.clientWidth));
    expect.soft(spills).toEqual([0, 0, 0, 0, 0]);
    expect(await dock.evaluate(findCutWords)).toEqual([]);

    await press(page, study);
    await dock.getByRole('tablist').waitFor();
    expect(await dock.evaluate(findCutWords)).toEqual([]);
  });
}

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
