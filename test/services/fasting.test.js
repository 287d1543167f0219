import { setUpVault } from '../../dev/setUpVault.js';
import { FAST_KINDS } from '../../src/rules/collections/fasting.js';
import {
  describeCountdown,
  describeLength,
} from '../../src/rules/fasting/describeLength.js';
import {
  cautionFor,
  faultInTimes,
  moveStart,
  proposeFast,
} from '../../src/rules/fasting/plans.js';
import { lengthOf, sortFasts } from '../../src/rules/fasting/timeline.js';
import { setTimeZone } from '../support/timeZone.js';
import { setUpWorld, syncAll } from '../support/world.js';

const HOUR = 3600000;
const at = time => new Date(time).toISOString();
const propose = (kind, time, zone) => proposeFast(kind, new Date(time), zone);

describe('plans', () => {
  test.each(FAST_KINDS)('%s offers sound times that are not past', kind => {
    for (const time of [
      '2027-01-31T00:05',
      '2027-01-31T13:59',
      '2027-12-31T23:59',
    ]) {
      const fast = propose(kind, time);
      expect(faultInTimes(fast)).toBeNull();
      expect(fast.endsAt > at(time)).toBe(true);
    }
  });

  test('24 hours are 24 hours when the clocks change', () => {
    setTimeZone('America/New_York');
    expect(propose('fullDay', '2027-03-13T18:00').endsAt).toBe(
      at('2027-03-14T19:00'),
    );
  });

  test('a daylight fast follows its day, even to a sunset after midnight', () => {
    const zone = 'Atlantic/Reykjavik';
    setTimeZone(zone);
    const winter = propose('daylight', '2027-01-07T07:00', zone);
    const summer = moveStart(winter, at('2027-06-21T11:00'), zone);
    expect(Math.round(lengthOf(winter) / HOUR)).toBe(5);
    expect(Math.round(lengthOf(summer) / HOUR)).toBe(21);
  });

  test.each([
    ['custom', '2027-01-06T09:00', 'fasting.errors.order', 'usual'],
    ['custom', '2027-01-09T09:00', null, 'long'],
    ['weekly', '2027-01-14T09:00', 'fasting.errors.longWeekly', 'long'],
    ['media', '2028-01-07T09:00', 'fasting.errors.long', null],
  ])(
    'a %s fast until %s has fault %s and caution %s',
    (kind, end, fault, caution) => {
      const fast = { kind, startsAt: at('2027-01-07T09:00'), endsAt: at(end) };
      expect([faultInTimes(fast), cautionFor(fast)]).toEqual([fault, caution]);
    },
  );
});

describe('on a phone', () => {
  const world = setUpWorld();

  const begin = async (kind, time) => {
    const phone = await world.addPhone({ time });
    const code = await setUpVault(phone.account);
    await phone.account.reminders.ask();
    const fast = await phone.account.fasting.save({
      ...propose(kind, time),
      purpose: 'For Miriam',
    });
    return { phone, fast, code };
  };
  const sortedOn = async ({ account }) =>
    sortFasts(await account.records.list('fasts'), account.clock.now());
  const waitingOn = async ({ account, device }) => {
    await account.reminders.refresh();
    return device.notifications.soonestFirst();
  };

  test('a fast runs on through a restart, and its reminder tells nothing', async () => {
    const { phone: before, fast } = await begin('fullDay', '2027-01-07T09:00');
    const phone = await world.restart(before);
    phone.device.setTime('2027-01-08T08:59');
    expect((await sortedOn(phone)).open[0].phase).toBe('running');
    const [reminder] = await waitingOn(phone);
    expect(at(reminder.at)).toBe(at('2027-01-08T09:00'));
    expect(reminder.title + reminder.body).not.toMatch(/fast|Miriam/i);

    phone.device.setTime('2027-01-10T12:00');
    expect(lengthOf(await phone.account.fasting.finish(fast, ''))).toBe(
      24 * HOUR,
    );
  });

  test('ending early keeps the time fasted, and ends it on another phone', async () => {
    const { phone, fast, code } = await begin('fullDay', '2027-01-07T09:00');
    const other = await world.addPhone();
    await other.account.vault.unlock(code);
    phone.device.setTime('2027-01-07T18:20');
    await phone.account.fasting.finish(fast, 'Dizzy');
    expect(await waitingOn(phone)).toEqual([]);

    await syncAll(phone, other);
    const { open, history } = await sortedOn(other);
    const { t } = other.account.i18n;
    expect(open).toEqual([]);
    expect(history).toMatchObject([{ reflection: 'Dizzy' }]);
    expect(describeLength(lengthOf(history[0]), t)).toBe('9 hours 20 minutes');
    expect(
      [1, HOUR - 1, 72 * HOUR].map(left => describeCountdown(left, t)),
    ).toEqual(['0:00:01', '1:00:00', '3 days']);
  });

  test('finishing a week undoes no edit made since its reflection was begun', async () => {
    const { phone, fast } = await begin('weekly', '2027-03-05T07:00');
    await phone.account.fasting.save({ purpose: 'For Miriam and Ada' }, fast);
    await phone.account.fasting.finish(fast, 'A good day');
    expect((await sortedOn(phone)).open).toMatchObject([
      { purpose: 'For Miriam and Ada' },
    ]);
  });

  test('a weekly fast keeps its hours over a clock change, and records only finished weeks', async () => {
    setTimeZone('America/New_York');
    const { phone, fast } = await begin('weekly', '2027-03-05T05:00');
    expect((await waitingOn(phone)).map(each => at(each.at))).toEqual(
      ['05', '12', '19', '26'].map(day => at(`2027-03-${day}T18:00`)),
    );

    phone.device.setTime('2027-03-19T06:00');
    expect((await sortedOn(phone)).open[0].phase).toBe('running');
    const undo = await phone.account.fasting.skipWeek(fast);
    expect((await sortedOn(phone)).open[0].phase).toBe('planned');
    await undo();

    phone.device.setTime('2027-03-20T08:00');
    await phone.account.fasting.finish(fast, 'A good day');
    expect(await sortedOn(phone)).toMatchObject({
      open: [{ startsAt: at('2027-03-26T06:00'), reflection: '' }],
      history: [{ endedAt: at('2027-03-19T18:00'), reflection: 'A good day' }],
    });
  });
});
