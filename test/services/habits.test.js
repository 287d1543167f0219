import { setTimeZone } from '../support/timeZone.js';
import { setUpWorld, syncAll } from '../support/world.js';

const world = setUpWorld();

const goTo = async (phone, day) => {
  phone.device.setTime(`${day}T09:00`);
  return world.restart(phone);
};

const withPrayerOn = async days => {
  let phone = await world.addPhone({ time: `${days[0]}T09:00` });
  await phone.account.habits.choose([{ kind: 'prayer' }]);
  for (const day of days) {
    phone = await goTo(phone, day);
    await phone.account.habits.complete('prayer');
  }
  return phone;
};

const streakOf = phone => phone.account.habits.getState().streak;

test('an unfinished today keeps the streak until midnight', async () => {
  const phone = await goTo(
    await withPrayerOn(['2027-01-05', '2027-01-06']),
    '2027-01-07',
  );
  expect(streakOf(phone).current).toBe(2);
  expect(streakOf(await goTo(phone, '2027-01-08'))).toEqual({
    current: 0,
    longest: 2,
  });
});

test('turning on a new habit does not erase the streak', async () => {
  const phone = await goTo(
    await withPrayerOn(['2027-01-05', '2027-01-06']),
    '2027-01-07',
  );
  await phone.account.habits.choose([{ kind: 'prayer' }, { kind: 'verse' }]);
  expect(phone.account.habits.getState()).toMatchObject({
    streak: { current: 2 },
    pending: ['prayer', 'verse'],
  });
});

test('days with no habits neither add to a streak nor break it', async () => {
  let phone = await goTo(await withPrayerOn(['2027-01-05']), '2027-01-06');
  await phone.account.habits.choose([]);
  phone = await goTo(phone, '2027-03-01');
  await phone.account.habits.choose([{ kind: 'verse' }]);
  await phone.account.habits.complete('verse');
  expect(streakOf(phone).current).toBe(2);
});

test('a habit can be ticked for the six days before today, and no further', async () => {
  const { account } = await goTo(
    await withPrayerOn(['2027-01-01']),
    '2027-01-09',
  );
  await account.habits.tick('prayer', '2027-01-03', true);
  expect(account.habits.getState().recentDays[0]).toMatchObject({
    date: '2027-01-03',
    isComplete: true,
  });
  await expect(
    account.habits.tick('prayer', '2027-01-02', true),
  ).rejects.toThrow('dayClosed');
  await expect(
    account.habits.tick('prayer', '2027-01-10', true),
  ).rejects.toThrow('dayClosed');
});

test('old logs that arrive late mend the cached streak', async () => {
  const offline = await withPrayerOn([
    '2027-01-01',
    '2027-01-02',
    '2027-01-03',
  ]);
  const other = await world.addPhone({ time: '2027-02-20T09:00' });
  expect(streakOf(other).longest).toBe(0);
  await syncAll(offline, other);
  expect(streakOf(await world.restart(other)).longest).toBe(3);
});

test('start-up reads only the months that Today shows', async () => {
  const phone = await world.restart(
    await goTo(await withPrayerOn(['2026-03-01']), '2027-01-20'),
  );
  expect(phone.account.records.peek('habitLogs', ['2027-01'])).toEqual([]);
  expect(phone.account.records.peek('habitLogs', ['2026-03'])).toBeUndefined();
});

test.each([
  ['2027-03-13', '2027-03-14', '2027-03-15'],
  ['2027-11-06', '2027-11-07', '2027-11-08'],
])('a streak from %s runs through the clock change', async (...days) => {
  setTimeZone('America/New_York');
  const phone = await withPrayerOn(days.slice(0, 2));
  phone.device.setTime(`${days[2]}T00:30`);
  await phone.account.habits.complete('prayer');
  expect(streakOf(phone).current).toBe(3);
});

describe('a day finished just after midnight in Stockholm', () => {
  const openInLosAngeles = async time => {
    setTimeZone('Europe/Stockholm');
    const phone = await withPrayerOn(['2027-06-08', '2027-06-09']);
    const { habits } = phone.account;
    phone.device.setTime('2027-06-10T00:30');
    await habits.choose([{ kind: 'prayer' }, { kind: 'verse' }]);
    await habits.complete('prayer');
    await habits.complete('verse');
    setTimeZone('America/Los_Angeles');
    phone.device.setTime(time);
    return world.restart(phone);
  };

  test('is still done that evening in Los Angeles', async () => {
    const { account } = await openInLosAngeles('2027-06-10T18:00');
    expect(account.habits.getState()).toMatchObject({
      pending: [],
      streak: { current: 3 },
    });
  });

  test('does not undo a choice of habits made afterwards, on the day before', async () => {
    const phone = await openInLosAngeles('2027-06-09T23:00');
    await phone.account.habits.choose([{ kind: 'prayer' }]);
    const { account } = await goTo(phone, '2027-06-10');
    expect(account.habits.getState().chosen).toMatchObject([
      { kind: 'prayer' },
    ]);
  });
});
