import { CHAPTER_WORDS } from '../../src/constants/chapterWords.js';
import { versesIn } from '../../src/rules/bible/references.js';
import {
  inviteAppLink,
  inviteLink,
  parseInviteLink,
} from '../../src/rules/inviteLinks.js';
import { loginOf, setUpWorld, syncAll } from '../support/world.js';

const world = setUpWorld();

const JOHN = {
  title: 'John',
  type: 'custom',
  days: Array.from({ length: 21 }, (_, day) => [`JHN.${day + 1}`]),
};

const portionOn = async phone => (await phone.account.plans.listPortions())[0];
const addUser = name => world.addPhone({ login: loginOf(name) });

describe('a reader who did three days and returns on the tenth', () => {
  let phone, plans, plan;

  beforeEach(async () => {
    phone = await world.addPhone({ time: '2027-01-01T09:00' });
    ({ plans } = phone.account);
    plan = await plans.create(JOHN);
    for (const dayIndex of [0, 1, 2]) {
      await plans.finishDay(plan.id, dayIndex);
    }
    phone.device.setTime('2027-01-10T09:00');
  });

  test('gets day 4, which stays ticked until tomorrow and logs the habit', async () => {
    expect(await portionOn(phone)).toMatchObject({
      day: { dayIndex: 3 },
      isDone: false,
    });
    await plans.finishDay(plan.id, 3);
    expect(await portionOn(phone)).toMatchObject({
      day: { dayIndex: 3 },
      isDone: true,
    });
    expect(await phone.account.records.list('habitLogs')).toContainEqual(
      expect.objectContaining({ habitKind: 'plan', date: '2027-01-10' }),
    );
    phone.device.setTime('2027-01-11T00:01');
    expect(await portionOn(phone)).toMatchObject({
      day: { dayIndex: 4 },
      isDone: false,
    });
  });

  test.each([
    ['shift', 3],
    ['spread', 9],
    ['skip', 9],
  ])('can %s, with nothing marked read, and undo it', async (way, dayIndex) => {
    const before = await portionOn(phone);
    const undo = await plans[way](plan, 7);
    expect(await portionOn(phone)).toMatchObject({
      day: { dayIndex },
      missed: [],
      read: 3,
    });
    await undo();
    expect(await portionOn(phone)).toEqual(before);
  });

  test('loses no verse by spreading', async () => {
    await plans.spread(plan, 7);
    const { days } = await portionOn(phone);
    expect(days.flatMap(day => day.refs).flatMap(versesIn)).toEqual(
      versesIn('JHN.1-JHN.21'),
    );
  });
});

test('Today leaves the days of finished plans on disk', async () => {
  const first = await world.addPhone({ time: '2025-03-01T09:00' });
  const old = await first.account.plans.create({ ...JOHN, days: [['JUD.1']] });
  await first.account.plans.finishDay(old.id, 0);
  first.device.setTime('2027-01-07T09:00');
  await first.account.plans.create(JOHN);
  await syncAll(first);

  const { plans, records } = (await world.restart(first)).account;
  const portions = await plans.listPortions();
  expect(portions).toHaveLength(1);
  await plans.finishDay(portions[0].plan.id, 0);
  expect(records.peek('planDays', ['2025-03'])).toBeUndefined();
});

test('the table of words agrees with the Bible that it counts', async () => {
  const { library } = await world.startPhone();
  for (const [book, counts] of Object.entries(CHAPTER_WORDS)) {
    const verses = await library.readPassage('web', `${book}.${counts.length}`);
    const words = verses.flatMap(verse => verse.text.split(/\s+/));
    expect(Math.abs(words.length - counts.at(-1))).toBeLessThan(10);
  }
});

test('a plan started part-way through marks nothing read and has nothing missed', async () => {
  const phone = await world.addPhone();
  await phone.account.plans.create({
    ...JOHN,
    startDate: '2027-01-02',
    startAt: 5,
  });
  expect(await portionOn(phone)).toMatchObject({
    day: { dayIndex: 5 },
    read: 0,
    missed: [],
  });
});

describe('reading together', () => {
  let owner, member, plan, copy;
  const seenByOwner = async () =>
    (await owner.account.sharedPlans.listMembers(plan.id)).find(
      ({ name }) => name === 'member',
    );
  const preview = code =>
    world.backend.connect('http://localhost').call('get', `/shared/${code}`);
  const join = phone =>
    phone.account.sharedPlans.join(plan.shareCode, {
      showsProgress: true,
      startAt: 0,
    });

  beforeEach(async () => {
    [owner, member] = [await addUser('owner'), await addUser('member')];
    const { plans, sharedPlans } = owner.account;
    plan = await sharedPlans.share(
      await plans.create({ ...JOHN, startDate: '2027-01-05' }),
      true,
    );
    copy = await join(member);
  });

  test('members have the same dates, and show progress only by choice', async () => {
    const { plans, sharedPlans } = member.account;
    expect(copy).toMatchObject({ startDate: '2027-01-05', role: 'member' });
    await plans.finishDay(copy.id, 0);
    await join(member);
    await sharedPlans.listMembers(copy.id);
    expect((await seenByOwner()).progress).toEqual({
      percent: 4,
      lastReadOn: '2027-01-07',
    });
    expect((await portionOn(owner)).read).toBe(0);

    await plans.change(copy.id, { showsProgress: false });
    await sharedPlans.listMembers(copy.id);
    expect((await seenByOwner()).progress).toBeNull();
  });

  test('the 200th reader joins, the next is refused, and members can still open the link', async () => {
    const { db } = world.backend.server;
    const rowOf = table => db.selectFrom(table).selectAll().executeTakeFirst();
    const [user, reader] = [await rowOf('users'), await rowOf('planMembers')];
    const ids = Array.from({ length: 197 }, (_, index) => `reader${index}`);
    await db
      .insertInto('users')
      .values(ids.map(id => ({ ...user, id, email: loginOf(id).email })))
      .execute();
    await db
      .insertInto('planMembers')
      .values(ids.map(userId => ({ ...reader, userId })))
      .execute();

    await join(await addUser('last'));
    const late = await addUser('late');
    await expect(join(late)).rejects.toMatchObject({ code: 'planFull' });
    expect(await late.account.records.list('plans')).toEqual([]);
    expect((await join(member)).id).toBe(copy.id);
    expect((await preview(plan.shareCode)).memberCount).toBe(200);
  });

  test('a revoked link shows nothing and lets nobody in, and members stay', async () => {
    expect(await preview(plan.shareCode)).toEqual({
      plan: expect.objectContaining(JOHN),
      ownerName: 'owner',
      memberCount: 2,
    });
    await owner.account.sharedPlans.revoke(plan);
    const renewed = await owner.account.sharedPlans.share(plan, true);
    await expect(preview(plan.shareCode)).rejects.toThrow('planLinkClosed');
    await expect(join(await addUser('late'))).rejects.toThrow('planLinkClosed');
    expect((await preview(renewed.shareCode)).memberCount).toBe(2);
  });

  test('only the owner revokes or removes, and only members see members', async () => {
    const { sharedPlans } = member.account;
    await expect(sharedPlans.revoke(copy)).rejects.toThrow('refused');
    await expect(sharedPlans.share(copy, true)).rejects.toThrow('refused');
    await expect(
      sharedPlans.removeMember(copy, owner.account.user.id),
    ).rejects.toThrow('refused');
    await owner.account.sharedPlans.removeMember(plan, member.account.user.id);
    for (const { id } of [copy, plan]) {
      await expect(sharedPlans.listMembers(id)).rejects.toThrow(
        'planNotShared',
      );
    }
  });

  test('a removed member cannot come back by the link that they hold', async () => {
    const { sharedPlans, records } = owner.account;
    await sharedPlans.removeMember(plan, member.account.user.id);
    await expect(join(member)).rejects.toThrow('planLinkClosed');
    expect((await records.get('plans', plan.id)).shareUrl).toBeNull();
  });

  test('progress that was made private is hidden again after a restore', async () => {
    const { plans, sharedPlans, sync } = member.account;
    const report = () =>
      sync.run().then(() => sharedPlans.listMembers(copy.id));
    await report();
    const restore = await world.backend.backUp();
    await plans.change(copy.id, { showsProgress: false });
    await report();
    await restore();
    await report();
    expect((await seenByOwner()).progress).toBeNull();
  });

  test('after the owner stops, a member keeps the plan and can share it anew', async () => {
    const { sharedPlans } = member.account;
    await owner.account.sharedPlans.leave(plan);
    await sharedPlans.leave(copy);
    const { shareCode } = await sharedPlans.share(copy, true);
    expect(await preview(shareCode)).toMatchObject({
      ownerName: 'member',
      memberCount: 1,
    });
  });
});

describe('invite links', () => {
  const invite = {
    serverUrl: 'https://church.example:8443',
    kind: 'group',
    secret: 'a-b_c',
  };

  test.each([inviteLink, inviteAppLink])(
    '%p keeps its server and secret across a restart',
    async makeLink => {
      const phone = await world.startPhone();
      await phone.invites.receive(makeLink(invite));
      expect((await world.restart(phone)).invites.getState().pending).toEqual(
        invite,
      );
    },
  );

  test.each([
    'https://church.example/plans',
    'https://church.example/join/group',
    'streamside://join/plan/abc',
    'streamside://join/plan/abc?server=%E0',
    'streamside://join/plan/abc?server=ftp%3A%2F%2Fchurch.example',
  ])('%s is no invite', url => {
    expect(parseInviteLink(url)).toBeNull();
  });
});
