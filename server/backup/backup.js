import { startEpoch } from '../sync/epochs.js';
import { copyTable, listTables } from './tables.js';

// Brought back from a backup, these would let in a device that has been signed
// out since, or a code that has been used.
const SIGN_IN_TABLES = ['signIns', 'refreshTokens'];
const LEFT_OUT = [...SIGN_IN_TABLES, 'codes', 'tries'];

/** Copies one moment of a running database into `backup`, an empty SQLite one. */
export const backUp = async (db, backup) => {
  const tables = await listTables(backup);
  await db
    .transaction()
    .setIsolationLevel('repeatable read')
    .execute(from =>
      backup.transaction().execute(async to => {
        for (const table of tables.filter(
          ({ name }) => !LEFT_OUT.includes(name),
        )) {
          await copyTable(from, to, table);
        }
      }),
    );
};

const idsIn = async (db, table) =>
  new Set(
    (await db.selectFrom(table).select('id').execute()).map(({ id }) => id),
  );

const carrySignIns = async (from, to, tables) => {
  const [signIns, refreshTokens] = tables.filter(({ name }) =>
    SIGN_IN_TABLES.includes(name),
  );
  await to.deleteFrom('signIns').execute();
  const users = await idsIn(to, 'users');
  await copyTable(from, to, signIns, ({ userId }) => users.has(userId));
  const carried = await idsIn(to, 'signIns');
  await copyTable(from, to, refreshTokens, ({ signInId }) =>
    carried.has(signInId),
  );
};

/**
 * Replaces everything in one transaction, and starts a new epoch so that devices
 * send what the backup lacks. Those that are signed in stay so. `backup` is
 * written to, so pass a copy.
 */
export const restore = async (db, backup) => {
  const tables = await listTables(backup);
  await db.transaction().execute(async trx => {
    await backup.transaction().execute(to => carrySignIns(trx, to, tables));
    for (const { name } of tables.toReversed()) {
      await trx.deleteFrom(name).execute();
    }
    for (const table of tables) {
      await copyTable(backup, trx, table);
    }
    await startEpoch(trx);
  });
};
