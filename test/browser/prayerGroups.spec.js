import { prayer } from '../../dev/demo/prayer.js';
import {
  button,
  checkScreen,
  expect,
  field,
  openTab,
  press,
  shown,
  signUpAsGuest,
  test,
} from './support/fixtures.js';

const comeToFront = page =>
  page.evaluate(() => document.dispatchEvent(new Event('visibilitychange')));
const confirm = (page, name) => press(page.getByRole('dialog'), name);

test('a request is shared between two browsers, by a link that outlasts sign-up', async ({
  openApp,
  newPage,
}) => {
  const owner = await openApp({ fill: prayer });
  await openTab(owner, 'Pray');
  await owner.getByRole('tab', { name: 'Shared' }).click();
  await press(owner, 'Add a friend or group');
  await owner.getByRole('radio', { name: 'A group' }).click();
  await field(owner, 'Group name').fill('Tuesday group');
  await press(owner, 'Create');
  await press(owner, 'Create an invite link');
  const link = await field(owner, 'Invite by link').inputValue();
  await checkScreen(owner, 'group');
  await press(owner, 'Back');

  const guest = await newPage();
  const sent = [];
  guest.on('request', request =>
    sent.push(request.url(), request.postData(), request.headers()),
  );
  await guest.goto(link);
  await expect(button(guest, 'Open in app')).toBeVisible();
  await signUpAsGuest(guest);
  await guest.getByRole('checkbox', { name: /Prayer/ }).check();
  await press(guest, 'Continue');
  await press(guest, 'Start today');
  await expect(shown(guest, 'Demo invites you')).toBeVisible();
  await checkScreen(guest, 'group-join');
  await press(guest, 'Join');
  await press(guest, 'Create my key');
  await press(guest, 'I have saved it');
  await expect(shown(guest, 'Nothing is shared yet')).toBeVisible();
  expect(JSON.stringify(sent)).not.toContain(link.split('#')[1]);
  await openTab(guest, 'Today');

  await owner.getByRole('tab', { name: 'Cards' }).click();
  await press(owner, /Mom/);
  await press(owner, 'Share');
  await owner.getByRole('radio', { name: 'Tuesday group' }).click();
  await owner.context().setOffline(true);
  await press(owner, 'Share');
  await expect(
    shown(owner, 'Check your connection and try again'),
  ).toBeVisible();
  await checkScreen(owner, 'group-share');
  await owner.context().setOffline(false);
  await press(owner, 'Retry');
  await expect(shown(owner, 'Shared with Tuesday group')).toBeVisible();

  await comeToFront(guest);
  await openTab(guest, '1 new request');
  await press(guest, 'I prayed');
  await press(guest, 'Save to my cards');
  await expect(button(guest, 'Prayed today')).toBeVisible();
  await expect(button(guest, 'Open my card')).toBeVisible();
  await expect(guest.getByRole('tab', { name: 'new request' })).toBeHidden();

  await press(owner, 'Mark answered');
  await field(owner, 'How was it answered?').fill('She is home again.');
  await owner.getByRole('switch', { name: 'Share this answer too' }).click();
  await press(owner, 'Save');
  await press(owner, 'Back');
  await comeToFront(guest);
  await expect(shown(guest, 'She is home again.')).toBeVisible();
  await checkScreen(guest, 'group-inbox');

  await owner.getByRole('tab', { name: 'Shared' }).click();
  await expect(shown(owner, 'Guest prayed')).toBeVisible();
  await press(owner, 'Post an update');
  await field(owner, 'What has happened?').fill('Thank you all.');
  await press(owner, 'Post');
  await expect(owner.getByRole('dialog')).toBeHidden();
  await expect(shown(owner, 'Thank you all.')).toBeVisible();
  await press(owner, 'Withdraw');
  await confirm(owner, 'Withdraw');

  await owner.getByRole('tab', { name: 'Cards' }).click();
  await press(owner, /Grandad/);
  await press(owner, 'Share');
  await owner.getByRole('radio', { name: 'Tuesday group' }).click();
  await press(owner, 'Share');
  await press(owner, 'Delete card');
  await expect(button(owner, 'Delete only the card')).toBeVisible();
  await checkScreen(owner, 'group-delete-card');
  await confirm(owner, 'Withdraw and delete');
  await expect(shown(owner, 'Card deleted')).toBeVisible();
  await comeToFront(guest);
  await expect(shown(guest, 'Nothing is shared yet')).toBeVisible();

  await owner.getByRole('tab', { name: 'Shared' }).click();
  await press(owner, 'Friends and groups');
  await press(owner, /Tuesday group.*2 members/);
  await press(owner, 'Remove Guest');
  await confirm(owner, 'Remove');
  await expect(owner.getByRole('dialog')).toBeHidden();
  await comeToFront(guest);
  await expect(button(guest, 'Add a friend or group')).toBeVisible();
});
