import fc from 'fast-check';
import { settled } from '../support/settled.js';
import { setUpWorld, syncAll } from '../support/world.js';

const world = setUpWorld();
const KINDS = ['prayer', 'memory'];
const CHOICES = { targets: ['category:video'], domains: ['example.com'] };

const withBlocking = async choices => {
  const phone = await world.addPhone({ time: '2027-01-07T10:00' });
  await phone.account.habits.choose(KINDS.map(kind => ({ kind })));
  await phone.account.focus.turnOn({ ...CHOICES, ...choices });
  return phone;
};

const reopenAt = async (phone, time) => {
  phone.device.setTime(time);
  const again = await world.restart(phone);
  await again.account.focus.refresh();
  return again;
};

const finishHabits = async ({ account }) => {
  for (const kind of KINDS) {
    await account.habits.complete(kind);
  }
  await settled();
};

const isLockedAt = (phone, time) => phone.device.blocker.blocks('Clips', time);

test('a break ends with the app closed, and another can then be earned', async () => {
  let phone = await withBlocking();
  await phone.account.focus.startBreak();
  expect(isLockedAt(phone, '2027-01-07T10:04:59')).toBe(false);
  expect(isLockedAt(phone, '2027-01-07T10:05')).toBe(true);

  phone = await reopenAt(phone, '2027-01-07T10:04:58');
  await expect(phone.account.focus.startBreak()).rejects.toThrow(
    'noBreak.break',
  );
  expect(isLockedAt(phone, '2027-01-07T10:05')).toBe(true);

  phone.device.setTime('2027-01-07T10:05');
  await phone.account.focus.startBreak();
  expect(isLockedAt(phone, '2027-01-07T10:09')).toBe(false);
});

test('finished habits lift blocking until the next day’s window', async () => {
  const schedule = { days: [4, 5], start: '06:00', end: '23:00' };
  const phone = await withBlocking({ schedule });
  expect(isLockedAt(phone, '2027-01-07T10:00')).toBe(true);
  await finishHabits(phone);
  expect(
    ['07T10:00', '08T05:59', '08T06:00', '08T23:00'].map(time =>
      isLockedAt(phone, `2027-01-${time}`),
    ),
  ).toEqual([false, false, true, false]);
});

test('the rule stays on its device, but habits done elsewhere lift it', async () => {
  const phone = await withBlocking();
  await phone.account.sync.run();
  const tablet = await world.addPhone();
  await finishHabits(tablet);
  await syncAll(tablet, phone);
  await settled();
  expect(isLockedAt(phone, '2027-01-07T10:00')).toBe(false);
  expect(await tablet.account.records.list('blockRules')).toEqual([]);
});

test('with permission denied, blocking stays off', async () => {
  const { account, device } = await world.addPhone();
  device.blocker.answer = 'denied';
  await expect(account.focus.turnOn(CHOICES)).rejects.toThrow('notAllowed');
  expect(account.focus.getState()).toMatchObject({
    permission: 'denied',
    rule: { enabled: false },
  });
});

test('a break that the phone could not end is not granted', async () => {
  const { account, device } = await withBlocking();
  device.blocker.isBroken = true;
  await expect(account.focus.startBreak()).rejects.toThrow('notArmed');
  expect(account.focus.getState()).toMatchObject({
    phase: 'blocked',
    grant: null,
  });
});

test.each([
  ['turning it off', phone => phone.account.focus.turnOff()],
  ['having no habits', phone => phone.account.habits.choose([])],
  ['signing out', phone => phone.session.signOut()],
])('%s lifts blocking for good', async (_, act) => {
  const phone = await withBlocking();
  await act(phone);
  await settled();
  expect(isLockedAt(phone, '2027-01-08T10:00')).toBe(false);
});

test('the shield follows the app’s language', async () => {
  const { preferences, device } = await withBlocking();
  await preferences.choose({ language: 'sv' });
  await settled();
  expect(device.blocker.timetable.strings.title).toBe('Ordet först');
});

test('never blocked with all habits done, and never two grants', async () => {
  let phone = await withBlocking();
  let granted = 0;

  const moveClock = async minutes => {
    phone = await reopenAt(phone, phone.device.now() + minutes * 60000);
  };
  const acts = {
    tick: number =>
      phone.account.habits.tick(
        KINDS[number & 1],
        phone.clock.today(),
        number > 5,
      ),
    moveClock,
    sleep: hours => moveClock(Math.abs(hours) * 60),
    askTwice: async () => {
      const { focus } = phone.account;
      const { grant } = focus.getState();
      const now = phone.clock.stamp();
      const isRunning = grant?.grantedAt <= now && now < grant?.expiresAt;
      const results = await Promise.allSettled([
        focus.startBreak(),
        focus.startBreak(),
      ]);
      const given = results.filter(({ status }) => status === 'fulfilled');
      expect(given.length).toBeLessThanOrEqual(isRunning ? 0 : 1);
      granted += given.length;
    },
  };
  const step = fc.tuple(
    fc.constantFrom(...Object.keys(acts)),
    fc.integer({ min: -5, max: 20 }),
  );
  const seen = new Set();

  await fc.assert(
    fc.asyncProperty(fc.array(step, { minLength: 8 }), async steps => {
      for (const [act, number] of steps) {
        await acts[act](number);
        await settled();
        const { habits, focus } = phone.account;
        const isLocked = isLockedAt(phone, phone.device.now());
        expect(isLocked && habits.getState().pending.length === 0).toBe(false);
        expect(focus.getState().phase === 'blocked').toBe(isLocked);
        seen.add(focus.getState().phase);
      }
    }),
    { seed: 10, numRuns: 15, endOnFailure: true },
  );
  expect(seen).toEqual(new Set(['open', 'break', 'blocked']));
  expect(granted).toBeGreaterThan(5);
});
