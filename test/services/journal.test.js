import { setUpVault } from '../../dev/setUpVault.js';
import { setUpWorld, syncAll } from '../support/world.js';

const world = setUpWorld();
const TODAY = '2027-01-07';

const twoPhones = async () => {
  const first = await world.addPhone();
  const code = await setUpVault(first.account);
  const second = await world.addPhone();
  await second.account.vault.unlock(code);
  return [first, second];
};
const entriesOf = (phone, months) =>
  phone.account.records.list('journalEntries', months);

test('writing logs today’s habit, and mending an old entry does not', async () => {
  const { journal, records, habits } = (await world.addPhone()).account;
  const entry = await journal.save({ date: '2026-12-25', body: 'Snow' });
  expect(await records.list('habitLogs')).toMatchObject([
    { habitKind: 'gratitude', date: TODAY },
  ]);

  await habits.tick('gratitude', TODAY, false);
  await journal.save({ body: 'Deep snow' }, entry);
  expect(await records.list('habitLogs')).toEqual([]);
});

test('a failed upload stays queued across a restart, and the entry stays saved', async () => {
  const [phone, other] = await twoPhones();
  const photo = { bytes: new Uint8Array([1, 2, 3]), type: 'image/jpeg' };
  world.backend.trouble = {
    status: ({ method, url }) => method === 'POST' && url === '/media' && 503,
  };
  const key = await phone.account.media.add(photo);
  await phone.account.journal.save({ date: TODAY, photoKeys: [key] });
  await phone.account.sync.run();
  await other.account.sync.run();
  expect(await entriesOf(other)).toMatchObject([{ photoKeys: [key] }]);
  await expect(other.account.media.read(key)).rejects.toThrow();

  const restarted = await world.restart(phone);
  world.backend.trouble = {};
  await syncAll(restarted, other);
  expect([...(await other.account.media.read(key)).bytes]).toEqual([1, 2, 3]);
});

test('an entry moved on one phone and added to on another ends in one month, whole', async () => {
  const [first, second] = await twoPhones();
  const entry = await first.account.journal.save({ date: TODAY, body: 'Snow' });
  await syncAll(first, second);
  await first.account.journal.save(
    { date: '2026-12-31', body: 'Snow\nSoup' },
    entry,
  );
  await second.account.journal.save({ body: 'Snow\nA letter' }, entry);
  await syncAll(first, second);

  for (const phone of [await world.restart(first), second]) {
    expect(await entriesOf(phone, ['2027-01'])).toEqual([]);
    const [{ body }] = await entriesOf(phone, ['2026-12']);
    expect(body.split('\n').sort()).toEqual(['A letter', 'Snow', 'Soup']);
  }
});

test('a draft survives a restart, and is counted until it is discarded', async () => {
  const phone = await world.addPhone();
  await phone.account.drafts.keep('journal/new', { body: 'Half a' });
  const { drafts } = (await world.restart(phone)).account;
  expect([await drafts.read('journal/new'), await drafts.count()]).toEqual([
    { body: 'Half a' },
    1,
  ]);
  await drafts.discard('journal/new');
  expect(await drafts.count()).toBe(0);
});
