import { randomBytes, randomUUID } from 'node:crypto';
import { LIMITS } from '../../src/constants/limits.js';
import { derivedId } from '../../src/rules/records/recordId.js';
import { lockUser } from '../database/lockUser.js';
import { HttpError } from '../errors.js';

// A `copy`, {userId, planId}, is one user's own plan. A user can only name their
// own copies, and reaches a shared plan through the one that is its member.

const CODE_BYTES = 12;

const notShared = () =>
  new HttpError(404, 'planNotShared', 'This plan is not shared');
const linkClosed = () =>
  new HttpError(404, 'planLinkClosed', 'This link no longer works');

const selectShared = (db, { userId, planId }) =>
  db
    .selectFrom('sharedPlans')
    .innerJoin('planMembers', 'planMembers.sharedId', 'sharedPlans.id')
    .select(['id', 'code', 'sharedPlans.userId as ownerId'])
    .where('planMembers.userId', '=', userId)
    .where('planId', '=', planId);

const findByCopy = (db, copy) =>
  selectShared(db, copy).executeTakeFirstOrThrow(notShared);

const findByCode = (db, code) =>
  db
    .selectFrom('sharedPlans')
    .select(['id', 'json', 'userId as ownerId'])
    .where('code', '=', code)
    .executeTakeFirstOrThrow(linkClosed);

const demandOwner = ({ ownerId }, { userId }) => {
  if (ownerId !== userId) {
    throw new HttpError(403, 'refused', 'Only the owner may do this');
  }
};

const setCode = (db, { id }, code) =>
  db.updateTable('sharedPlans').set({ code }).where('id', '=', id).execute();

const addMember = (db, { id }, copy) =>
  db
    .insertInto('planMembers')
    .values({ ...copy, sharedId: id })
    .onConflict(conflict => conflict.doNothing())
    .execute();

const listMembers = async (db, { id, ownerId }) => {
  const rows = await db
    .selectFrom('planMembers')
    .innerJoin('users', 'users.id', 'planMembers.userId')
    .select(['userId', 'planId', 'displayName as name', 'progress'])
    .where('sharedId', '=', id)
    .orderBy('displayName')
    .execute();
  return rows.map(member => ({
    ...member,
    isOwner: member.userId === ownerId,
    progress: JSON.parse(member.progress),
  }));
};

const startSharing = async (db, copy, plan) => {
  const shared = await db
    .insertInto('sharedPlans')
    .values({
      id: randomUUID(),
      userId: copy.userId,
      json: JSON.stringify(plan),
    })
    .returning(['id', 'userId as ownerId'])
    .executeTakeFirst();
  await addMember(db, shared, copy);
  return shared;
};

/** Gives the plan's code: the one it has, or a new one if that was revoked. */
export const sharePlan = (db, copy, plan) =>
  db.transaction().execute(async trx => {
    await lockUser(trx, copy.userId);
    const shared =
      (await selectShared(trx, copy).executeTakeFirst()) ??
      (await startSharing(trx, copy, plan));
    demandOwner(shared, copy);
    const code = shared.code ?? randomBytes(CODE_BYTES).toString('hex');
    await setCode(trx, shared, code);
    return code;
  });

export const revokeLink = async (db, copy) => {
  const shared = await findByCopy(db, copy);
  demandOwner(shared, copy);
  await setCode(db, shared, null);
};

export const previewPlan = async (db, code) => {
  const shared = await findByCode(db, code);
  const members = await listMembers(db, shared);
  return {
    plan: JSON.parse(shared.json),
    ownerName: members.find(member => member.isOwner).name,
    memberCount: members.length,
  };
};

export const joinPlan = (db, code, userId) =>
  db.transaction().execute(async trx => {
    const shared = await findByCode(trx, code);
    // Joins take turns, so that two at once cannot pass the limit.
    await lockUser(trx, shared.ownerId);
    const members = await listMembers(trx, shared);
    const known = members.find(member => member.userId === userId);
    if (!known && members.length >= LIMITS.groupMembers) {
      throw new HttpError(409, 'planFull', 'This plan has all its members');
    }
    const planId = known?.planId ?? derivedId(shared.id, userId);
    await addMember(trx, shared, { userId, planId });
    return {
      id: planId,
      plan: JSON.parse(shared.json),
      isOwner: shared.ownerId === userId,
    };
  });

export const readMembers = async (db, copy) =>
  listMembers(db, await findByCopy(db, copy));

export const reportProgress = (db, copy, progress) =>
  db
    .updateTable('planMembers')
    .set({ progress: progress && JSON.stringify(progress) })
    .where(eb => eb.and(copy))
    .returning('planId')
    .executeTakeFirstOrThrow(notShared);

/** A member leaves, or the owner removes one. The owner's leaving ends the sharing. */
export const removeMember = async (db, copy, userId) => {
  const shared = await findByCopy(db, copy);
  if (userId !== copy.userId) {
    // Or the removed member could come straight back by the link.
    await revokeLink(db, copy);
  }
  const removal =
    userId === shared.ownerId
      ? db.deleteFrom('sharedPlans').where('id', '=', shared.id)
      : db
          .deleteFrom('planMembers')
          .where(eb => eb.and({ sharedId: shared.id, userId }));
  await removal.execute();
};
