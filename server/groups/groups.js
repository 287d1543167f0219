import { LIMITS } from '../../src/constants/limits.js';
import {
  demandNewestKey,
  demandOwner,
  groupChanged,
  listMemberIds,
} from './access.js';

export const PAIR = 2;

export const createGroup = (
  db,
  userId,
  { id, isPair, sealedName, sealedKey },
) =>
  db.transaction().execute(async trx => {
    await trx
      .insertInto('groups')
      .values({
        id,
        ownerId: userId,
        sealedName,
        capacity: isPair ? PAIR : LIMITS.groupMembers,
        keyNumber: 1,
        keyHolders: 1,
        activity: 0,
      })
      .onConflict(conflict => conflict.doNothing())
      .returning('id')
      .executeTakeFirstOrThrow(groupChanged);
    await trx
      .insertInto('groupMembers')
      .values({ groupId: id, userId, sealedKey })
      .execute();
  });

export const listGroups = async (db, userId) => {
  const mine = db
    .selectFrom('groupMembers as me')
    .where('me.userId', '=', userId);
  const groups = await mine
    .innerJoin('groups', 'groups.id', 'me.groupId')
    .selectAll('groups')
    .select('me.wrappedRing')
    .execute();
  const fellows = await mine
    .innerJoin('groupMembers as fellow', 'fellow.groupId', 'me.groupId')
    .innerJoin('users', 'users.id', 'fellow.userId')
    .select([
      'fellow.groupId',
      'fellow.userId',
      'fellow.sealedKey',
      'displayName',
    ])
    .orderBy('displayName')
    .execute();

  const membersOf = new Map(groups.map(({ id }) => [id, []]));
  fellows.forEach(fellow => membersOf.get(fellow.groupId)?.push(fellow));
  return groups.map(group => ({
    ...group,
    members: membersOf.get(group.id),
    isPair: group.capacity === PAIR,
    // Counting also notices a member who deleted their account.
    needsNewKey: membersOf.get(group.id).length < group.keyHolders,
  }));
};

const cancelInvites = (trx, groupId) =>
  trx.deleteFrom('groupInvites').where('groupId', '=', groupId).execute();

const dropMember = (trx, groupId, userId) =>
  trx
    .deleteFrom('groupMembers')
    .where('groupId', '=', groupId)
    .where('userId', '=', userId)
    .execute();

/** A member leaves, or the owner removes one. An owner who leaves closes the group. */
export const removeMember = async (trx, group, { userId, params }) => {
  if (params.userId !== userId) {
    demandOwner(group, userId);
    // Or the removed member could come straight back by their link.
    await cancelInvites(trx, group.id);
  }
  if (params.userId === group.ownerId) {
    await trx.deleteFrom('groups').where('id', '=', group.id).execute();
  } else {
    await dropMember(trx, group.id, params.userId);
  }
};

export const leaveAllGroups = async (trx, userId) => {
  await trx.deleteFrom('groups').where('ownerId', '=', userId).execute();
  await trx.deleteFrom('groupMembers').where('userId', '=', userId).execute();
};

/** Moves to the owner's new key, if the key and the members are still the ones they saw. */
export const changeKey = async (trx, group, { userId, body }) => {
  demandOwner(group, userId);
  demandNewestKey(group, body.replaces);
  const kept = body.members.map(member => member.userId);
  const present = await listMemberIds(trx, group.id);
  if (
    !kept.includes(userId) ||
    [...kept, ...body.dropped].sort().join() !== present.sort().join()
  ) {
    throw groupChanged();
  }

  await cancelInvites(trx, group.id);
  for (const droppedId of body.dropped) {
    await dropMember(trx, group.id, droppedId);
  }
  for (const { userId: memberId, ...sealed } of body.members) {
    await trx
      .updateTable('groupMembers')
      .set(sealed)
      .where('groupId', '=', group.id)
      .where('userId', '=', memberId)
      .execute();
  }
  await trx
    .updateTable('groups')
    .set({ keyNumber: body.keyNumber, keyHolders: kept.length })
    .where('id', '=', group.id)
    .execute();
};
