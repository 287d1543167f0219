import {
  button,
  checkScreen,
  expect,
  field,
  openTab,
  press,
  shown,
  test,
  waitForOfflineCopy,
} from './support/fixtures.js';
import { removeVoices } from './support/listening.js';
import { openChapter, switchTranslation, tab } from './support/readerSteps.js';

const GOLD = 'rgb(253, 235, 168)';
const JOHN_1_1 = /^In the beginning was the Word/;
const JOHN_1_2 = /^The same was in the beginning/;

const heading = (page, name) =>
  page.getByRole('heading', { name, exact: true });

test('a range is copied, highlighted and noted, and a second browser lists the marks', async ({
  openApp,
}) => {
  const page = await openApp({
    permissions: ['clipboard-read', 'clipboard-write'],
  });
  await openTab(page, 'Bible');
  await shown(page, JOHN_1_1).hover();
  await page.mouse.down();
  await page.getByRole('dialog', { name: 'John 1:1' }).waitFor();
  await page.mouse.up();
  await shown(page, JOHN_1_2).click();
  await checkScreen(page, 'verse-menu');
  await press(page, 'Copy');
  expect(await page.evaluate(() => navigator.clipboard.readText())).toMatch(
    /^In the beginning.*with God\.\nJohn 1:1–2 WEB$/,
  );

  await press(page, 'Verse 1');
  await press(page, 'Verse 2');
  await page.getByRole('checkbox', { name: 'Gold' }).click();
  await expect(shown(page, JOHN_1_2)).toHaveCSS('background-color', GOLD);

  await press(page, 'Verse 4');
  await press(page, 'Note');
  await field(page, 'Your note').fill('Life and light');
  await checkScreen(page, 'note');
  await page.reload();
  await expect(field(page, 'Your note')).toHaveValue('Life and light');
  const sent = page.waitForResponse('**/sync/notes');
  await press(page, 'Save');
  await sent;

  const second = await openApp();
  await openTab(second, 'Bible');
  await expect(shown(second, JOHN_1_1)).toHaveCSS('background-color', GOLD);
  await expect(button(second, 'Verse 4, has a note')).toBeVisible();
  await checkScreen(second, 'reader');
  await press(second, 'Reading options');
  await press(second, 'Highlights and notes');
  await expect(
    button(second, /^John 1:1–2 · WEB In the beginning/i),
  ).toBeVisible();
  await checkScreen(second, 'highlights');
  await tab(second, 'Notes').click();
  await field(second, 'Search your notes').fill('LIGHT');
  await expect(button(second, /^John 1:4 Life and light/)).toBeVisible();
  await checkScreen(second, 'notes');
  await field(second, 'Search your notes').fill('dark');
  await expect(shown(second, 'No notes here')).toBeVisible();
});

test('a range over an omitted verse says so, and leaves no highlight on it', async ({
  openApp,
}) => {
  const page = await openApp();
  const blue = page.getByRole('checkbox', { name: 'Blue' });
  await openTab(page, 'Bible');
  await openChapter(page, 'Luke', 17);
  await press(page, 'Verse 35');
  await press(page, 'Verse 37');
  await shown(page, 'This translation leaves out Luke 17:36.').waitFor();
  await blue.click();
  for (const number of [35, 37]) {
    await press(page, `Verse ${number}, Blue`);
    await blue.click();
  }

  await press(page, 'Reading options');
  await press(page, 'Highlights and notes');
  await expect(shown(page, 'No highlights here')).toBeVisible();
});

test('the place holds through a new translation, a new size and a restart', async ({
  openApp,
}) => {
  const page = await openApp();
  await openTab(page, 'Bible');
  await press(page, /^Passage:/);
  await expect(button(page, 'John')).toBeInViewport();
  await checkScreen(page, 'book-picker');
  await press(page, 'Close');
  await openChapter(page, 'Psalms', 117);
  await page.getByRole('checkbox', { name: 'I read Psalm 117 today' }).click();
  await expect(page.getByRole('checkbox', { name: /^I read/ })).toBeChecked();
  await checkScreen(page, 'chapter-end');
  await press(page, 'Next chapter: Psalm 118');
  await page.mouse.move(320, 400);
  await page.mouse.down();
  await page.mouse.move(80, 400, { steps: 6 });
  await page.mouse.up();
  await expect(heading(page, 'Psalm 119')).toBeVisible();

  const verse = button(page, 'Verse 105');
  const distanceFromTop = async () =>
    Math.abs((await verse.boundingBox())?.y - 100);
  await page.mouse.wheel(0, (await verse.boundingBox()).y - 75);
  await expect(tab(page, 'Today')).toBeHidden();
  await expect(button(page, /^Passage:/)).not.toBeInViewport();
  await page.mouse.wheel(0, -10);
  await expect(tab(page, 'Today')).toBeInViewport({ ratio: 1 });

  await switchTranslation(page, /King James/);
  await expect(shown(page, /a lamp unto my feet/)).toBeInViewport();
  await press(page, 'Reading options');
  await press(page, 'Increase: Text size');
  await page.getByRole('radio', { name: 'Wide' }).click();
  await expect(shown(page, /a lamp unto my feet/)).toHaveCSS(
    'line-height',
    '38px',
  );
  await expect.poll(distanceFromTop).toBeLessThan(60);

  await page.reload();
  await button(page, 'Verse 1').waitFor();
  await expect.poll(distanceFromTop).toBeLessThan(60);
  await expect(shown(page, /^is$/)).toHaveCSS('font-family', 'Literata-Italic');
});

test('a chapter opened at a verse moves only as the reader scrolls it', async ({
  openApp,
  server,
}) => {
  const page = await openApp();
  // Turns the wheel while the other rows arrive, and gives how far the verse moved in all.
  const travel = async (passage, turns) => {
    await page.goto(`${server.url}/search`);
    await field(page, 'Words or a reference').fill(passage);
    const places = await page.evaluateHandle(() => {
      const seen = [];
      const watch = () => {
        const verse = document.querySelector(
          '[data-testid=chapter] [aria-current=true]',
        );
        if (verse) {
          seen.push(verse.getBoundingClientRect().y);
        }
        requestAnimationFrame(watch);
      };
      watch();
      return seen;
    });
    await press(page, /^Go to/);
    await page.waitForFunction(seen => seen.length > 0, places);
    for (const distance of turns) {
      await page.mouse.wheel(0, distance);
    }
    await heading(page, passage.split(':')[0]).waitFor();
    await button(page, /^Next chapter/).waitFor();
    return places.evaluate(seen => seen[0] - seen.at(-1));
  };

  expect(await travel('Psalm 119:105', Array(20).fill(20))).toBeCloseTo(
    400,
    -1,
  );
  expect(await travel('Psalm 119:105', [-50, -50])).toBeGreaterThan(-105);
  expect(await travel('Psalm 119:174', [])).toBeCloseTo(0, -1);
  // One paragraph of eight screens, most of which is drawn later.
  for (const verse of [5, 20, 50]) {
    expect(await travel(`1 Kings 7:${verse}`, [])).toBeCloseTo(0, -1);
  }
});

test('a verse deep in a long paragraph opens clear of the header', async ({
  openApp,
  server,
}) => {
  const page = await openApp();
  // A list of long names, whose lines hold fewer letters than the rest.
  for (const number of [15, 23]) {
    await page.goto(`${server.url}/passage/NUM.33.${number}`);
    await button(page, /^Next chapter/).waitFor();
    const header = await button(page, 'Back').boundingBox();
    const verse = await button(page, `Verse ${number}`).boundingBox();

    expect(verse.y).toBeGreaterThan(header.y + header.height);
    expect(verse.y).toBeLessThan(200);
  }
});

test('Share copies the verse only where the browser cannot share', async ({
  openApp,
}) => {
  const page = await openApp({
    permissions: ['clipboard-read', 'clipboard-write'],
  });
  const copiedBySharing = async verse => {
    await press(page, verse);
    await press(page, 'Share');
    await expect(page.getByRole('dialog')).toBeHidden();
    return page.evaluate(() => navigator.clipboard.readText());
  };
  await openTab(page, 'Bible');
  await page.evaluate(() => {
    navigator.share = undefined;
  });
  expect(await copiedBySharing('Verse 1')).toMatch(/\nJohn 1:1 WEB$/);

  await page.evaluate(() => {
    navigator.share = async ({ text }) => {
      window.offered = text;
      throw new window.DOMException('Share canceled', 'AbortError');
    };
  });
  expect(await copiedBySharing('Verse 2')).toMatch(JOHN_1_1);
  expect(await page.evaluate(() => window.offered)).toMatch(JOHN_1_2);
});

test('only the chapter in the player is set verse by verse', async ({
  openApp,
  server,
}) => {
  const page = await openApp();
  const numberColumns = () =>
    button(page, /^Verse \d/).evaluateAll(
      numbers =>
        new Set(numbers.map(each => each.getBoundingClientRect().x)).size,
    );
  await removeVoices(page);
  await page.goto(`${server.url}/passage/JHN.2`);
  await press(page, 'Listen to John 2');
  await page.getByTestId('spoken-verse').waitFor();
  expect(await numberColumns()).toBe(1);

  await openChapter(page, 'John', 4);
  await heading(page, 'John 4').waitFor();
  expect(await numberColumns()).toBeGreaterThan(1);
});

test('search works offline as you type, and Back returns to it', async ({
  openApp,
}) => {
  const page = await openApp({ serviceWorkers: 'allow' });
  await openTab(page, 'Bible');
  await switchTranslation(page, /King James/);
  await waitForOfflineCopy(page);
  await page.context().setOffline(true);
  await press(page, 'Search the Bible');
  const query = field(page, 'Words or a reference');
  await query.pressSequentially('sheph');
  await expect(button(page, /^Genesis 46:32/)).toBeVisible();
  await expect(shown(page, /^shepherds$/)).toHaveCSS('background-color', GOLD);
  await checkScreen(page, 'search');

  const onLaterPage = button(page, /^Psalm 23:1/);
  await page.mouse.move(200, 500);
  await expect(async () => {
    await page.mouse.wheel(0, 300);
    // A row that is drawn below the screen may yet be reused for another verse.
    await expect(onLaterPage).toBeInViewport({ ratio: 1, timeout: 300 });
  }).toPass({ intervals: [50] });
  await onLaterPage.click();
  await button(page, 'Passage: Psalm 23').waitFor();
  await press(page, 'Back');
  await expect(onLaterPage).toBeInViewport();

  await page.getByRole('radio', { name: /^NT/ }).click();
  await expect(button(page, /^Matthew 9:36/)).toBeVisible();
  await page.getByRole('radio', { name: 'Book' }).click();
  await page.getByRole('radio', { name: 'John · 5' }).click();
  await query.fill('"good shepherd"');
  await expect(shown(page, '2 verses')).toBeVisible();
  await press(page, /^John 10:14/);
  await expect(button(page, 'Verse 14')).toHaveAttribute(
    'aria-current',
    'true',
  );
  await expect(button(page, 'Verse 14')).toBeInViewport();
  await press(page, 'Back');

  await query.fill('zebra');
  await expect(shown(page, 'No verses found')).toBeVisible();
  await press(page, 'Clear');
  await expect(query).toHaveValue('');
  await expect(shown(page, /^Type some words/)).toBeVisible();
  await query.fill('Uppenbarelseboken 21:4');
  await expect(button(page, 'Go to Revelation 21:4')).toBeVisible();
  await query.fill('Hechos 8:37');
  await query.press('Enter');
  await switchTranslation(page, /World English/);
  await expect(
    shown(page, 'This translation leaves out Acts 8:37.'),
  ).toBeVisible();
  await switchTranslation(page, /King James/);
  await press(page, 'Verse 37');
  await press(page, 'Compare');
  const card = name => page.getByRole('group', { name });
  await expect(card(/King James/)).toContainText('If thou believest');
  await expect(card(/World English/)).toContainText('has no such verse');
});

test("a long book's name fits the header of a small phone", async ({
  openApp,
  server,
}) => {
  const page = await openApp({ viewport: { width: 320, height: 568 } });
  await page.goto(`${server.url}/passage/1TH.5.16`);
  const name = button(page, /^Passage:/).getByText('1 Thessalonians');
  await button(page, /^Translation:/).waitFor();

  await expect
    .poll(() => name.evaluate(text => text.scrollWidth - text.clientWidth))
    .toBe(0);
});
