import { v4 as uuid } from 'uuid';
import { joinByLink } from '../../dev/joinByLink.js';
import { createRings } from '../../src/services/groups/rings.js';
import {
  inboxOf,
  setUpGroup,
  shareCard,
  titlesOf,
} from '../support/prayerGroup.js';

const { world, group, addPerson } = setUpGroup();
const db = () => world.backend.server.db;
const rowsOf = table => db().selectFrom(table).selectAll().execute();
const ringOf = phone => createRings(phone.account).find(group.id);
const cryptoOf = phone => createRings(phone.account).loadCrypto();
const ENDED = { code: 'groupInviteEnded' };

const setMember = (phone, fields) =>
  db()
    .updateTable('groupMembers')
    .set(fields)
    .where('userId', '=', phone.account.user.id)
    .execute();

const addMember = async name => {
  const phone = await addPerson(name);
  await joinByLink(phone.account, group.link);
  return phone;
};

test('a removed member cannot read later requests, even with the database', async () => {
  const { anna, ben, id, link } = group;
  const cleo = await addMember('cleo');
  await shareCard(anna, id, 'Before');
  await anna.account.groups.removeMember(id, ben.account.user.id);
  await shareCard(cleo, id, 'Later');

  expect(await titlesOf(anna)).toEqual(['Before', 'Later']);
  expect(await titlesOf(ben)).toEqual([]);
  await expect(
    ben.account.backend.call('get', `/groups/${id}/requests`),
  ).rejects.toMatchObject({ code: 'notMember' });
  await expect(joinByLink(ben.account, link)).rejects.toMatchObject(ENDED);

  const [crypto, ring] = [await cryptoOf(ben), await ringOf(ben)];
  const opened = (await rowsOf('sharedRequests')).map(
    row => crypto.openRequest(ring, row)?.title,
  );
  expect(opened.sort()).toEqual(['Before', undefined]);
  expect(ring.keys).not.toContain((await ringOf(cleo)).keys[1]);
});

test('the server refuses a request under an older key', async () => {
  const { anna, ben, id } = group;
  await anna.account.groups.removeMember(id, ben.account.user.id);
  await expect(
    anna.account.backend.call('post', `/groups/${id}/requests`, {
      body: { id: uuid(), cardId: uuid(), keyNumber: 1, ciphertext: 'AAAA' },
    }),
  ).rejects.toMatchObject({ code: 'groupChanged' });
});

test('only the owner invites and removes', async () => {
  const { anna, ben, id } = group;
  await expect(ben.account.groups.invite(id)).rejects.toMatchObject({
    status: 403,
  });
  await expect(
    ben.account.groups.removeMember(id, anna.account.user.id),
  ).rejects.toMatchObject({ status: 403 });
});

test('an invite’s secret never reaches the server, and it ends after 7 days', async () => {
  const secret = group.link.split('#')[1];
  const [invite] = await rowsOf('groupInvites');
  const { token } = (await cryptoOf(group.anna)).readInvite(secret);
  expect(JSON.stringify(world.backend.requests)).not.toContain(secret);
  expect(JSON.stringify(invite)).not.toContain(token);
  expect((Date.parse(invite.expiresAt) - Date.now()) / 86400000).toBeCloseTo(
    7,
    0,
  );

  const { account } = await addPerson('cleo');
  await expect(
    joinByLink(account, group.link.slice(0, -5)),
  ).rejects.toMatchObject({ key: 'invites.missingText' });
  await db()
    .updateTable('groupInvites')
    .set({ expiresAt: new Date().toISOString() })
    .execute();
  await expect(joinByLink(account, group.link)).rejects.toMatchObject(ENDED);
});

test('a member whose public key does not open gets no new key', async () => {
  const { anna, ben, id } = group;
  const cleo = await addMember('cleo');
  const { sealedKey } = (await rowsOf('groupMembers')).find(
    row => row.userId === ben.account.user.id,
  );
  await setMember(cleo, { sealedKey });
  await anna.account.groups.removeMember(id, ben.account.user.id);

  expect(await rowsOf('groupMembers')).toMatchObject([
    { userId: anna.account.user.id },
  ]);
});

test.each([
  ['from the owner, with a key added', 'anna', ring => ring, 2],
  ['from someone else', 'ben', ring => ring, 1],
  ['for another group', 'anna', ring => ({ ...ring, groupId: uuid() }), 1],
  [
    'with no more keys',
    'anna',
    ring => ({ ...ring, keys: ring.keys.slice(1) }),
    1,
  ],
])('a ring %s', async (_, sender, alter, keysAfter) => {
  const { ben } = group;
  const cipher = await ben.account.sealer.loadCipher();
  const pinned = await ringOf(ben);
  const keys = [...pinned.keys, cipher.toBase64(cipher.randomKey())];
  await setMember(ben, {
    wrappedRing: cipher.wrapJson(
      cipher.fromBase64(ben.account.sealer.currentKeys().keyPublic),
      group[sender].account.sealer.currentKeys().privateKey,
      alter({ ...pinned, keys }),
    ),
  });

  await ben.account.groups.refresh();
  expect((await ringOf(ben)).keys).toEqual(keys.slice(0, keysAfter));
});

test('a swapped request is flagged, and the good copy stays', async () => {
  const { anna, ben, id } = group;
  await shareCard(anna, id, 'Dad');
  await shareCard(anna, id, 'Mom');
  const [request] = await inboxOf(ben);
  const { ciphertext } = (await rowsOf('sharedRequests')).find(
    row => row.id !== request.id,
  );
  await db().updateTable('sharedRequests').set({ ciphertext }).execute();
  await ben.account.groups.markPrayed(request);

  expect(
    (await inboxOf(ben)).filter(({ isUnreadable }) => isUnreadable),
  ).toMatchObject([{ id: request.id, content: request.content }]);
});

test('a restored backup does not let a removed member back in', async () => {
  const { anna, ben, id } = group;
  await shareCard(anna, id, 'Before');
  const restore = await world.backend.backUp();
  await anna.account.groups.removeMember(id, ben.account.user.id);
  await restore();
  await shareCard(anna, id, 'Later');

  expect(await titlesOf(anna)).toEqual(['Before', 'Later']);
  expect(await titlesOf(ben)).toEqual([]);
});
