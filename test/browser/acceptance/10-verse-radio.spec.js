import {
  checkScreen,
  expect,
  openTab,
  press,
  shown,
  test,
} from '../support/fixtures.js';
import {
  NARRATED_BIBLE,
  NARRATED_PACKS,
  lockPhone,
  narratePsalms,
  pressOnLockScreen,
  watchLockScreen,
} from '../support/listening.js';

test.use({ packs: NARRATED_PACKS });

test('10. three verses loop with pauses while the phone is locked', async ({
  server,
  openApp,
}) => {
  await narratePsalms(server);
  const page = await openApp({
    time: '2027-01-07T09:00',
    fill: async ({ memory, player }) => {
      for (const verse of [2, 3, 5]) {
        await memory.add(NARRATED_BIBLE, `PSA.24.${verse}`);
      }
      await player.choose({ speed: 2 });
    },
  });
  await watchLockScreen(page);
  await page.reload();
  await openTab(page, 'Memorize');
  await press(page, /^Verse Radio/);
  await press(page, /^Pause length/);
  await page.getByRole('radio', { name: '3 s', exact: true }).click();
  await checkScreen(page, 'verse-radio');
  await press(page, 'Start listening');
  await expect(shown(page, /^Say it back/)).toBeVisible();
  await pressOnLockScreen(page, 'pause');
  await checkScreen(page, 'radio-player');

  await press(page, 'Close');
  await press(page, 'Start listening');
  await press(page, 'Pause');
  await page.locator('#player video').evaluate(sound => {
    window.heard = [];
    sound.addEventListener('play', () =>
      window.heard.push({
        what: sound.src.startsWith('blob:')
          ? 'pause'
          : navigator.mediaSession.metadata.title,
        // The page's own clocks are stopped.
        at: new File([], '').lastModified,
      }),
    );
  });
  await pressOnLockScreen(page, 'seekto', { seekTime: 4 });
  await lockPhone(page);
  await pressOnLockScreen(page, 'play');

  const readHeard = () => page.evaluate(() => window.heard.slice(0, 7));
  await expect.poll(readHeard, { timeout: 60000 }).toHaveLength(7);
  const heard = await readHeard();
  expect(heard.map(({ what }) => what)).toEqual([
    'Psalm 24:2',
    'pause',
    'Psalm 24:3',
    'pause',
    'Psalm 24:5',
    'pause',
    'Psalm 24:2',
  ]);
  // Double speed does not shorten a pause.
  expect(heard[2].at - heard[1].at).toBeGreaterThan(2500);
});
