import { v4 as uuid } from 'uuid';
import { joinByLink } from '../../dev/joinByLink.js';
import { TEST_LOGIN } from '../../dev/testLogin.js';
import {
  inboxOf,
  setUpGroup,
  shareCard,
  titlesOf,
} from '../support/prayerGroup.js';
import { loginOf, syncAll } from '../support/world.js';

const { world, group, addPerson } = setUpGroup();

test('a request is shared, prayed for, updated, answered, saved and withdrawn', async () => {
  const { anna, ben, id } = group;
  const card = await shareCard(anna, id, 'Mom');
  const [request] = await inboxOf(ben);
  expect(request).toMatchObject({
    authorName: 'anna',
    groupName: 'Tuesday group',
    isMine: false,
  });

  await ben.account.groups.markPrayed(request);
  await ben.account.groups.markPrayed(request);
  expect((await inboxOf(anna))[0].prayedBy).toEqual(['ben']);

  await anna.account.groups.postUpdate(request.id, { text: 'Surgery moved' });
  await anna.account.groups.postUpdate(request.id, {
    text: 'Home again',
    isAnswer: true,
  });
  await anna.account.groups.share(id, { ...card, title: 'My mother' });
  expect((await inboxOf(ben)).map(({ content }) => content)).toMatchObject([
    {
      title: 'My mother',
      updates: [
        { text: 'Surgery moved', isAnswer: false },
        { text: 'Home again', isAnswer: true, date: '2027-01-07' },
      ],
    },
  ]);

  await ben.account.groups.saveAsCard(request);
  await expect(ben.account.groups.withdraw(request)).rejects.toMatchObject({
    status: 403,
  });
  await anna.account.groups.withdraw(request);
  expect(await inboxOf(ben)).toEqual([]);
  expect(await ben.account.records.list('prayerCards')).toMatchObject([
    { title: 'Mom' },
  ]);
});

test.each([
  ['a push message', device => device.pushChannel.deliver()],
  ['a return to the app', device => device.wake()],
])('%s refreshes the inbox and its badge', async (_, nudge) => {
  const { anna, ben, id } = group;
  ben.close();
  const { account, device } = await world.startPhone({
    device: ben.device,
    background: true,
  });
  await account.groups.refresh();
  await shareCard(anna, id, 'Mom');
  expect(account.groups.getState().unread).toEqual([]);

  const badges = [];
  account.groups.subscribe(state => badges.push(state.unread.length));
  nudge(device);
  await new Promise(resolve => setImmediate(resolve));
  // This waits its turn behind the refresh, and fetches nothing itself.
  await account.groups.markSeen(id);
  expect(badges).toEqual([1, 0]);
});

test('offline, sharing fails and the inbox can still be read', async () => {
  const { anna, ben, id } = group;
  await shareCard(anna, id, 'Mom');
  await inboxOf(ben);
  world.backend.trouble.offline = true;

  const again = await world.restart(ben);
  await expect(shareCard(again, id, 'Work')).rejects.toMatchObject({
    key: 'serverErrors.unreachable',
  });
  expect(again.account.groups.getState().inbox).toMatchObject([
    { content: { title: 'Mom' } },
  ]);
});

test('a member’s second device reads the group once it is unlocked', async () => {
  const { anna, ben, id } = group;
  await shareCard(anna, id, 'Mom');
  const tablet = await world.addPhone({ login: loginOf('ben') });
  await tablet.account.vault.unlock(ben.account.vault.getState().recoveryCode);
  expect(await titlesOf(tablet)).toEqual(['Mom']);
});

test('a member who leaves takes their requests along, and the owner makes a new key', async () => {
  const { anna, ben, id } = group;
  await shareCard(ben, id, 'Work');
  await ben.account.groups.leave(id);

  expect(ben.account.groups.getState().groups).toEqual([]);
  expect(await titlesOf(anna)).toEqual([]);
  expect((await anna.account.records.list('groupRings'))[0].keys).toHaveLength(
    2,
  );

  await shareCard(anna, id, 'Mom');
  await joinByLink(ben.account, await anna.account.groups.invite(id));
  expect(await titlesOf(ben)).toEqual(['Mom']);
});

test('a friend is a group of two, named after the other', async () => {
  const { anna, ben } = group;
  const id = await anna.account.groups.create({
    name: 'Benjamin',
    isPair: true,
  });
  const link = await anna.account.groups.invite(id);
  await joinByLink(ben.account, link);

  expect(ben.account.groups.getState().groups).toContainEqual(
    expect.objectContaining({ id, name: 'anna' }),
  );
  await expect(
    joinByLink((await addPerson('cleo')).account, link),
  ).rejects.toMatchObject({ code: 'groupFull' });
});

test('starting over leaves every group and closes one’s own', async () => {
  const { anna, ben } = group;
  const id = await ben.account.groups.create({ name: 'Choir' });
  await joinByLink(anna.account, await ben.account.groups.invite(id));
  await syncAll(ben);
  await ben.account.vault.startOver(TEST_LOGIN.password);

  await anna.account.groups.refresh();
  expect(anna.account.groups.getState().groups).toMatchObject([
    { name: 'Tuesday group', members: [{ displayName: 'anna' }] },
  ]);
});

test('an inbox longer than a page arrives whole', async () => {
  const { anna, ben, id } = group;
  const { db } = world.backend.server;
  await shareCard(anna, id, 'Mom');
  const row = await db
    .selectFrom('sharedRequests')
    .selectAll()
    .executeTakeFirst();
  await db
    .insertInto('sharedRequests')
    .values(Array.from({ length: 120 }, () => ({ ...row, id: uuid() })))
    .execute();
  expect(await inboxOf(ben)).toHaveLength(121);
});
