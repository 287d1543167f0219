import { randomUUID } from 'node:crypto';
import { httpOf } from '../support/http.js';
import { loginOf, setUpWorld, syncAll } from '../support/world.js';

const world = setUpWorld({ RECORDS_QUOTA_MB: '0.01' });
const { send, register } = httpOf(world);

const writeNote = ({ account, clock }, length) =>
  account.records.save('notes', {
    ref: 'JHN.1.1',
    body: 'x'.repeat(length),
    updatedAt: clock.stamp(),
  });

test('a record past the quota stays on its device, and is sent once there is room', async () => {
  const [phone, tablet] = [await world.addPhone(), await world.addPhone()];
  const neighbour = await world.addPhone({ login: loginOf('neighbour') });
  const first = await writeNote(phone, 6000);
  const second = await writeNote(phone, 6001);
  await writeNote(neighbour, 6000);
  await syncAll(phone, tablet, neighbour);

  expect(phone.account.sync.getState()).toMatchObject({
    refused: 1,
    refusal: 'accountFull',
  });
  expect(neighbour.account.sync.getState().refused).toBe(0);
  expect(await phone.account.records.list('notes')).toHaveLength(2);
  expect(await tablet.account.records.list('notes')).toEqual([first]);

  await phone.account.records.remove('notes', first.id);
  await syncAll(phone);
  await phone.account.sync.retry();
  await syncAll(tablet);
  expect(await tablet.account.records.list('notes')).toEqual([second]);
});

test.each([
  ['empty records', index => ({ id: `n${index}`, baseRev: 0, data: null })],
  ['edits of one record', index => ({ id: 'n', baseRev: index, data: {} })],
])(
  'endless %s fill the quota, which shared plans count against too',
  async (_, changeAt) => {
    const as = await register();
    const changes = Array.from({ length: 100 }, (__, index) => ({
      changeId: randomUUID(),
      ...changeAt(index),
    }));
    const { results } = await send('PUT', '/sync/notes', {
      as,
      body: { changes },
    });
    expect(results).toContainEqual(
      expect.objectContaining({ reason: 'accountFull' }),
    );

    const plan = {
      title: 'John',
      type: 'custom',
      createdOn: '2027-01-07',
      startDate: '2027-01-07',
      weekdays: [0],
      days: Array(21).fill(['JHN.1']),
    };
    expect(
      await send('POST', `/plans/${randomUUID()}/share`, { as, body: plan }),
    ).toMatchObject({ status: 413, code: 'accountFull' });
  },
);

test('closed sign-up turns new people away, and members still sign in', async () => {
  await world.addPhone();
  world.backend.server.settings.SIGN_UP = 'closed';

  await expect(
    world.addPhone({ login: loginOf('stranger') }),
  ).rejects.toMatchObject({ key: 'serverErrors.signUpClosed' });
  await syncAll(await world.addPhone());
});
