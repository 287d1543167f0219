import fs from 'node:fs';
import { openDatabase, sqliteFileIn } from '../server/database/openDatabase.js';
import { readSettings } from '../server/settings.js';

/** Runs `work(db, settings)` on the database that the environment names. */
export const withDatabase = async (work, { mayCreate } = {}) => {
  const settings = readSettings(process.env);
  // Run from the wrong folder, a backup would otherwise be of a new, empty database.
  if (
    !mayCreate &&
    !settings.DATABASE_URL &&
    !fs.existsSync(sqliteFileIn(settings.DATA_DIR))
  ) {
    throw new Error(
      `There is no database in ${settings.DATA_DIR}. Set DATA_DIR or DATABASE_URL.`,
    );
  }
  const db = await openDatabase(settings);
  await work(db, settings).finally(() => db.destroy());
};
