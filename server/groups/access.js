import { HttpError } from '../errors.js';

const notMember = () =>
  new HttpError(404, 'notMember', 'You are not in this group');

export const groupChanged = () =>
  new HttpError(409, 'groupChanged', 'The group changed meanwhile');

export const demandMember = (db, { groupId, userId }) =>
  db
    .selectFrom('groupMembers')
    .select('userId')
    .where('groupId', '=', groupId)
    .where('userId', '=', userId)
    .executeTakeFirstOrThrow(notMember);

export const demandOwner = (group, userId) => {
  if (group.ownerId !== userId) {
    throw new HttpError(403, 'refused', 'Only the owner may do this');
  }
};

export const demandNewestKey = (group, keyNumber) => {
  if (keyNumber !== group.keyNumber) {
    throw groupChanged();
  }
};

/** Writing the group's row makes its changes take turns, on every instance. */
export const lockGroup = (trx, groupId) =>
  trx
    .updateTable('groups')
    .set(eb => ({ activity: eb('activity', '+', 1) }))
    .where('id', '=', groupId)
    .returningAll()
    .executeTakeFirstOrThrow(notMember);

export const listMemberIds = async (trx, groupId) => {
  const members = await trx
    .selectFrom('groupMembers')
    .select('userId')
    .where('groupId', '=', groupId)
    .execute();
  return members.map(member => member.userId);
};
