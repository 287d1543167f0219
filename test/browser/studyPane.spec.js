import { TABLET } from './support/chromium.js';
import {
  button,
  checkScreen,
  expect,
  field,
  needPacks,
  openTab,
  press,
  shown,
  test,
} from './support/fixtures.js';
import { openChapter, switchTranslation, tab } from './support/readerSteps.js';

const pane = page => page.getByRole('complementary', { name: 'Study pane' });
const paneTitle = page => pane(page).getByRole('heading', { level: 2 }).first();
const download = page =>
  pane(page)
    .getByRole('button', { name: /^Download/ })
    .click();

const fold = async (page, viewport, hinge) => {
  const devTools = await page.context().newCDPSession(page);
  await devTools.send('Emulation.setDeviceMetricsOverride', {
    ...viewport,
    deviceScaleFactor: 1,
    mobile: false,
    displayFeature: { ...hinge, maskLength: 34 },
  });
};

test('beside the text, the pane follows the verse in view and keeps off a hinge', async ({
  openApp,
}) => {
  const page = await openApp({ viewport: TABLET });
  await openTab(page, 'Bible');
  await expect(paneTitle(page)).toHaveText('John 1:1');
  const { y } = await button(page, 'Verse 19').boundingBox();
  await page.mouse.move(400, 400);
  await button(page, 'Verse 51').waitFor();
  await page.mouse.wheel(0, y - 85);
  await expect(paneTitle(page)).toHaveText('John 1:19');
  await press(page, 'Next verse');
  await expect(paneTitle(page)).toHaveText('John 1:20');
  await button(page, 'Verse 20').focus();
  await expect(async () => {
    await page.keyboard.press('ArrowUp');
    await expect(paneTitle(page)).not.toHaveText('John 1:20', { timeout: 500 });
  }).toPass({ timeout: 15000 });

  await fold(
    page,
    { width: 1114, height: 720 },
    { orientation: 'vertical', offset: 540 },
  );
  const textEnd = async () => {
    const { x, width } = await page.getByTestId('chapter').boundingBox();
    return x + width;
  };
  await expect.poll(textEnd).toBe(540);
  expect((await pane(page).boundingBox()).x).toBeGreaterThanOrEqual(574);

  await press(page, /^Passage:/);
  await expect
    .poll(async () => (await button(page, 'Close').boundingBox()).x)
    .toBeLessThan(540);
});

test('the verse menu and sheets stay under a hinge that lies across the screen', async ({
  openApp,
}) => {
  const viewport = { width: 360, height: 620 };
  const page = await openApp({ viewport });
  const topOf = async name =>
    (await page.getByRole('heading', { name, exact: true }).boundingBox()).y;
  await openTab(page, 'Bible');
  await fold(page, viewport, { orientation: 'horizontal', offset: 300 });

  await press(page, 'Verse 1');
  expect.soft(await topOf('John 1:1')).toBeGreaterThan(334);
  await press(page, 'Close');
  await press(page, 'Reading options');
  expect(await topOf('Reading options')).toBeGreaterThan(334);
  await press(page, 'Highlights and notes');
  await expect(shown(page, 'No highlights here')).toBeVisible();
});

test("the drawer leaves its verse in view at a chapter's end", async ({
  openApp,
  server,
}) => {
  const page = await openApp();
  await page.goto(`${server.url}/passage/PSA.46.11`);
  await press(page, 'Study pane');
  const topOf = async element => (await element.boundingBox()).y;

  await expect
    .poll(() => topOf(button(page, 'Verse 11')))
    .toBeLessThan((await topOf(page.getByRole('dialog'))) - 60);
  await expect(paneTitle(page)).toHaveText('Psalm 46:11');
});

test.describe('with the library', () => {
  needPacks('bsb', 'wlc', 'crossrefs', 'greek', 'henry-concise', 'easton');

  test('a verse is studied in the drawer, and a reference followed and left', async ({
    openApp,
  }) => {
    const page = await openApp();
    await openTab(page, 'Bible');
    await button(page, 'Translation: BSB').waitFor();
    await openChapter(page, 'John', 3);
    await press(page, 'Reading options');
    await page.getByRole('switch', { name: 'Words of Jesus in red' }).click();
    await expect(shown(page, /Truly, truly, I tell you/)).toHaveCSS(
      'color',
      'rgb(185, 28, 28)',
    );
    await checkScreen(page, 'reading-options');
    await press(page, 'Close');

    await page.getByRole('link', { name: 'Footnote a' }).click();
    await expect(paneTitle(page)).toHaveText('John 3:3');
    await expect(pane(page)).toContainText('born from above');
    await tab(page, 'Commentary').click();
    await download(page);
    await expect(pane(page)).toContainText('Nicodemus');
    await checkScreen(page, 'commentary');
    await tab(page, 'Greek').click();
    await download(page);
    await press(page, /^ἀπεκρίθη/);
    await expect(pane(page)).toContainText('take up the conversation');
    await checkScreen(page, 'greek-words');

    await tab(page, 'Related').click();
    await download(page);
    const reference = pane(page).getByRole('button', { name: /· BSB/ }).first();
    await reference.waitFor();
    await checkScreen(page, 'cross-references');
    await reference.click();
    await expect(page.locator('[aria-current=true]').first()).toBeInViewport();
    await checkScreen(page, 'passage');
    await press(page, 'Back');
    await expect(paneTitle(page)).toHaveText('John 3:3');

    await page.keyboard.press('Escape');
    const link = page.getByRole('link', { name: 'Romans 5:6–11' });
    await link.click();
    await expect(shown(page, /at just the right time/)).toBeInViewport();
    await press(page, 'Back');
    await expect(link).toBeInViewport();
  });

  test('the list of highlights offers a Bible that this device lacks', async ({
    openApp,
  }) => {
    const page = await openApp({
      fill: ({ bible }) => bible.highlight('wlc', 'PSA.51.1', 'blue'),
    });
    await openTab(page, 'Bible');
    await press(page, 'Reading options');
    await press(page, 'Highlights and notes');
    await button(page, /^Download.*Leningrad/).waitFor();
    await checkScreen(page, 'highlights-lacking');
    await press(page, /^Download.*Leningrad/);

    await expect(shown(page, 'Psalm 51:1 (51:3) · WLC')).toBeVisible();
  });

  test("the footnote of a psalm's title opens", async ({ openApp }) => {
    const page = await openApp();
    await openTab(page, 'Bible');
    await button(page, 'Translation: BSB').waitFor();
    await openChapter(page, 'Psalms', 9);
    await page.getByRole('link', { name: 'Footnote a' }).click();
    await expect(pane(page)).toContainText('acrostic');
  });

  test('Hebrew reads right to left, at the same passage under its own numbers', async ({
    openApp,
  }) => {
    const page = await openApp();
    await openTab(page, 'Bible');
    await press(page, 'Translation: BSB');
    await press(page, 'Get more translations');
    await press(page, /^Download.*Leningrad/);
    await press(page, /^Download Easton/);
    await press(page, 'Back');
    await openChapter(page, 'Psalms', 51);
    await checkScreen(page, 'reader-poetry');
    await press(page, 'Verse 1');
    await press(page, 'Compare');
    await expect(shown(page, 'Psalm 51:1 (51:3) · WLC')).toBeVisible();
    await checkScreen(page, 'compare');
    await press(page, 'Back');

    await switchTranslation(page, /WLC/);
    await press(page, 'Verse 3');
    await page.getByRole('checkbox', { name: 'Gold' }).click();
    // Verses 1 and 2 are the psalm's title.
    await expect(button(page, /, Gold$/)).toHaveText(['3']);
    await expect(page.getByTestId('chapter')).toContainText(
      /^Psalm 51\s1\D+2\D+3/,
    );
    await switchTranslation(page, /BSB/);

    await openChapter(page, 'Malachi', 4);
    await switchTranslation(page, /WLC/);
    await expect(button(page, 'Passage: Malachi 3')).toBeVisible();
    await expect(button(page, 'Verse 19')).toBeInViewport();
    await expect(button(page, 'Verse 19')).toHaveCSS('direction', 'rtl');
    await checkScreen(page, 'reader-hebrew');

    await press(page, 'Verse 19');
    await press(page, 'Note');
    await field(page, 'Your note').fill('Healing');
    await press(page, 'Save');
    await press(page, /^Verse 19,/);
    await expect(button(page, /^Malachi 3:19 · .*Healing/)).toBeVisible();
    await press(page, 'Compare');
    await expect(page.getByRole('heading', { level: 1 })).toHaveText(
      'Malachi 3:19',
    );
    await press(page, 'Back');

    await press(page, 'Study pane');
    await tab(page, 'Related').click();
    await download(page);
    await expect(
      button(page, /^Matthew 3:12 · BSB His winnowing fork/i),
    ).toBeAttached();
    await press(page, 'Close');

    await press(page, 'Search the Bible');
    await field(page, 'Words or a reference').fill('בראשית');
    await expect(button(page, /^Genesis 1:1/)).toBeVisible();
    await field(page, 'Words or a reference').fill('melch');
    await press(page, 'Melchizedek');
    await expect(shown(page, /king of righteousness/i)).toBeVisible();
    await checkScreen(page, 'article');
    await press(page, 'Back');
    await field(page, 'Words or a reference').fill('John 1');
    await press(page, 'Go to John 1');
    await expect(shown(page, /John 1 is not part of this text/)).toBeVisible();
    await checkScreen(page, 'reader-lacking');
    await press(page, 'Switch to BSB');
    await expect(shown(page, /^In the beginning was the Word/)).toBeVisible();
  });
});
