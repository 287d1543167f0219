import { once } from 'node:events';
import http from 'node:http';
import { text } from 'node:stream/consumers';
import {
  test as base,
  checkScreen,
  expect,
  openTab,
  press,
  shown,
} from './support/fixtures.js';

const test = base.extend({
  sentry: async ({}, provide) => {
    const reports = [];
    const inbox = http.createServer(async (request, reply) => {
      reports.push(await text(request));
      reply.setHeader('access-control-allow-origin', '*').end('{}');
    });
    await once(inbox.listen(0, '127.0.0.1'), 'listening');
    await provide({
      reports,
      dsn: `http://key@127.0.0.1:${inbox.address().port}/1`,
    });
    inbox.close();
  },
  serverSettings: ({ sentry }, provide) => provide({ SENTRY_DSN: sentry.dsn }),
});

test('a crashed screen offers a way back, and its report holds no text', async ({
  sentry,
  openApp,
}) => {
  const page = await openApp();
  await openTab(page, 'More');
  await press(page, 'Settings');
  // The list of devices is the next thing to word a date.
  await page.evaluate(() => {
    const { prototype } = Intl.DateTimeFormat;
    const working = Object.getOwnPropertyDescriptor(prototype, 'format');
    window.mend = () =>
      Object.defineProperty(prototype, 'format', working) && null;
    Object.defineProperty(prototype, 'format', {
      get() {
        if (this.resolvedOptions().year) {
          throw new TypeError('Healing for Mom\n    at the hospital (ward 4)');
        }
        return working.get.call(this);
      },
    });
  });
  await press(page, 'Devices');
  await expect(shown(page, 'What you saved is safe')).toBeVisible();
  await checkScreen(page, 'crashed');
  await page.evaluate(() => window.mend());
  await press(page, 'Retry');
  await expect(shown(page, 'This device')).toBeVisible();

  await expect.poll(() => sentry.reports.length).toBe(1);
  expect(sentry.reports[0]).toMatch(/TypeError.*settings-/);
  expect(sentry.reports[0]).not.toMatch(/Mom|hospital|demo@|more\/settings/);
});
