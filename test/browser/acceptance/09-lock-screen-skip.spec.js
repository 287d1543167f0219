import {
  button,
  checkScreen,
  expect,
  press,
  shown,
  test,
} from '../support/fixtures.js';
import {
  NARRATED_PACKS,
  expectSound,
  lockPhone,
  narratePsalms,
  nowPlaying,
  pressOnLockScreen,
  readSound,
  watchLockScreen,
} from '../support/listening.js';

test.use({ packs: NARRATED_PACKS });

// Seeks to just before a verse, and gives how far from its start the highlight moved.
const measureHighlight = (page, verseStart) =>
  page.evaluate(async start => {
    const sound = document.querySelector('#player video');
    const band = () =>
      document.querySelector('[data-testid=spoken-verse]')?.parentElement
        .textContent;
    const until = async isSo => {
      while (!isSo()) {
        await new Promise(requestAnimationFrame);
      }
    };
    window.lockScreen.seekto({ seekTime: start - 0.8 * sound.playbackRate });
    await until(() => band()?.includes('lie down'));
    await until(() => band()?.includes('restores'));
    return (1000 * (sound.currentTime - start)) / sound.playbackRate;
  }, verseStart);

test('9. skip on the lock screen advances 30 s', async ({
  server,
  openApp,
}) => {
  const starts = await narratePsalms(server);
  const page = await openApp({ time: '2027-01-07T09:00' });
  await watchLockScreen(page);
  await page.goto(`${server.url}/passage/PSA.23`);
  await expect(shown(page, /is my shepherd/)).toBeVisible();
  await press(page, 'Listen to Psalm 23');
  await expectSound(page);

  await press(page, /Listening options/);
  await page.getByRole('radio', { name: '30 s' }).click();
  const speed = page.getByRole('slider', { name: 'Speed' });
  const { width, height } = await speed.boundingBox();
  for (const [rate, share] of [
    [0.5, 0.02],
    [2, 0.98],
    [1, 0.35],
  ]) {
    await speed.click({ position: { x: width * share, y: height / 2 } });
    await expect
      .poll(() => readSound(page))
      .toMatchObject({ playbackRate: rate });
    // Tried again when a busy machine holds up a frame.
    await expect
      .poll(async () => Math.abs(await measureHighlight(page, starts[2])))
      .toBeLessThan(200);
  }
  await pressOnLockScreen(page, 'pause');
  await checkScreen(page, 'listening-options');
  await press(page, 'Close');
  await expect(button(page, 'Forward 30 seconds')).toBeVisible();
  await checkScreen(page, 'audio-bar');

  await pressOnLockScreen(page, 'seekto', { seekTime: starts[5] });
  await expect(
    page.getByTestId('spoken-verse').first().locator('..'),
  ).toContainText('Surely goodness');
  await expect(page.getByTestId('spoken-verse').first()).toBeInViewport();

  await pressOnLockScreen(page, 'seekto', { seekTime: 3 });
  await lockPhone(page);
  await pressOnLockScreen(page, 'play');
  await expectSound(page);
  const skipped = await page.evaluate(async () => {
    const sound = document.querySelector('#player video');
    const next = event =>
      new Promise(resolve =>
        sound.addEventListener(event, resolve, { once: true }),
      );
    await next('timeupdate');
    const before = sound.currentTime;
    window.lockScreen.seekforward({});
    await next('seeking');
    return sound.currentTime - before;
  });
  expect(skipped).toBeCloseTo(30, 0);

  await pressOnLockScreen(page, 'seekforward');
  await expect.poll(() => nowPlaying(page)).toBe('Psalm 24, playing');
  await expectSound(page);
});
