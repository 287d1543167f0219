import { leaveAllGroups } from '../groups/groups.js';

export const readKeys = async (db, userId) => {
  const { keyPublic } = await db
    .selectFrom('users')
    .select('keyPublic')
    .where('id', '=', userId)
    .executeTakeFirstOrThrow();
  const former = await db
    .selectFrom('formerKeys')
    .select('keyPublic')
    .where('userId', '=', userId)
    .execute();
  return { keyPublic, formerKeys: former.map(row => row.keyPublic) };
};

/** Sets the account's first key. When two devices race, one wins. */
export const claimKey = (db, userId, keyPublic) =>
  db
    .updateTable('users')
    .set({ keyPublic })
    .where('id', '=', userId)
    .where('keyPublic', 'is', null)
    .execute();

/** Starts over with a new key. Sealed records stay, in case the old code turns up. */
export const replaceKey = (db, { userId, signInId }, { keyPublic, replaces }) =>
  db.transaction().execute(async trx => {
    const isReplaced = await trx
      .updateTable('users')
      .set({ keyPublic })
      .where('id', '=', userId)
      .where('keyPublic', '=', replaces)
      .returning('id')
      .executeTakeFirst();
    if (!isReplaced) {
      return;
    }
    await trx
      .insertInto('formerKeys')
      .values({ userId, keyPublic: replaces })
      .onConflict(conflict => conflict.doNothing())
      .execute();
    await leaveAllGroups(trx, userId);
    // Other devices sign in again, and so learn of the new key before they seal more.
    await trx
      .deleteFrom('signIns')
      .where('userId', '=', userId)
      .where('id', '!=', signInId)
      .execute();
  });
