import { attachBlocker } from '../../dev/blockerInBrowser.js';
import {
  button,
  checkScreen,
  expect,
  field,
  openTab,
  press,
  shown,
  test,
} from './support/fixtures.js';

const openFocus = async page => {
  await openTab(page, 'More');
  await press(page, /^Focus Blocking/);
};

const goEarnABreak = async page => {
  await press(page, 'Back');
  await openTab(page, 'Today');
  await press(page, 'Earn a break');
};

test('blocking needs a phone and permission, and a new user can earn a break', async ({
  openApp,
}) => {
  const page = await openApp({ time: '2027-01-07T09:00' });
  await openFocus(page);
  await expect(shown(page, 'Blocking is done by the phone app')).toBeVisible();
  await checkScreen(page, 'focus-browser');

  const blocker = await attachBlocker(page, { system: 'screenTime' });
  blocker.answer = 'denied';
  await press(page, /^Apps and categories/);
  await expect(shown(page, 'needs Screen Time access')).toBeVisible();
  await checkScreen(page, 'focus-denied');
  expect(blocker.timetable.enabled).toBe(false);

  blocker.answer = 'granted';
  await press(page, 'Allow');
  await press(page, /^Apps and categories/);
  await expect(shown(page, '1 app · 1 category')).toBeVisible();
  await press(page, 'Turn on blocking');
  await goEarnABreak(page);
  await expect(shown(page, 'Our Father in heaven')).toBeVisible();
  await press(page, 'Amen');
  await press(page, 'Go on without one');

  await openFocus(page);
  await page.getByRole('radio', { name: 'Review one verse' }).click();
  await press(page, 'Save changes');
  await goEarnABreak(page);
  await expect(shown(page, 'a lamp to my feet')).toBeVisible();
  await checkScreen(page, 'earn-first-verse');
  await press(page, 'Recall it');
  await checkScreen(page, 'earn-verse');
  await field(page, 'Type the first letter of each word').pressSequentially(
    'ywialtmfaalfmp',
  );
  await press(page, 'Continue');
  await press(page, 'Start 5-minute break');
  await expect(shown(page, 'On a break')).toBeVisible();

  await openFocus(page);
  await press(page, 'Turn off blocking');
  const confirm = button(page.getByRole('dialog'), 'Turn off blocking');
  await expect(confirm).toBeDisabled();
  await checkScreen(page, 'focus-wait');
  await page.clock.fastForward(10000);
  await confirm.click();
  await expect(button(page, 'Turn on blocking')).toBeVisible();
  expect(blocker.timetable.enabled).toBe(false);
});

test('a break is earned with the user’s own verse, by the shield’s link', async ({
  openApp,
  server,
}) => {
  const page = await openApp({
    fill: async account => {
      await account.habits.choose([{ kind: 'memory' }, { kind: 'prayer' }]);
      await account.memory.add('kjv', 'JHN.11.35');
    },
    time: '2027-01-07T09:00',
  });
  const blocker = await attachBlocker(page);
  blocker.permission = 'granted';
  await page.goto(`${server.url}/focus`);
  await field(page, 'Websites').fill('example.com');
  await page.getByRole('radio', { name: 'Review one verse' }).click();
  await press(page, 'Turn on blocking');
  await expect(button(page, 'Turn off blocking')).toBeVisible();

  await page.goto(`${server.url}/focus/break`);
  await field(page, 'Type the first letter of each word').pressSequentially(
    'jw',
  );
  await press(page, 'Continue');
  blocker.isBroken = true;
  await press(page, 'Start 5-minute break');
  await expect(shown(page, 'The phone did not accept this')).toBeVisible();
  blocker.isBroken = false;
  await press(page, 'Start 5-minute break');
  await expect(shown(page, 'On a break')).toBeVisible();
  await expect(shown(page, '1 left today')).toBeVisible();
});

// Headless Chromium has no permission prompt and no notification tray.
const standInForTray = () => {
  window.tray = [];
  window.Notification = class {
    static permission = 'default';
    static requestPermission = async () => (this.permission = window.answer);
    constructor(title) {
      window.tray.push(Object.assign(this, { title }));
    }
    close() {}
  };
};

test('a reminder asks for permission, shows on time and opens its module', async ({
  openApp,
}) => {
  const page = await openApp({
    time: '2027-01-07T06:30',
    fill: account => account.memory.add('kjv', 'PHP.4.13'),
  });
  await page.evaluate(standInForTray);
  const setReminder = async answer => {
    await page.evaluate(given => (window.answer = given), answer);
    await press(page, /^Reminder for Scripture memory/);
    await press(page, /^Set to 7:00/);
  };

  await press(page, 'Edit habits');
  await setReminder('denied');
  await expect(shown(page, 'This browser blocks notifications')).toBeVisible();
  await checkScreen(page, 'reminders-denied');
  await setReminder('granted');
  await expect(shown(page, 'show only while Streamside is open')).toBeVisible();

  await page.clock.fastForward('30:00');
  await expect
    .poll(() => page.evaluate(() => window.tray.map(({ title }) => title)))
    .toEqual(['Scripture memory']);
  await page.evaluate(() => window.tray[0].onclick());
  await expect(shown(page, 'Philippians 4:13')).toBeVisible();
});
