import path from 'node:path';
import { bibleParts } from '../../content/bible/bibleParts.js';
import { readUsfm } from '../../content/bible/readUsfm.js';
import { openShelf } from '../../content/packShelf.js';
import {
  button,
  checkScreen,
  expect,
  needPacks,
  openTab,
  press,
  shown,
  test,
} from './support/fixtures.js';

const publish = (server, words) =>
  openShelf(path.join(server.folder, 'packs')).build({
    id: 'own',
    kind: 'bible',
    title: 'Our Own Bible',
    abbreviation: 'OWN',
    language: 'en',
    licence: 'Used by permission',
    attribution: '© Our press',
    readParts: () =>
      bibleParts({
        language: 'en',
        ...readUsfm([`\\id JHN \\c 1 \\p \\v 1 ${words}`]),
      }),
  });

test('a download is cancelled, retried, updated, read offline and removed', async ({
  server,
  openApp,
}) => {
  await publish(server, 'The first edition.');
  const page = await openApp({
    serviceWorkers: 'block',
  });
  await openTab(page, 'Bible');
  await expect(shown(page, /In the beginning/)).toBeVisible();
  await openTab(page, 'More');
  await press(page, 'Downloads');

  await page.route('**/own-*.pack*', () => {}, { times: 1 });
  await Promise.all([
    page.waitForRequest(/own-/),
    press(page, 'Download Our Own Bible'),
  ]);
  await expect(
    page.getByRole('progressbar', { name: 'Our Own Bible' }),
  ).toBeVisible();
  await checkScreen(page, 'downloads-moving');
  await press(page, 'Cancel downloading Our Own Bible');

  await page.route(
    '**/own-*.pack*',
    route => route.fulfill({ body: 'noise' }),
    {
      times: 1,
    },
  );
  await press(page, 'Download Our Own Bible');
  await expect(shown(page, /arrived damaged/)).toBeVisible();
  await press(page, 'Download Our Own Bible');
  await expect(button(page, 'Remove Our Own Bible')).toBeVisible();

  await publish(server, 'The second edition.');
  await press(page, 'Credits and licences');
  for (const credit of ['© Our press', 'Literata', 'Font Awesome Free']) {
    await expect(shown(page, credit)).toBeVisible();
  }
  await checkScreen(page, 'credits');
  await press(page, 'Back');
  await press(page, 'Update Our Own Bible');
  await expect(shown(page, /Downloaded/)).toBeVisible();
  await press(page, 'Back');

  await page.context().setOffline(true);
  await openTab(page, 'Bible');
  await press(page, 'Translation: WEB');
  await page.getByRole('radio', { name: /Our Own Bible/ }).click();
  await expect(shown(page, 'The second edition.')).toBeVisible();
  await openTab(page, 'More');
  await press(page, 'Downloads');
  await expect(shown(page, /Connect to see/)).toBeVisible();
  await press(page, 'Remove Our Own Bible');
  await checkScreen(page, 'downloads-remove');
  await press(page, 'Remove');
  await expect(button(page, 'Download Our Own Bible')).toBeVisible();
});

test('a text that the server lacks is explained without a command', async ({
  openApp,
}) => {
  const page = await openApp({ serviceWorkers: 'block' });
  const missing = [{ id: 'creeds', kind: 'creeds', title: 'Creeds' }];
  await page.route('**/packs', route =>
    route.fulfill({ json: { packs: [], building: [], missing } }),
  );
  const advice = 'Ask whoever looks after it to add what is missing.';
  await openTab(page, 'More');
  await press(page, 'Downloads');
  await expect(shown(page, 'Your server lacks some texts')).toBeVisible();
  await expect(shown(page, advice)).toBeVisible();
  await checkScreen(page, 'downloads-missing');

  await press(page, 'Back');
  await press(page, /^Creeds/);
  await expect(shown(page, /does not have this text/)).toBeVisible();
  await expect(shown(page, advice)).toBeVisible();
  await checkScreen(page, 'pack-missing');
});

test.describe('with the library built', () => {
  needPacks('bsb', 'bsb-narration', 'swe1917', 'wlc', 'treasury', 'crossrefs');

  test('narration is credited, though Downloads does not list it', async ({
    openApp,
  }) => {
    const page = await openApp();
    await openTab(page, 'More');
    await press(page, 'Downloads');
    await expect(shown(page, 'The Treasury of David')).toBeVisible();
    await expect(shown(page, 'Berean Standard Bible audio')).toBeHidden();
    await press(page, 'Credits and licences');
    await expect(shown(page, /audio read by Barry Hays/)).toBeVisible();
  });

  test('a Swedish user starts with a Swedish Bible', async ({ openApp }) => {
    const page = await openApp({ locale: 'sv-SE' });
    await openTab(page, /^Bibel/);
    await expect(shown(page, /I begynnelsen/)).toBeVisible({ timeout: 20000 });
    await openTab(page, 'Mer');
    await press(page, 'Nedladdningar');
    await expect(button(page, 'Ta bort Bibeln 1917')).toBeVisible();
    await expect(button(page, 'Ladda ned The Treasury of David')).toBeVisible();
    await checkScreen(page, 'downloads-sv');
  });
});
