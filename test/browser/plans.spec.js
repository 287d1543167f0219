import { chooseFile } from './support/files.js';
import {
  button,
  checkScreen,
  expect,
  field,
  press,
  shown,
  signUpAsGuest,
  test,
} from './support/fixtures.js';

const time = '2027-01-10T09:00';
const JOHN = {
  title: 'John in three weeks',
  type: 'custom',
  days: Array.from({ length: 21 }, (_, day) => [`JHN.${day + 1}`]),
};

test('a template is started and read from Today, beside a custom plan', async ({
  openApp,
}) => {
  const page = await openApp({
    time,
    fill: ({ habits }) => habits.choose([{ kind: 'plan' }]),
  });
  await press(page, /^Bible plan/);
  await press(page, 'Choose a plan');
  await checkScreen(page, 'plan-gallery');
  await press(page, /^The Gospels/);
  await expect(shown(page, 'You will finish on Feb 18, 2027.')).toBeVisible();
  await checkScreen(page, 'plan-start');
  await press(page, 'Start plan');
  await expect(shown(page, '0 / 40 days')).toBeVisible();
  await press(page, 'Back');
  await press(page, 'Back');

  await press(page, /^Bible plan Day 1 · Matthew 1–4/);
  await press(page, 'Next: Matthew 2');
  await checkScreen(page, 'plan-reading');
  await press(page, 'Back');
  await press(page, /^Bible plan/);
  await press(page, 'Next: Matthew 3');
  await press(page, 'Next: Matthew 4');
  await press(page, 'Finish day 1');
  await expect(shown(page, 'All done')).toBeVisible();
  await press(page, /^Bible plan/);
  await expect(button(page, 'Read ahead')).toBeVisible();

  await page.goto(new URL('/plans/custom', page.url()).href);
  await press(page, 'Start plan');
  await expect(shown(page, 'Choose at least one book.')).toBeVisible();
  await press(page, 'Choose books');
  await page.getByRole('checkbox', { name: 'Romans' }).click();
  await checkScreen(page, 'plan-books');
  await press(page, 'Done');
  await field(page, 'Number of reading days').fill('8');
  await page.getByRole('checkbox', { name: 'Saturday' }).click();
  await checkScreen(page, 'plan-custom');
  await press(page, 'Start plan');
  await expect(shown(page, 'Ends Jan 18, 2027')).toBeVisible();
  await expect(shown(page, 'Romans 1–2')).toBeVisible();
});

test('a reader who returns on day 10 makes day 4 today’s', async ({
  openApp,
}) => {
  const page = await openApp({
    time,
    fill: async ({ habits, plans }) => {
      await habits.choose([{ kind: 'plan' }]);
      const plan = await plans.create({ ...JOHN, startDate: '2027-01-01' });
      const done = { doneOn: '2027-01-03', doneAt: '2027-01-03T08:00:00Z' };
      await plans.saveDays(
        plan,
        [0, 1, 2].map(dayIndex => ({ dayIndex, ...done })),
      );
    },
  });
  await press(page, /^Bible plan Day 4/);
  await expect(shown(page, '6 earlier days are waiting')).toBeVisible();
  await checkScreen(page, 'plan-detail');
  await press(page, 'Catch up');
  await checkScreen(page, 'plan-catch-up');
  await press(page, /^Shift the dates/);
  await expect(button(page, 'Catch up')).toBeHidden();
  await expect(shown(page, '3 / 21 days')).toBeVisible();
  await press(page, /^All days/);
  await expect(shown(page, 'Day 4 · Jan 10')).toBeVisible();
  await checkScreen(page, 'plan-days');
});

test('a picture of a printed plan is read inside the page', async ({
  openApp,
  newPage,
  server,
}) => {
  const paper = await newPage({ viewport: { width: 900, height: 480 } });
  await paper.setContent(`
    <body style="background: ivory; font: 30px serif; padding: 30px; rotate: 1.5deg; filter: blur(0.6px)">
      <h3>Winter readings</h3>
      <table cellpadding="10">
        <tr><td>Day 1<td>Genesis 1-2<td>Matthew 5:1-12
        <tr><td>Day 2<td>Exodus 20<td>Psalm 23
        <tr><td>Day 3<td>2 Samuel 7<td>Romans 8
      </table>`);
  const buffer = await paper.screenshot({ type: 'jpeg', quality: 60 });

  const page = await openApp();
  const requests = [];
  page.context().on('request', request => requests.push(request));
  await page.goto(`${server.url}/plans/import`);
  await chooseFile(
    page,
    'Choose a file',
    'test/cases/plans/16-utf16le-tabs.txt',
  );
  await expect(shown(page, 'Nehemiah 2; Luke 12:35–59')).toBeVisible();
  expect(requests.filter(request => request.url().includes('/ocr/'))).toEqual(
    [],
  );

  await press(page, 'Edit the text');
  await chooseFile(page, 'Take a photo', {
    name: 'plan.jpg',
    mimeType: 'image/jpeg',
    buffer,
  });
  await expect(shown(page, '3 days found')).toBeVisible({ timeout: 60000 });
  await expect(shown(page, 'Genesis 1–2; Matthew 5:1–12')).toBeVisible();
  await expect(shown(page, '2 Samuel 7; Romans 8')).toBeVisible();
  const leaves = request =>
    request.method() !== 'GET' || !request.url().includes(server.url);
  expect(requests.filter(leaves).map(request => request.url())).toEqual([]);

  await press(page, 'Keep both');
  await expect(shown(page, '6 days found')).toBeVisible();
  await press(page, /^Exodus 20; Psalm 23/);
  await field(page, 'Readings').fill('Exodus 41');
  await press(page, 'Save');
  await expect(shown(page, 'Write passages that exist')).toBeVisible();
  await field(page, 'Readings').fill('Ex 19-20');
  await press(page, 'Save');
  await expect(shown(page, 'Exodus 19–20')).toBeVisible();
});

test('an invite previews without an account and outlasts sign-up', async ({
  openApp,
  newPage,
  server,
}) => {
  const owner = await openApp({ fill: ({ plans }) => plans.create(JOHN) });
  await owner.goto(`${server.url}/plans`);
  await press(owner, /^John in three weeks/);
  await press(owner, 'Share');
  await press(owner, 'Make an invite link');
  const link = await shown(owner, /\/join\/plan\//).textContent();
  await checkScreen(owner, 'plan-share');
  await press(owner, 'Close');

  const guest = await newPage();
  await guest.goto(`${link}#kept-on-the-device`);
  await expect(shown(guest, 'John in three weeks')).toBeVisible();
  await expect(button(guest, 'Open in app')).toBeVisible();
  expect(guest.url()).toBe(link);
  await checkScreen(guest, 'plan-invite');
  await signUpAsGuest(guest);
  const habit = guest.getByRole('checkbox', { name: /^Bible plan/ });
  await habit.waitFor();
  await guest.reload();
  await habit.click();
  await press(guest, 'Continue');
  await press(guest, 'Start today');
  const showing = guest.getByRole('switch', { name: /see my progress/ });
  await expect(showing).not.toBeChecked();
  await showing.click();
  await press(guest, 'Join this plan');
  await guest.getByRole('checkbox', { name: 'Mark day 1 as read' }).click();
  await expect(shown(guest, 'Read today')).toBeVisible();

  await owner.reload();
  await expect(shown(owner, 'Guest')).toBeVisible();
  await expect(shown(owner, 'Read today')).toBeVisible();
  await checkScreen(owner, 'plan-members');
  await press(owner, 'Share');
  await press(owner, 'Revoke the link');
  await expect(shown(owner, 'The link no longer works')).toBeVisible();

  await guest.reload();
  await expect(shown(guest, '1 / 21 days')).toBeVisible();
  await guest.goto(link);
  await expect(shown(guest, 'This link has been revoked')).toBeVisible();
});
