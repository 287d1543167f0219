import {
  expect,
  field,
  openTab,
  press,
  shown,
  test,
  waitForOfflineCopy,
} from './support/fixtures.js';

test('Today, the Reader and a review work after a reload with the server stopped', async ({
  server,
  openApp,
}) => {
  const page = await openApp({
    serviceWorkers: 'allow',
    fill: account => account.memory.add('web', 'JHN.11.35'),
  });
  await openTab(page, 'Bible');
  await expect(shown(page, /^In the beginning was the Word/)).toBeVisible();
  await waitForOfflineCopy(page);
  await server.stop();

  await page.goto(server.url);
  await expect(shown(page, '1 left today')).toBeVisible();
  await openTab(page, 'Bible');
  await expect(shown(page, /^In the beginning was the Word/)).toBeVisible();
  await openTab(page, 'Memorize');
  await press(page, 'Start review');
  await field(page, 'Type the first letter of each word').pressSequentially(
    'jw',
  );
  await expect(shown(page, '100%')).toBeVisible();
});

test('a second tab is told to use the first', async ({ server, context }) => {
  const [first, second] = [await context.newPage(), await context.newPage()];
  await first.goto(server.url);
  await expect(shown(first, 'Create account')).toBeVisible();
  await second.goto(server.url);
  await expect(shown(second, 'open in another tab')).toBeVisible();

  await first.close();
  await press(second, 'Retry');
  await expect(shown(second, 'Create account')).toBeVisible();
});
