import { liveIn } from '../../dev/demo/liveIn.js';
import {
  checkScreen,
  expect,
  openTab,
  press,
  shown,
  test,
} from './support/fixtures.js';

const time = '2027-01-20T09:00';

const openStats = async page => {
  await openTab(page, 'More');
  await press(page, 'Stats');
  await shown(page, 'A year of days').waitFor();
  return page;
};

test('Stats states its charts in words, and keeps locked prayers out', async ({
  openApp,
}) => {
  const page = await openStats(await openApp({ time, fill: liveIn }));
  await expect(
    page.getByRole('img', { name: 'Current streak: 12 days' }),
  ).toBeVisible();
  await checkScreen(page, 'stats');
  await press(page, 'Previous period');
  await expect(shown(page, '120 of 124 habits done')).toBeVisible();
  await expect(
    page.getByRole('listitem', { name: 'December 2026: 120 of 124' }),
  ).toBeVisible();
  await expect(
    page.getByRole('listitem', { name: 'Friday: 88%' }),
  ).toBeVisible();
  await press(page, 'See all that you have read');
  await shown(page, /^\d+ in all$/).scrollIntoViewIfNeeded();
  await checkScreen(page, 'stats-foot');

  const locked = await openStats(await openApp({ time, isLocked: true }));
  await expect(shown(locked, 'Your prayers are locked')).toBeVisible();
});

test('a new account is told what will fill each chart', async ({ openApp }) => {
  const page = await openStats(await openApp({ time }));
  await expect(shown(page, 'Nothing to count yet')).toBeVisible();
  await expect(shown(page, 'watch it take root')).toBeVisible();
  await checkScreen(page, 'stats-empty');
});
