import {
  expect,
  field,
  press,
  shown,
  signIn,
  test,
  waitForOfflineCopy,
} from './support/fixtures.js';
import * as walk from './support/walk.js';

const MORNING = ['Daily verse', 'A psalm for the morning'];
const TEACHING = [
  'Daily vocabulary',
  'Attribute of God',
  'A confession from Scripture',
];
const EVENING = 'A psalm for the evening';

// Day 1 is Sunday, 3 January.
const morningOf = day => new Date(2027, 0, 2 + day, 7);

const wakeOn = async (page, day) => {
  await page.clock.setSystemTime(morningOf(day));
  await page.clock.fastForward('01:00');
  await expect(shown(page, `January ${2 + day}`)).toBeVisible();
};

const begin = async (page, portion) => {
  await expect(shown(page, '11 left today')).toBeVisible();
  await press(page, 'Begin');
  await walk.markRead(page, ...MORNING);
  await portion();
};

const expectStreak = async (page, days) => {
  await expect(shown(page, 'All done')).toBeVisible();
  await expect(page.getByLabel(`Streak: ${days} day`)).toBeVisible();
};

test('one button leads through eleven habits, in a week with a day offline, a missed day and a second device', async ({
  server,
  newPage,
}) => {
  test.slow();
  const newDevice = async day => {
    const page = await newPage({
      serviceWorkers: 'allow',
      reducedMotion: 'reduce',
    });
    await page.clock.install({ time: morningOf(day) });
    return page;
  };
  const phone = await newDevice(1);
  let recoveryCode;

  await test.step('day 1 starts with no plan, verse, key, card or book', async () => {
    await walk.signUpForEveryHabit(phone, server.url);
    await begin(phone, async () => {
      await press(phone, /^Psalms and Proverbs/);
      await press(phone, 'Start plan');
      await walk.readPortion(phone, 1);
    });
    await walk.addVerse(phone);
    await walk.reviewVerse(phone);
    recoveryCode = await walk.addKeyAndCard(phone);
    await walk.prayAndGiveThanks(phone, 'A new start');
    await walk.markRead(phone, ...TEACHING);
    await walk.addBook(phone);
    await walk.logPages(phone, 10);
    await walk.markRead(phone, EVENING);
    await expectStreak(phone, 1);
  });

  await test.step('day 2 is offline', async () => {
    await waitForOfflineCopy(phone);
    await phone.context().setOffline(true);
    await wakeOn(phone, 2);
    await phone.reload();
    await begin(phone, () => walk.readPortion(phone, 2));
    await walk.reviewVerse(phone);
    await walk.prayAndGiveThanks(phone, 'A day in the hills');
    await walk.markRead(phone, ...TEACHING);
    await walk.logPages(phone, 60);
    await walk.markRead(phone, EVENING);
    await expectStreak(phone, 2);
    await phone.context().setOffline(false);
  });

  await test.step('day 3 is broken off, and what was left does not bar the way', async () => {
    await wakeOn(phone, 3);
    await begin(phone, async () => {
      await expect(phone).toHaveURL(/day\/3$/);
      await phone.goBack();
    });
    await expect(shown(phone, 'Next: Scripture memory')).toBeVisible();
    await press(phone, 'Carry on');
    await expect(shown(phone, 'Our church')).toBeVisible();
    await press(phone, 'Close');
    await expect(shown(phone, '8 left today')).toBeVisible();
  });

  await test.step('day 4 is missed, and day 5 is kept on a second device', async () => {
    await wakeOn(phone, 5);
    await expect(phone.getByLabel('Streak: 0 days')).toBeVisible();
    const tablet = await newDevice(5);
    await signIn(tablet, server.url);
    await begin(tablet, async () => {
      await press(tablet, 'Catch up');
      await press(tablet, /^Shift the dates/);
      await press(tablet, 'Read');
      await walk.readPortion(tablet, 3);
    });
    await walk.reviewVerse(tablet);
    await field(tablet, 'Recovery code').fill(recoveryCode);
    await press(tablet, 'Unlock');
    await walk.prayAndGiveThanks(tablet, 'Being home');
    await walk.markRead(tablet, ...TEACHING, EVENING);
    await expectStreak(tablet, 1);
    await press(tablet, /^Gratitude journal/);
    await expect(shown(tablet, 'A day in the hills')).toBeVisible();
    await expect(async () => {
      await phone.clock.fastForward('00:30');
      await expect(shown(phone, 'All done')).toBeVisible({ timeout: 1000 });
    }).toPass();
    await tablet.close();
  });

  for (const day of [6, 7]) {
    await test.step(`day ${day} has no verse or book due`, async () => {
      await wakeOn(phone, day);
      await begin(phone, () => walk.readPortion(phone, day - 2));
      await walk.prayAndGiveThanks(phone, 'Daily bread');
      await walk.markRead(phone, ...TEACHING, EVENING);
      await expectStreak(phone, day - 4);
    });
  }
});
