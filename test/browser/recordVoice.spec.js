import { setUpVault } from '../../dev/setUpVault.js';
import { launchOptions } from './support/chromium.js';
import {
  button,
  checkScreen,
  expect,
  openTab,
  press,
  shown,
  test,
} from './support/fixtures.js';
import { removeVoices } from './support/listening.js';

test.use({
  launchOptions: {
    ...launchOptions,
    args: [
      '--use-fake-device-for-media-stream',
      '--use-fake-ui-for-media-stream',
    ],
  },
});

test('a recording is sealed, synced and played in Verse Radio', async ({
  server,
  openApp,
}) => {
  let phone;
  const page = await openApp({
    fill: async account => {
      phone = account;
      await setUpVault(account);
      await account.memory.add('web', 'PSA.119.105');
      await account.memory.add('web', 'JHN.11.35');
    },
  });
  const record = async start => {
    await press(page, start);
    await expect(shown(page, /^0:0[1-9]$/)).toBeVisible();
    await press(page, 'Stop recording');
    await expect(shown(page, /^New recording/)).toBeVisible();
  };
  await openTab(page, 'Memorize');
  await press(page, /^(?!Menu).*Psalm 119:105/);
  await press(page, 'Record my voice');
  await checkScreen(page, 'record-voice');
  await record('Start recording');
  await press(page, 'Listen');
  await expect(button(page, 'Stop listening')).toBeVisible();
  await expect(button(page, 'Listen')).toBeVisible();
  await record('Retake');
  await press(page, 'Back');
  await expect(shown(page, /It is not saved yet/)).toBeVisible();
  await press(page, 'Cancel');
  await press(page, 'Save');
  await expect(shown(page, /^Saved/)).toBeVisible();
  await checkScreen(page, 'recording-saved');

  await expect(async () => {
    await phone.sync.run();
    const verses = await phone.records.list('memoryVerses');
    const { recordingKey } = verses.find(verse => verse.recordingKey);
    expect((await phone.media.read(recordingKey)).type).toMatch(/^audio/);
  }).toPass({ timeout: 20000 });

  await removeVoices(page);
  await page.goto(`${server.url}/radio`);
  await expect(button(page, 'Start listening')).toBeDisabled();
  await press(page, /^Voice/);
  await page.getByRole('radio', { name: /^My recording/ }).click();
  await expect(shown(page, /^1 verse is left out/)).toBeVisible();
  await page.evaluate(() =>
    document.addEventListener(
      'timeupdate',
      ({ target }) => (window.firstHeard ??= target.src),
      true,
    ),
  );
  await press(page, 'Start listening');
  await expect(shown(page, /^Say it back/)).toBeVisible();
  expect(
    await page.evaluate(
      async () => (await (await fetch(window.firstHeard)).blob()).type,
    ),
  ).toMatch(/^audio\/mp4/);

  const devTools = await page.context().browser().newBrowserCDPSession();
  const { browserContextIds } = await devTools.send(
    'Target.getBrowserContexts',
  );
  await devTools.send('Browser.setPermission', {
    permission: { name: 'microphone' },
    setting: 'denied',
    browserContextId: browserContextIds[0],
  });
  await page.goto(`${server.url}/memorize`);
  await press(page, /^(?!Menu).*John 11:35/);
  await expect(button(page, 'Record my voice')).toBeDisabled();
  await expect(shown(page, /microphone is not allowed/)).toBeVisible();
});
