import { PHOTO, addSketch, readPhoto } from '../support/withSketches.js';
import { setUpVault } from '../../dev/setUpVault.js';
import { dropDeletedFiles } from '../../server/media/mediaFiles.js';
import { LIMITS } from '../../src/constants/limits.js';
import { passMinutes } from '../support/http.js';
import { setUpWorld, syncAll } from '../support/world.js';

const world = setUpWorld({ MEDIA_QUOTA_MB: '0.01' });
let phone;
let other;
beforeEach(async () => {
  [phone, other] = [await world.addPhone(), await world.addPhone()];
  await other.account.vault.unlock(await setUpVault(phone.account));
});
afterEach(() => jest.restoreAllMocks());

const onServer = () =>
  world.backend.server.db.selectFrom('media').selectAll().execute();
const onDevice = ({ device, account }) => [
  ...device.mediaFolders.get(account.accountId).keys(),
];
const sweepAfterDays = days => {
  passMinutes(days * 24 * 60);
  return dropDeletedFiles(world.backend.server.db);
};

test('a photo taken offline waits, survives a restart, and arrives sealed', async () => {
  world.backend.trouble = { status: ({ url }) => url === '/media' && 503 };
  const { key } = await addSketch(phone);
  await phone.account.sync.run();
  expect(await readPhoto(phone, key)).toEqual(PHOTO);
  await expect(readPhoto(other, key)).rejects.toThrow('mediaMissing');
  phone = await world.restart(phone);
  expect(phone.account.sync.getState().waiting).toBe(1);

  world.backend.trouble = {};
  await syncAll(phone, other);
  expect(await readPhoto(other, key)).toEqual(PHOTO);
  expect((await onServer())[0].content.toString()).not.toMatch(/private|jpeg/);

  world.backend.requests = [];
  await phone.account.sync.run();
  expect(world.backend.requests).toHaveLength(1);
});

test('a deleted photo leaves the devices at once, and the server after 30 days', async () => {
  const { id, key } = await addSketch(phone);
  await syncAll(phone, other);
  await readPhoto(other, key);
  await phone.account.records.remove('sketches', id);
  await syncAll(phone, other);
  expect([...onDevice(phone), ...onDevice(other)]).toEqual([]);

  await sweepAfterDays(29);
  expect(await onServer()).toHaveLength(1);
  await sweepAfterDays(2);
  expect(await onServer()).toEqual([]);
});

test('an Undo brings the photo back for good', async () => {
  const { id, key } = await addSketch(phone);
  await syncAll(phone);
  const undo = await phone.account.records.remove('sketches', id);
  await syncAll(phone);
  await undo();
  await syncAll(phone);
  await sweepAfterDays(31);
  expect(await readPhoto(phone, key)).toEqual(PHOTO);
});

test('a device that cannot read the records deletes none of their photos', async () => {
  await addSketch(phone);
  await syncAll(phone, await world.addPhone());
  expect(await onServer()).toMatchObject([{ deletedAt: null }]);
});

test('a photo in a draft is kept, and an abandoned one is not', async () => {
  const { media, drafts } = phone.account;
  const [drafted] = [await media.add(PHOTO), await media.add(PHOTO)];
  await drafts.keep('sketch', { values: { photoKeys: [drafted] } });
  phone.device.setTime('2027-03-01T09:00');
  await syncAll(phone);
  expect(onDevice(phone)).toEqual([drafted]);
  expect(await onServer()).toEqual([]);
});

test('past the quota a photo stays on the device, and Retry sends it once there is room', async () => {
  const large = { ...PHOTO, bytes: new Uint8Array(7000) };
  const first = await addSketch(phone, large);
  const second = await addSketch(phone, large);
  await syncAll(phone);
  expect(phone.account.sync.getState()).toMatchObject({
    refused: 1,
    refusal: 'quotaFull',
  });

  await phone.account.records.remove('sketches', first.id);
  await phone.account.sync.retry();
  expect((await readPhoto(other, second.key)).bytes).toHaveLength(7000);
});

test('a file over the limit is refused before it is stored', async () => {
  const bytes = new Uint8Array(LIMITS.mediaBytes + 1);
  await expect(phone.account.media.add({ ...PHOTO, bytes })).rejects.toThrow(
    'fileTooLarge',
  );
  expect(onDevice(phone)).toEqual([]);
});

test('a server restored from before a photo gets it again', async () => {
  const restore = await world.backend.backUp();
  const { key } = await addSketch(phone);
  await syncAll(phone);
  await restore();
  expect(await onServer()).toEqual([]);
  await syncAll(phone, other);
  expect(await readPhoto(other, key)).toEqual(PHOTO);
});
