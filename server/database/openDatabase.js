import fs from 'node:fs';
import path from 'node:path';
import Sqlite from 'better-sqlite3';
import { Kysely, Migrator, SqliteDialect } from 'kysely';
import * as migrations from './migrations/index.js';

const migrate = async db => {
  const { error } = await new Migrator({
    db,
    provider: { getMigrations: async () => ({ ...migrations }) },
  }).migrateToLatest();
  if (error) {
    throw error;
  }
  return db;
};

export const openSqlite = file => {
  const database = new Sqlite(file);
  database.pragma('journal_mode = WAL');
  // A change is acknowledged only once it would survive a power cut.
  database.pragma('synchronous = FULL');
  database.pragma('foreign_keys = ON');
  return migrate(new Kysely({ dialect: new SqliteDialect({ database }) }));
};

/** Opens the database that the settings name, migrated to the newest version. */
export const openDatabase = ({ DATA_DIR }) => {
  fs.mkdirSync(DATA_DIR, { recursive: true, mode: 0o700 });
  return openSqlite(path.join(DATA_DIR, 'streamside.sqlite'));
};
