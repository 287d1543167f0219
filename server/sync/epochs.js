import { keptRandomValue } from '../database/serverValues.js';

/** After a restore: notes where the backup's history ends, and starts a new one. */
export const startEpoch = async trx => {
  await trx
    .updateTable('users')
    .set(eb => ({ restoredRev: eb.ref('rev') }))
    .execute();
  await trx
    .deleteFrom('serverValues')
    .where('name', '=', 'restoredEpoch')
    .execute();
  await trx
    .updateTable('serverValues')
    .set({ name: 'restoredEpoch' })
    .where('name', '=', 'epoch')
    .execute();
  await keptRandomValue(trx, 'epoch');
};

/** The newest of a user's revs from an earlier `epoch` that this database still has. */
export const readRestoredRev = async (db, userId, epoch) => {
  const user = await db
    .selectFrom(['users', 'serverValues'])
    .select('restoredRev')
    .where(eb => eb.and({ id: userId, name: 'restoredEpoch', value: epoch }))
    .executeTakeFirst();
  return user?.restoredRev ?? 0;
};
