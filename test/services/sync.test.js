import { setUpWorld, syncAll } from '../support/world.js';

const world = setUpWorld();

const write = (phone, body, opened) =>
  phone.account.bible.saveNote({ ref: 'JHN.3.16', body }, opened);
const bodies = async phone =>
  (await phone.account.records.list('notes')).map(note => note.body);

test('what is written offline survives a restart and syncs later', async () => {
  const [first, second] = [await world.addPhone(), await world.addPhone()];
  world.backend.trouble = { offline: true };
  await write(first, 'kept');
  await first.account.sync.run();
  expect(first.account.sync.getState()).toMatchObject({
    waiting: 1,
    error: { code: 'unreachable' },
  });

  world.backend.trouble = {};
  await syncAll(await world.restart(first), second);
  expect(await bodies(second)).toEqual(['kept']);
});

test('two devices that edit one note both keep their lines', async () => {
  const [first, second] = [await world.addPhone(), await world.addPhone()];
  const note = await write(first, 'start');
  await syncAll(first, second);
  await write(first, 'start\nfirst', note);
  await write(second, 'start\nsecond', note);
  await syncAll(first, second);
  expect(await bodies(first)).toEqual(['start\nfirst\nsecond']);
  expect(await bodies(second)).toEqual(['start\nfirst\nsecond']);
});

test('an editor that was open during a pull overwrites nothing', async () => {
  const [first, second] = [await world.addPhone(), await world.addPhone()];
  const opened = await write(first, 'start');
  await write(first, 'start\nfirst', opened);
  await syncAll(first, second);
  await write(second, 'start\nsecond', opened);
  expect(await bodies(second)).toEqual(['start\nfirst\nsecond']);
});

test('two devices make one record from one natural key', async () => {
  const [first, second] = [await world.addPhone(), await world.addPhone()];
  await first.account.bible.highlight('web', 'JHN.1.1', 'gold');
  await second.account.bible.highlight('web', 'JHN.1.1', 'blue');
  await syncAll(first, second);
  expect(await first.account.records.list('highlights')).toMatchObject([
    { color: 'blue' },
  ]);
});

test('a delete reaches other devices and can be undone', async () => {
  const [first, second] = [await world.addPhone(), await world.addPhone()];
  const note = await write(first, 'text');
  await syncAll(first, second);
  const undo = await first.account.bible.removeNote(note.id);
  await syncAll(first, second);
  expect(await bodies(second)).toEqual([]);
  await undo();
  await syncAll(first, second);
  expect(await bodies(second)).toEqual(['text']);
});

test('an idle sync is one request', async () => {
  const phone = await world.addPhone();
  await write(phone, 'text');
  await phone.account.sync.run();
  world.backend.requests = [];
  await phone.account.sync.run();
  expect(world.backend.requests).toMatchObject([{ url: '/sync' }]);
});

test('a refused change holds up no other, and Retry sends it again', async () => {
  const [first, second] = [await world.addPhone(), await world.addPhone()];
  world.backend.trouble = {
    status: ({ payload }) => payload?.includes('unwelcome') && 400,
  };
  await write(first, 'unwelcome');
  await write(first, 'fine');
  await syncAll(first, second);
  expect(first.account.sync.getState()).toMatchObject({
    refused: 1,
    waiting: 0,
  });
  expect(await bodies(second)).toEqual(['fine']);

  world.backend.trouble = {};
  await first.account.sync.retry();
  await syncAll(second);
  expect(await bodies(second)).toHaveLength(2);
});

test('a write to a full disk is refused and changes nothing', async () => {
  const phone = await world.addPhone();
  phone.device.disk.beforeWrite = () => {
    throw new Error('Disk full');
  };
  await expect(write(phone, 'text')).rejects.toThrow('couldNotSave');
  expect(await bodies(phone)).toEqual([]);
});

test('someone else on the same device neither sees nor uploads our data', async () => {
  const phone = await world.addPhone();
  await write(phone, 'private');
  world.backend.trouble = { status: 401 };
  await phone.account.sync.run();
  expect(phone.account).toBeNull();

  world.backend.trouble = {};
  world.backend.requests = [];
  await phone.session.createAccount({
    email: 'other@example.com',
    password: 'another-password',
    displayName: 'Other',
  });
  await syncAll(phone);
  expect(await bodies(phone)).toEqual([]);
  expect(JSON.stringify(world.backend.requests)).not.toContain('private');
});

test('after a restore, a device that was left in a drawer undoes nothing', async () => {
  const [phone, tablet] = [await world.addPhone(), await world.addPhone()];
  const { bible, records } = phone.account;
  const [edited, deleted] = [
    await write(phone, 'draft'),
    await write(phone, 'gone'),
  ];
  await syncAll(phone, tablet);
  await bible.saveNote({ ref: 'JHN.3.17', body: 'final' }, edited);
  await bible.removeNote(deleted.id);
  await syncAll(phone);

  const restore = await world.backend.backUp();
  await restore();
  await syncAll(phone, tablet);
  expect(await records.list('notes')).toMatchObject([
    { ref: 'JHN.3.17', body: 'final' },
  ]);
  expect(await bodies(tablet)).toEqual(['final']);
});

test('Undo keeps what another device wrote meanwhile', async () => {
  const [first, second] = [await world.addPhone(), await world.addPhone()];
  const note = await write(first, 'start');
  await syncAll(first, second);
  const undo = await first.account.bible.removeNote(note.id);
  await write(second, 'start\nsecond', note);
  await syncAll(first, second);
  await undo();
  expect(await bodies(first)).toEqual(['start\nsecond']);
});

test('what was deleted or taken back after a backup stays so after its restore', async () => {
  const [phone, tablet] = [await world.addPhone(), await world.addPhone()];
  const { bible, habits } = phone.account;
  const [cut, deleted] = [
    await write(phone, 'kept\nregretted'),
    await write(phone, 'gone'),
  ];
  await habits.setWeekStart(3);
  await syncAll(phone, tablet);
  const restore = await world.backend.backUp();
  await write(phone, 'kept', cut);
  await bible.removeNote(deleted.id);
  await habits.setWeekStart(null);
  await syncAll(phone, tablet);

  await restore();
  await syncAll(phone, tablet);
  for (const each of [phone, tablet, await world.addPhone()]) {
    expect(await bodies(each)).toEqual(['kept']);
    expect(await each.account.records.list('calendarPrefs')).toMatchObject([
      { weekStart: null },
    ]);
  }
});

test('what another device wrote since a restore is merged, not replaced', async () => {
  const phone = await world.addPhone();
  const note = await write(phone, 'first');
  await syncAll(phone);
  const restore = await world.backend.backUp();
  await write(phone, 'first\nbefore', note);
  await syncAll(phone);

  await restore();
  const tablet = await world.addPhone();
  await write(tablet, 'first\nafter', note);
  await syncAll(tablet, phone);
  expect(await bodies(tablet)).toEqual(['first\nafter\nbefore']);
});

test('adding a verse on an offline device keeps the schedule that it has on another', async () => {
  const [phone, tablet] = [await world.addPhone(), await world.addPhone()];
  const { id } = await phone.account.memory.add('web', 'JHN.3.16');
  await phone.account.memory.grade(id, { mode: 'full', accuracy: 100 });
  await tablet.account.memory.add('web', 'JHN.3.16');
  await syncAll(phone, tablet);
  expect(await phone.account.records.list('memoryVerses')).toMatchObject([
    { interval: 1, ease: 2.6, dueDate: '2027-01-08' },
  ]);
});
