import { once } from 'node:events';
import http from 'node:http';
import { text } from 'node:stream/consumers';
import { imageSize } from 'image-size';
import { setUpVault } from '../../../dev/setUpVault.js';
import { MARKER, holdsMarker, readFolder } from '../../support/marker.js';
import {
  button,
  checkScreen,
  expect,
  field,
  press,
  shown,
  test as base,
  waitForOfflineCopy,
} from '../support/fixtures.js';
import { cameraPhoto, giveFile } from '../support/files.js';

const test = base.extend({
  // Stands where Sentry would, and keeps the reports that reach it.
  sentry: async ({}, provide) => {
    const reports = [];
    const listener = http.createServer(async (request, response) => {
      reports.push(await text(request));
      response.writeHead(200, { 'access-control-allow-origin': '*' }).end('{}');
    });
    await once(listener.listen(0, '127.0.0.1'), 'listening');
    await provide({
      reports,
      dsn: `http://key@127.0.0.1:${listener.address().port}/1`,
    });
    listener.close();
  },
  serverSettings: ({ sentry }, provide) => provide({ SENTRY_DSN: sentry.dsn }),
});

test('an entry written offline is kept, syncs later, and leaves the device only as ciphertext', async ({
  openApp,
  server,
  sentry,
}) => {
  let otherPhone;
  const page = await openApp({
    serviceWorkers: 'allow',
    fill: async account => {
      otherPhone = account;
      await account.habits.choose([{ kind: 'gratitude' }]);
      await setUpVault(account);
    },
  });
  let sent = '';
  page.context().on('request', request => {
    sent +=
      request.url() + (request.postDataBuffer()?.toString('latin1') ?? '');
  });
  await waitForOfflineCopy(page);
  await page.context().setOffline(true);

  await press(page, /^Gratitude journal/);
  await expect(shown(page, 'A month to give thanks for')).toBeVisible();
  await checkScreen(page, 'journal-empty');
  await press(page, 'Write today’s entry');
  await field(page, 'I am thankful for').fill(MARKER);
  await giveFile(page, 'Take a photo', await cameraPhoto(page, MARKER));
  await button(page, 'Remove photo 1').waitFor();
  await press(page, 'Save');
  await press(page, 'Back');
  await expect(button(page, /^Gratitude journal.*Done/)).toBeVisible();

  await page.reload();
  await press(page, /^Gratitude journal/);
  await expect(button(page, new RegExp(`${MARKER} Photo 1$`))).toBeVisible();
  const serverRows = () =>
    server.db
      .selectFrom('records')
      .selectAll()
      .where('collection', '=', 'journalEntries')
      .execute();
  expect(await serverRows()).toEqual([]);

  const uploading = page.waitForResponse(
    response =>
      response.url().includes('/media') &&
      response.request().method() === 'POST',
  );
  await page.context().setOffline(false);
  await uploading;
  expect(await serverRows()).toHaveLength(1);

  await otherPhone.sync.run();
  const [entry] = await otherPhone.records.list('journalEntries');
  expect(entry.body).toBe(MARKER);
  const { bytes } = await otherPhone.media.read(entry.photoKeys[0]);
  const photo = Buffer.from(bytes).toString('latin1');
  expect(imageSize(bytes)).toEqual({ type: 'jpg', width: 1200, height: 1600 });
  expect(photo).not.toContain('Exif');
  expect(holdsMarker(photo)).toBe(false);

  // A browser asks its server where crashes go, so it must load online. The error is
  // handed over as an uncaught one would be, since throwing it would fail the test.
  await page.reload();
  await expect(async () => {
    await page.evaluate(
      words =>
        window.onerror(words, window.location.href, 1, 1, new TypeError(words)),
      MARKER,
    );
    expect(sentry.reports.join()).toContain('TypeError');
  }).toPass({ timeout: 20000 });

  const disk = readFolder(server.folder);
  for (const seen of [sent, disk, sentry.reports.join()]) {
    expect(holdsMarker(seen)).toBe(false);
    expect(seen.includes(entry.prompt.slice(0, 20))).toBe(false);
    expect(seen.includes(photo.slice(0, 200))).toBe(false);
  }
});
