import { setUpVault } from '../../dev/setUpVault.js';
import { HABIT_KINDS, HABIT_SCREENS } from '../../src/constants/habits.js';
import { settled } from '../support/settled.js';
import { setTimeZone } from '../support/timeZone.js';
import { setUpWorld } from '../support/world.js';

const world = setUpWorld();

const remindedAt = async (reminderTime, { kinds = ['memory'], time } = {}) => {
  const phone = await world.addPhone({ time: time ?? '2027-01-07T10:00' });
  await phone.account.habits.choose(
    kinds.map(kind => ({ kind, reminderTime })),
  );
  await phone.account.reminders.ask();
  return phone;
};

const waitingOn = async ({ device }) => {
  await settled();
  return device.notifications.soonestFirst();
};

const expectNext = async (phone, ...times) =>
  expect(
    (await waitingOn(phone))
      .slice(0, times.length)
      .map(({ at }) => new Date(at)),
  ).toEqual(times.map(time => new Date(time)));

test('a habit that is done has no reminder today, and one tomorrow', async () => {
  const phone = await remindedAt('18:00');
  expect((await waitingOn(phone))[0]).toMatchObject({
    title: 'Scripture memory',
    screen: HABIT_SCREENS.memory,
  });
  await phone.account.habits.complete('memory');
  await expectNext(phone, '2027-01-08T18:00');
  await phone.account.habits.tick('memory', '2027-01-07', false);
  await expectNext(phone, '2027-01-07T18:00', '2027-01-08T18:00');
});

test('07:00 set in London is 07:00 in New York', async () => {
  setTimeZone('Europe/London');
  const phone = await remindedAt('07:00');
  await expectNext(phone, '2027-01-08T07:00Z');
  setTimeZone('America/New_York');
  phone.device.setTime('2027-01-07T15:00-05:00');
  await expectNext(phone, '2027-01-08T07:00-05:00', '2027-01-09T07:00-05:00');
});

test.each([
  ['07:00', '03-13', ['03-13T07:00-05:00', '03-14T07:00-04:00']],
  ['02:30', '03-14', ['03-14T03:30-04:00', '03-15T02:30-04:00']],
  ['01:30', '11-07', ['11-07T01:30-04:00', '11-08T01:30-05:00']],
])(
  '%s comes once a day across the clock change of %s',
  async (time, day, next) => {
    setTimeZone('America/New_York');
    const phone = await remindedAt(time, { time: `2027-${day}T00:10` });
    await expectNext(phone, ...next.map(moment => `2027-${moment}`));
  },
);

test('eleven habits fit the system’s limit and are topped up later', async () => {
  let phone = await remindedAt('18:00', { kinds: HABIT_KINDS });
  const first = await waitingOn(phone);
  expect(first).toHaveLength(48);
  expect(first.slice(33, 44).map(({ kind }) => kind)).toEqual(HABIT_KINDS);

  phone.device.setTime('2027-01-10T10:00');
  phone = await world.restart(phone);
  await phone.account.reminders.refresh();
  const later = await waitingOn(phone);
  expect(later).toHaveLength(48);
  expect(new Date(later.at(-1).at)).toEqual(new Date('2027-01-14T18:00'));
});

test('habits never crowd out the end of a long fast', async () => {
  const phone = await remindedAt('18:00', { kinds: HABIT_KINDS });
  await setUpVault(phone.account);
  const end = new Date('2027-01-28T18:00');
  const fast = await phone.account.fasting.save({
    kind: 'custom',
    startsAt: phone.clock.stamp(),
    endsAt: end.toISOString(),
    reminds: true,
  });
  const waiting = await waitingOn(phone);
  expect(waiting).toHaveLength(48);
  expect(waiting.at(-1)).toMatchObject({
    key: `fast/${fast.id}`,
    at: end.getTime(),
  });
});

test('another area’s reminders never crowd a habit out', async () => {
  const phone = await remindedAt('18:00');
  const { reminders, habits } = phone.account;
  reminders.addSource(
    async () =>
      Array.from({ length: 60 }, (_, index) => ({
        key: 'other',
        at: phone.device.now() + (index + 1) * 60000,
      })),
    ['calendarPrefs'],
  );
  await habits.setWeekStart(1);
  expect((await waitingOn(phone)).map(({ key }) => key)).toEqual([
    ...Array(47).fill('other'),
    'habit/memory',
  ]);
});

test('a reminder that the system is late with is not withdrawn', async () => {
  const phone = await remindedAt('18:00');
  phone.device.setTime('2027-01-07T18:05');
  await expectNext(phone, '2027-01-07T18:00', '2027-01-08T18:00');
});

test('reminders begin once a denial is reversed in the system’s settings', async () => {
  const phone = await world.addPhone();
  const { account, device } = phone;
  device.notifications.answer = 'denied';
  await account.habits.choose([{ kind: 'memory', reminderTime: '18:00' }]);
  await account.reminders.ask();
  expect(account.reminders.getState().permission).toBe('denied');
  expect(await waitingOn(phone)).toEqual([]);

  device.notifications.permission = 'granted';
  device.wake();
  await expectNext(phone, '2027-01-07T18:00');
});

test.each([
  [
    'clearing the time',
    ({ account }) => account.habits.setReminder('memory', null),
  ],
  ['turning the habit off', ({ account }) => account.habits.choose([])],
  ['signing out', ({ session }) => session.signOut()],
])('%s withdraws its reminders', async (_, act) => {
  const phone = await remindedAt('18:00');
  await act(phone);
  expect(await waitingOn(phone)).toEqual([]);
});
