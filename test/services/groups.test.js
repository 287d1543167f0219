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
  const { owner, member, id } = group;
  const card = await shareCard(owner, id, 'Mom');
  const [request] = await inboxOf(member);
  expect(request).toMatchObject({
    authorName: 'owner',
    groupName: 'Tuesday group',
    isMine: false,
  });

  await member.account.groups.markPrayed(request);
  await member.account.groups.markPrayed(request);
  expect((await inboxOf(owner))[0].prayedBy).toEqual(['member']);

  await owner.account.groups.postUpdate(request.id, { text: 'Surgery moved' });
  await owner.account.groups.postUpdate(request.id, {
    text: 'Home again',
    isAnswer: true,
  });
  await owner.account.groups.share(id, { ...card, title: 'My mother' });
  expect((await inboxOf(member)).map(({ content }) => content)).toMatchObject([
    {
      title: 'My mother',
      updates: [
        { text: 'Surgery moved', isAnswer: false },
        { text: 'Home again', isAnswer: true, date: '2027-01-07' },
      ],
    },
  ]);

  await member.account.groups.saveAsCard(request);
  await expect(member.account.groups.withdraw(request)).rejects.toMatchObject({
    status: 403,
  });
  await owner.account.groups.withdraw(request);
  expect(await inboxOf(member)).toEqual([]);
  expect(await member.account.records.list('prayerCards')).toMatchObject([
    { title: 'Mom' },
  ]);
});

test('a card is withdrawn from every group, and offline that fails aloud', async () => {
  const { owner, member, id } = group;
  const { groups } = owner.account;
  const card = await shareCard(owner, id, 'Mom');
  await groups.share(await groups.create({ name: 'Choir' }), card);
  await shareCard(owner, id, 'Work');

  world.backend.trouble.offline = true;
  await expect(groups.withdrawCard(card.id)).rejects.toMatchObject({
    code: 'unreachable',
  });
  world.backend.trouble.offline = false;
  await groups.withdrawCard(card.id);
  expect(await titlesOf(owner)).toEqual(['Work']);
  expect(await titlesOf(member)).toEqual(['Work']);
});

test.each([
  ['a push message', device => device.pushChannel.deliver()],
  ['a return to the app', device => device.wake()],
])('%s refreshes the inbox and its badge', async (_, nudge) => {
  const { owner, member, id } = group;
  member.close();
  const { account, device } = await world.startPhone({
    device: member.device,
    background: true,
  });
  await account.groups.refresh();
  await shareCard(owner, id, 'Mom');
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
  const { owner, member, id } = group;
  await shareCard(owner, id, 'Mom');
  await inboxOf(member);
  world.backend.trouble.offline = true;

  const again = await world.restart(member);
  await expect(shareCard(again, id, 'Work')).rejects.toMatchObject({
    key: 'serverErrors.unreachable',
  });
  expect(again.account.groups.getState().inbox).toMatchObject([
    { content: { title: 'Mom' } },
  ]);
});

test('a member’s second device reads the group once it is unlocked', async () => {
  const { owner, member, id } = group;
  await shareCard(owner, id, 'Mom');
  const tablet = await world.addPhone({ login: loginOf('member') });
  await tablet.account.vault.unlock(
    member.account.vault.getState().recoveryCode,
  );
  expect(await titlesOf(tablet)).toEqual(['Mom']);
});

test('a member who leaves takes their requests along, and the owner makes a new key', async () => {
  const { owner, member, id } = group;
  await shareCard(member, id, 'Work');
  await member.account.groups.leave(id);

  expect(member.account.groups.getState().groups).toEqual([]);
  expect(await titlesOf(owner)).toEqual([]);
  expect((await owner.account.records.list('groupRings'))[0].keys).toHaveLength(
    2,
  );

  await shareCard(owner, id, 'Mom');
  await joinByLink(member.account, await owner.account.groups.invite(id));
  expect(await titlesOf(member)).toEqual(['Mom']);
});

test('a friend is a group of two, named after the other', async () => {
  const { owner, member } = group;
  const id = await owner.account.groups.create({
    name: 'A friend',
    isPair: true,
  });
  const link = await owner.account.groups.invite(id);
  await joinByLink(member.account, link);

  expect(member.account.groups.getState().groups).toContainEqual(
    expect.objectContaining({ id, name: 'owner' }),
  );
  await expect(
    joinByLink((await addPerson('newcomer')).account, link),
  ).rejects.toMatchObject({ code: 'groupFull' });
});

test('starting over leaves every group and closes one’s own', async () => {
  const { owner, member } = group;
  const id = await member.account.groups.create({ name: 'Choir' });
  await joinByLink(owner.account, await member.account.groups.invite(id));
  await syncAll(member);
  await member.account.vault.startOver(TEST_LOGIN.password);

  await owner.account.groups.refresh();
  expect(owner.account.groups.getState().groups).toMatchObject([
    { name: 'Tuesday group', members: [{ displayName: 'owner' }] },
  ]);
});

test('an inbox longer than a page arrives whole', async () => {
  const { owner, member, id } = group;
  const { db } = world.backend.server;
  await shareCard(owner, id, 'Mom');
  const row = await db
    .selectFrom('sharedRequests')
    .selectAll()
    .executeTakeFirst();
  await db
    .insertInto('sharedRequests')
    .values(Array.from({ length: 120 }, () => ({ ...row, id: uuid() })))
    .execute();
  expect(await inboxOf(member)).toHaveLength(121);
});
