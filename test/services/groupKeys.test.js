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
  const { owner, member, id, link } = group;
  const newcomer = await addMember('newcomer');
  await shareCard(owner, id, 'Before');
  await owner.account.groups.removeMember(id, member.account.user.id);
  await shareCard(newcomer, id, 'Later');

  expect(await titlesOf(owner)).toEqual(['Before', 'Later']);
  expect(await titlesOf(member)).toEqual([]);
  await expect(
    member.account.backend.call('get', `/groups/${id}/requests`),
  ).rejects.toMatchObject({ code: 'notMember' });
  await expect(joinByLink(member.account, link)).rejects.toMatchObject(ENDED);

  const [crypto, ring] = [await cryptoOf(member), await ringOf(member)];
  const opened = (await rowsOf('sharedRequests')).map(
    row => crypto.openRequest(ring, row)?.title,
  );
  expect(opened.sort()).toEqual(['Before', undefined]);
  expect(ring.keys).not.toContain((await ringOf(newcomer)).keys[1]);
});

test('the server refuses a request under an older key', async () => {
  const { owner, member, id } = group;
  await owner.account.groups.removeMember(id, member.account.user.id);
  await expect(
    owner.account.backend.call('post', `/groups/${id}/requests`, {
      body: { id: uuid(), cardId: uuid(), keyNumber: 1, ciphertext: 'AAAA' },
    }),
  ).rejects.toMatchObject({ code: 'groupChanged' });
});

test('only the owner invites and removes', async () => {
  const { owner, member, id } = group;
  await expect(member.account.groups.invite(id)).rejects.toMatchObject({
    status: 403,
  });
  await expect(
    member.account.groups.removeMember(id, owner.account.user.id),
  ).rejects.toMatchObject({ status: 403 });
});

test('an invite’s secret never reaches the server, and it ends after 7 days', async () => {
  const secret = group.link.split('#')[1];
  const [invite] = await rowsOf('groupInvites');
  const { token } = (await cryptoOf(group.owner)).readInvite(secret);
  expect(JSON.stringify(world.backend.requests)).not.toContain(secret);
  expect(JSON.stringify(invite)).not.toContain(token);
  expect((Date.parse(invite.expiresAt) - Date.now()) / 86400000).toBeCloseTo(
    7,
    0,
  );

  const { account } = await addPerson('newcomer');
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
  const { owner, member, id } = group;
  const newcomer = await addMember('newcomer');
  const { sealedKey } = (await rowsOf('groupMembers')).find(
    row => row.userId === member.account.user.id,
  );
  await setMember(newcomer, { sealedKey });
  await owner.account.groups.removeMember(id, member.account.user.id);

  expect(await rowsOf('groupMembers')).toMatchObject([
    { userId: owner.account.user.id },
  ]);
});

test.each([
  ['from the owner, with a key added', 'owner', ring => ring, 2],
  ['from someone else', 'member', ring => ring, 1],
  ['for another group', 'owner', ring => ({ ...ring, groupId: uuid() }), 1],
  [
    'with no more keys',
    'owner',
    ring => ({ ...ring, keys: ring.keys.slice(1) }),
    1,
  ],
])('a ring %s', async (_, sender, alter, keysAfter) => {
  const { member } = group;
  const cipher = await member.account.sealer.loadCipher();
  const pinned = await ringOf(member);
  const keys = [...pinned.keys, cipher.toBase64(cipher.randomKey())];
  await setMember(member, {
    wrappedRing: cipher.wrapJson(
      cipher.fromBase64(member.account.sealer.currentKeys().keyPublic),
      group[sender].account.sealer.currentKeys().privateKey,
      alter({ ...pinned, keys }),
    ),
  });

  await member.account.groups.refresh();
  expect((await ringOf(member)).keys).toEqual(keys.slice(0, keysAfter));
});

test('a swapped request is flagged, and the good copy stays', async () => {
  const { owner, member, id } = group;
  await shareCard(owner, id, 'Dad');
  await shareCard(owner, id, 'Mom');
  const [request] = await inboxOf(member);
  const { ciphertext } = (await rowsOf('sharedRequests')).find(
    row => row.id !== request.id,
  );
  await db().updateTable('sharedRequests').set({ ciphertext }).execute();
  await member.account.groups.markPrayed(request);

  expect(
    (await inboxOf(member)).filter(({ isUnreadable }) => isUnreadable),
  ).toMatchObject([{ id: request.id, content: request.content }]);
});

test('a restored backup does not let a removed member back in', async () => {
  const { owner, member, id } = group;
  await shareCard(owner, id, 'Before');
  const restore = await world.backend.backUp();
  await owner.account.groups.removeMember(id, member.account.user.id);
  await restore();
  await shareCard(owner, id, 'Later');

  expect(await titlesOf(owner)).toEqual(['Before', 'Later']);
  expect(await titlesOf(member)).toEqual([]);
});
