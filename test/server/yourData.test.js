import { PHOTO, addSketch, readPhoto } from '../support/withSketches.js';
import { strFromU8, strToU8, unzipSync, zipSync } from 'fflate';
import { liveIn } from '../../dev/demo/liveIn.js';
import { setUpVault } from '../../dev/setUpVault.js';
import { TEST_LOGIN } from '../../dev/testLogin.js';
import { COLLECTIONS } from '../../src/rules/collections/index.js';
import { everyRow } from '../support/everyRow.js';
import { setUpWorld, syncAll } from '../support/world.js';

const world = setUpWorld();
const login = { ...TEST_LOGIN, email: 'moved@example.com' };

const contentsOf = async ({ account }) => {
  const contents = {};
  for (const name of Object.keys(COLLECTIONS).filter(
    each => !COLLECTIONS[each].unexported,
  )) {
    (await account.records.list(name)).forEach(
      record => (contents[`${name}/${record.id}`] = record),
    );
  }
  return contents;
};

const phoneWithSketch = async () => {
  const phone = await world.addPhone();
  await setUpVault(phone.account);
  const note = await phone.account.bible.saveNote({
    ref: 'JHN.3.16',
    body: 'Så älskade Gud',
  });
  return { phone, note, ...(await addSketch(phone)) };
};
const exportOf = async phone =>
  (await phone.account.archive.exportAll()).file.bytes;

test('an export moves everything to another account, sealed records and media too', async () => {
  const { phone, key } = await phoneWithSketch();
  await liveIn(phone.account);
  const moved = await world.addPhone({ login });
  const code = await setUpVault(moved.account);
  expect(
    await moved.account.archive.restore(await exportOf(phone)),
  ).toMatchObject({
    locked: 0,
    missingFiles: 0,
    unreadable: 0,
  });
  expect(await contentsOf(moved)).toEqual(await contentsOf(phone));

  await syncAll(moved);
  const second = await world.addPhone({ login });
  await second.account.vault.unlock(code);
  expect(await readPhoto(second, key)).toEqual(PHOTO);
});

test('a restore brings back what was deleted, and undoes no later edit', async () => {
  const { phone, note, id, key } = await phoneWithSketch();
  const { records, archive, sync } = phone.account;
  const file = await exportOf(phone);
  const edited = await records.save('notes', {
    ...note,
    ref: 'JHN.3.17',
    body: `First\n\n${note.body}`,
  });
  await records.remove('sketches', id);
  await syncAll(phone);

  await archive.restore(file);
  await archive.restore(file);
  await sync.run();
  expect(await records.list('notes')).toEqual([edited]);
  expect(await records.list('sketches')).toMatchObject([{ id }]);
  expect(await readPhoto(phone, key)).toEqual(PHOTO);
});

test('an export brings everything back after a lost recovery code', async () => {
  const { phone, key } = await phoneWithSketch();
  const file = await exportOf(phone);
  const replacement = await world.addPhone();
  await replacement.account.vault.startOver(TEST_LOGIN.password);
  await replacement.account.archive.restore(file);
  await syncAll(replacement);

  const tablet = await world.addPhone();
  await tablet.account.vault.unlock(await setUpVault(replacement.account));
  expect(await tablet.account.records.list('sketches')).toMatchObject([
    { photoKeys: [key] },
  ]);
  expect(await readPhoto(tablet, key)).toEqual(PHOTO);
});

test('export and restore count what they had to leave out', async () => {
  const { phone } = await phoneWithSketch();
  const file = await exportOf(phone);
  const other = await world.addPhone();
  expect(await other.account.archive.restore(file)).toMatchObject({
    records: 1,
    locked: 1,
  });

  await other.account.vault.unlock(await setUpVault(phone.account));
  world.backend.trouble = { offline: true };
  expect(await other.account.archive.exportAll()).toMatchObject({
    records: 2,
    missingFiles: 1,
    isBehind: true,
  });
});

test('an export that was unzipped, or zipped again, restores the same', async () => {
  const { phone } = await phoneWithSketch();
  const files = unzipSync(await exportOf(phone));
  const { archive } = phone.account;
  expect(await archive.restore(zipSync({ 'My export': files }))).toMatchObject({
    records: 2,
    missingFiles: 0,
  });
  const resaved = Buffer.from(
    `\ufeff${strFromU8(files['streamside.json'])}`,
    'utf16le',
  );
  expect(await archive.restore(resaved)).toMatchObject({
    records: 2,
    missingFiles: 1,
  });
});

test('a file that is not a whole export is refused by name, and a bad record is counted', async () => {
  const { phone, note } = await phoneWithSketch();
  const { restore } = phone.account.archive;
  const json = fields =>
    strToU8(
      JSON.stringify({
        format: 'streamside-export',
        version: 1,
        media: [],
        ...fields,
      }),
    );
  for (const bytes of [
    (await exportOf(phone)).slice(0, 200),
    strToU8('a,b'),
    new Uint8Array(),
    zipSync({}),
  ]) {
    await expect(restore(bytes)).rejects.toThrow('notAnExport');
  }
  await expect(restore(json({ version: 2 }))).rejects.toThrow('newerData');
  const notes = [note, null, { ...note, id: 'a/b' }, { id: 'x', body: 1 }];
  expect(
    await restore(json({ collections: { notes, later: [note] } })),
  ).toMatchObject({ records: 1, unreadable: 4 });
});

test('deleting the account needs the password, and leaves nothing even from a locked device', async () => {
  const { phone } = await phoneWithSketch();
  await liveIn(phone.account);
  await syncAll(phone);
  const locked = await world.addPhone();
  const { accountId, user } = locked.account;
  await expect(
    locked.session.deleteAccount({ password: 'a guess' }),
  ).rejects.toThrow('wrongPassword');
  await locked.session.deleteAccount(TEST_LOGIN);

  const rows = await everyRow(world.backend.server.db);
  expect(
    rows.filter(row => row.includes(user.id) || row.includes(user.email)),
  ).toEqual([]);
  expect(locked.session.getState()).toMatchObject({
    account: null,
    endedFor: null,
  });
  expect(locked.device.disk.stores.get(accountId).size).toBe(0);
  expect(locked.device.disk.secrets.size).toBe(0);
});

describe('creating an account again on the phone that had it', () => {
  const createAgain = async ended => {
    await ended.account.sync.run();
    const phone = await world.restart(ended);
    expect(phone.account).toBeNull();
    await phone.session.createAccount(TEST_LOGIN);
    await syncAll(phone);
    return phone;
  };

  test('brings back records and photos that a restore lacked', async () => {
    const restore = await world.backend.backUp();
    const first = await world.addPhone();
    const code = await setUpVault(first.account);
    const key = await first.account.media.add(PHOTO);
    await first.account.journal.save({
      date: '2027-01-07',
      body: 'Rain',
      photoKeys: [key],
    });
    await syncAll(first);
    const contents = await contentsOf(first);
    await restore();
    await createAgain(first);

    const other = await world.addPhone();
    await other.account.vault.unlock(code);
    expect(await contentsOf(other)).toEqual(contents);
    expect([...(await other.account.media.read(key)).bytes]).toEqual([
      ...PHOTO.bytes,
    ]);
  });

  test('brings back nothing that was deleted on purpose', async () => {
    const [first, second] = [await world.addPhone(), await world.addPhone()];
    await first.account.bible.saveNote({ ref: 'JHN.3.16', body: 'Mine' });
    await syncAll(first);
    await second.session.deleteAccount(TEST_LOGIN);
    expect(await contentsOf(await createAgain(first))).toEqual({});
  });
});
