import { createHash } from 'node:crypto';
import { addDays } from 'date-fns/addDays';
import { HttpError } from '../errors.js';
import {
  demandNewestKey,
  demandOwner,
  listMemberIds,
  lockGroup,
} from './access.js';
import { PAIR } from './groups.js';

const INVITE_DAYS = 7;

const hashOf = token => createHash('sha256').update(token).digest('hex');

export const createInvite = async (trx, group, { userId, body }) => {
  demandOwner(group, userId);
  demandNewestKey(group, body.keyNumber);
  await trx
    .insertInto('groupInvites')
    .values({
      tokenHash: hashOf(body.token),
      groupId: group.id,
      sealedRing: body.sealedRing,
      expiresAt: addDays(new Date(), INVITE_DAYS).toISOString(),
    })
    .onConflict(conflict => conflict.doNothing())
    .execute();
};

export const dropOldInvites = db =>
  db
    .deleteFrom('groupInvites')
    .where('expiresAt', '<=', new Date().toISOString())
    .execute();

const inviteEnded = () =>
  new HttpError(404, 'groupInviteEnded', 'This invite has ended');

export const findInvite = async (db, token) => {
  const invite = await db
    .selectFrom('groupInvites')
    .innerJoin('groups', 'groups.id', 'groupId')
    .innerJoin('users', 'users.id', 'ownerId')
    .select([
      'groupId',
      'sealedRing',
      'sealedName',
      'capacity',
      'displayName as ownerName',
    ])
    .where('tokenHash', '=', hashOf(token))
    .where('expiresAt', '>', new Date().toISOString())
    .executeTakeFirstOrThrow(inviteEnded);
  return { ...invite, isPair: invite.capacity === PAIR };
};

export const joinGroup = (db, { groupId, userId }, { token, sealedKey }) =>
  db.transaction().execute(async trx => {
    const group = await lockGroup(trx, groupId);
    if ((await findInvite(trx, token)).groupId !== groupId) {
      throw inviteEnded();
    }
    const members = await listMemberIds(trx, groupId);
    if (members.includes(userId)) {
      return;
    }
    if (members.length >= group.capacity) {
      throw new HttpError(
        409,
        'groupFull',
        `This group holds at most ${group.capacity} members`,
      );
    }
    await trx
      .insertInto('groupMembers')
      .values({ groupId, userId, sealedKey })
      .execute();
    await trx
      .updateTable('groups')
      .set({ keyHolders: group.keyHolders + 1 })
      .where('id', '=', groupId)
      .execute();
  });
