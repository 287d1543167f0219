import { DAY_MS } from '../../src/constants/time.js';
import { lockUser } from '../database/lockUser.js';
import { HttpError } from '../errors.js';

const KEPT_AFTER_DELETE_MS = 30 * DAY_MS;

const noSuchFile = () =>
  new HttpError(404, 'notFound', 'There is no such file');

// A `file` is {userId, key}. Keys are per user, so nobody can name another's.

export const listFiles = async (db, userId) => {
  const rows = await db
    .selectFrom('media')
    .select(['key', 'deletedAt'])
    .where('userId', '=', userId)
    .execute();
  return rows.map(({ key, deletedAt }) => ({
    key,
    isDeleted: deletedAt !== null,
  }));
};

export const readFile = async (db, file) =>
  (
    await db
      .selectFrom('media')
      .where(eb => eb.and(file))
      .select('content')
      .executeTakeFirstOrThrow(noSuchFile)
  ).content;

export const markDeleted = (db, file, deletedAt) =>
  db
    .updateTable('media')
    .set({ deletedAt })
    .where(eb => eb.and(file))
    .returning('key')
    .executeTakeFirstOrThrow(noSuchFile);

/** A repeat replaces the file: a restored export may have sealed it under a newer key. */
export const storeFile = (db, file, content, quotaBytes) =>
  db.transaction().execute(async trx => {
    await lockUser(trx, file.userId);
    await trx
      .deleteFrom('media')
      .where(eb => eb.and(file))
      .execute();
    const { inUse, all } = await trx
      .selectFrom('media')
      .select(({ fn }) => [
        fn.sum('bytes').filterWhere('deletedAt', 'is', null).as('inUse'),
        fn.sum('bytes').as('all'),
      ])
      .where('userId', '=', file.userId)
      .executeTakeFirst();
    // Deleting makes room at once, but deleted files cannot pile up without end.
    const bytes = content.length;
    if (inUse + bytes > quotaBytes || all + bytes > 2 * quotaBytes) {
      throw new HttpError(413, 'quotaFull', 'The media quota is used up');
    }
    return trx
      .insertInto('media')
      .values({ ...file, bytes, content })
      .returning('key')
      .executeTakeFirstOrThrow();
  });

export const dropDeletedFiles = db =>
  db
    .deleteFrom('media')
    .where('deletedAt', '<', Date.now() - KEPT_AFTER_DELETE_MS)
    .execute();
