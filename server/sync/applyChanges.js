import { LIMITS } from '../../src/constants/limits.js';
import { lockUser } from '../database/lockUser.js';
import { ROW_BYTES } from '../quota.js';
import { attachCurrent } from './conflicts.js';

const DELETED_BYTES = JSON.stringify(null).length;

const readState = async (trx, { userId, collection }, changes) => {
  const user = await lockUser(trx, userId);
  const applied = await trx
    .selectFrom('appliedChanges')
    .select(['changeId', 'rev'])
    .where('userId', '=', userId)
    .where(
      'changeId',
      'in',
      changes.map(change => change.changeId),
    )
    .execute();
  const rows = await trx
    .selectFrom('records')
    .select(['id', 'rev', 'bytes'])
    .where('userId', '=', userId)
    .where('collection', '=', collection)
    .where(
      'id',
      'in',
      changes.map(change => change.id),
    )
    .execute();
  return {
    user,
    appliedRevs: new Map(applied.map(change => [change.changeId, change.rev])),
    rows: new Map(rows.map(row => [row.id, row])),
  };
};

const store = async (
  trx,
  { userId, collection },
  { rev, usedBytes, written, applied },
) => {
  await trx
    .insertInto('records')
    .values(written.map(row => ({ ...row, userId, collection })))
    .onConflict(conflict =>
      conflict.columns(['userId', 'collection', 'id']).doUpdateSet(eb => ({
        rev: eb.ref('excluded.rev'),
        bytes: eb.ref('excluded.bytes'),
        json: eb.ref('excluded.json'),
      })),
    )
    .execute();
  await trx
    .insertInto('appliedChanges')
    .values(applied.map(change => ({ ...change, userId })))
    .execute();
  await trx
    .insertInto('collectionHeads')
    .values({ userId, collection, rev })
    .onConflict(conflict =>
      conflict.columns(['userId', 'collection']).doUpdateSet({ rev }),
    )
    .execute();
  await trx
    .updateTable('users')
    .set({ rev, usedBytes })
    .where('id', '=', userId)
    .execute();
};

/** Applies each change whose base is still the newest, all in one transaction. */
export const applyChanges = async (db, scope, changes, quotaBytes) => {
  if (changes.length === 0) {
    return [];
  }
  return db.transaction().execute(async trx => {
    const { appliedRevs, rows, user } = await readState(trx, scope, changes);
    const written = new Map();
    const applied = [];
    let { usedBytes } = user;

    const results = changes.map(({ changeId, id, baseRev, data }) => {
      if (appliedRevs.has(changeId)) {
        return { changeId, status: 'applied', rev: appliedRevs.get(changeId) };
      }
      const present = written.get(id) ?? rows.get(id) ?? { rev: 0 };
      const json = JSON.stringify(data);
      const bytes = Buffer.byteLength(json);
      const refused = { changeId, status: 'refused', rev: present.rev };
      if (bytes > LIMITS.recordBytes) {
        return { ...refused, reason: 'tooLarge' };
      }
      if (baseRev !== present.rev) {
        return { changeId, id, status: 'conflict', rev: present.rev };
      }
      // Every change leaves a row in appliedChanges, and a new record adds its own.
      const growth =
        ROW_BYTES + bytes + (present.rev ? -present.bytes : ROW_BYTES);
      const isDelete = data === null && present.bytes > DELETED_BYTES;
      if (growth > 0 && !isDelete && usedBytes + growth > quotaBytes) {
        return { ...refused, reason: 'accountFull' };
      }
      usedBytes += growth;
      const rev = user.rev + applied.length + 1;
      written.set(id, { id, rev, bytes, json });
      applied.push({ changeId, rev });
      appliedRevs.set(changeId, rev);
      return { changeId, status: 'applied', rev };
    });

    if (applied.length > 0) {
      await store(trx, scope, {
        rev: applied.at(-1).rev,
        usedBytes,
        written: [...written.values()],
        applied,
      });
    }
    return attachCurrent(trx, scope, results);
  });
};
