import { openShelf } from '../../content/packShelf.js';
import { SHORT_DEVOTIONAL } from '../support/shortDevotional.js';
import {
  button,
  checkScreen,
  expect,
  press,
  shown,
  test,
} from './support/fixtures.js';
import {
  NARRATED_PACKS,
  addVoices,
  expectSound,
  narratePsalms,
  readSound,
  removeVoices,
} from './support/listening.js';

test.use({ packs: NARRATED_PACKS });

const spoken = page => page.evaluate(() => window.spoken);

test('audio that fails gets a message or the device’s voice', async ({
  server,
  openApp,
}) => {
  await narratePsalms(server);
  const page = await openApp();
  const listen = async () => {
    await page.goto(`${server.url}/passage/PSA.23`);
    await expect(shown(page, /is my shepherd/)).toBeVisible();
    await press(page, /^(Listen to Psalm 23|Play)$/);
  };
  await removeVoices(page);
  await page.route('**/narration/*/*', route =>
    route.fulfill({ body: 'not audio' }),
  );
  await listen();
  await expect(shown(page, /This audio would not play/)).toBeVisible();
  await expect(button(page, 'Play')).toBeVisible();

  await addVoices(page);
  await page.route('**/narration/*/*', route => route.abort());
  await listen();
  await expect(shown(page, /The device’s voice reads on/)).toBeVisible();
  await expect
    .poll(async () => (await spoken(page))[1])
    .toMatch(/^Local: He makes me lie down/);

  await press(page, /Listening options/);
  await page.getByRole('radio', { name: '15 min' }).click();
  await expect(page.getByRole('radio', { name: /^Stops at/ })).toBeChecked();
  await press(page, 'Audio downloads');
  await press(page, 'Download Psalms');
  await expect(shown(page, /The download stopped/)).toBeVisible();
  await page.unrouteAll();
  await press(page, 'Download Psalms');
  await expect(shown(page, /^2 of 2 chapters/)).toBeVisible();
  await checkScreen(page, 'audio-downloads');
});

test('a download plays with no server, and the mini-player resumes it after a restart', async ({
  server,
  openApp,
}) => {
  await narratePsalms(server);
  const page = await openApp();
  await page.goto(`${server.url}/audio`);
  await press(page, 'Download Psalms');
  await expect(shown(page, /^2 of 2 chapters/)).toBeVisible();
  await page.route(/\/narration/, route => route.abort());
  await page.goto(`${server.url}/passage/PSA.23.4`);
  await expect(shown(page, /valley/)).toBeVisible();
  await press(page, 'Listen to Psalm 23');
  await press(page, 'Next verse');
  await press(page, 'Pause');
  const verse = 'Psalm 23:5';
  await expect(page.getByRole('region', { name: 'Player' })).toContainText(
    verse,
  );

  await page.goto(server.url);
  await expect(button(page, verse)).toBeVisible();
  await checkScreen(page, 'mini-player');
  await press(page, 'Play');
  await expectSound(page);
  const { src, currentTime } = await readSound(page);
  expect(src).toMatch(/^blob:/);
  expect(currentTime).toBeGreaterThan(9);
  await press(page, /Listening options/);
  await press(page, 'Stop listening');
  await expect(page.getByRole('region', { name: 'Player' })).toBeHidden();
});

test('Listen runs to its end at sunrise with no voice, and at sunset with one', async ({
  server,
  openApp,
}) => {
  await openShelf(`${server.folder}/packs`).build(SHORT_DEVOTIONAL);
  const page = await openApp({
    timezoneId: 'Europe/Stockholm',
    time: '2027-01-07T11:00+01:00',
    fill: ({ habits }) =>
      habits.choose([{ kind: 'morning' }, { kind: 'evening' }]),
  });
  await press(page, /^Morning devotional/);
  await press(page, /^Download/);
  await expect(button(page, 'Show original')).toBeVisible();
  const listenTo = async (part, sky) => {
    await page.goto(`${server.url}/devotional?part=${part}`);
    await press(page, 'Listen');
    await expect(page.getByTestId(sky)).toContainText('Pray');
    await expect(page.getByTestId(sky)).not.toContainText('rest.');
  };

  await removeVoices(page);
  await listenTo('morning', 'sunrise');
  await expect(shown(page, /no English voice/)).toBeVisible();
  await expect(shown(page, /^Finished/)).toBeVisible();
  await checkScreen(page, 'listen-sunrise');

  // The January sun sets at three in Stockholm.
  await page.clock.setSystemTime(new Date('2027-01-07T13:00+01:00'));
  await addVoices(page);
  await listenTo('evening', 'sunset');
  await expect(shown(page, /^Finished/)).toBeVisible();
  expect(await spoken(page)).toHaveLength(3);
  await page.goto(server.url);
  await expect(shown(page, 'All done')).toBeVisible();
});
