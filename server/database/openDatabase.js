import fs from 'node:fs';
import path from 'node:path';
import Sqlite from 'better-sqlite3';
import { Kysely, Migrator, PostgresDialect, SqliteDialect } from 'kysely';
import pg from 'pg';
import * as migrations from './migrations/index.js';

const CONNECT_TIMEOUT_MS = 10000;
const LONGEST_KEPT_SQL = 400;

// On PostgreSQL the migrator takes a lock, so instances may start together.
const openMigrated = async dialect => {
  const db = new Kysely({ dialect });
  const { error } = await new Migrator({
    db,
    provider: { getMigrations: async () => ({ ...migrations }) },
  }).migrateToLatest();
  if (error) {
    await db.destroy();
    throw error;
  }
  return db;
};

// Kysely prepares each statement anew, which costs more than running it. Long
// ones are batches, whose every size would be kept.
const reusingStatements = database => {
  const kept = {};
  return {
    close: () => database.close(),
    prepare: text =>
      text.length > LONGEST_KEPT_SQL
        ? database.prepare(text)
        : (kept[text] ??= database.prepare(text)),
  };
};

export const sqliteFileIn = folder => path.join(folder, 'streamside.sqlite');

export const openSqlite = file => {
  const database = new Sqlite(file);
  database.pragma('journal_mode = WAL');
  // A change is acknowledged only once it would survive a power cut.
  database.pragma('synchronous = FULL');
  database.pragma('foreign_keys = ON');
  // A deleted account's text does not linger in free pages.
  database.pragma('secure_delete = ON');
  return openMigrated(
    new SqliteDialect({ database: reusingStatements(database) }),
  );
};

const openPostgres = connectionString => {
  // As on SQLite, bigints and counts arrive as numbers.
  const types = new pg.TypeOverrides();
  types.setTypeParser(pg.types.builtins.INT8, Number);
  const pool = new pg.Pool({
    connectionString,
    types,
    connectionTimeoutMillis: CONNECT_TIMEOUT_MS,
  });
  // Unheard, a lost connection would end the process. The query that needed it
  // fails by itself, and the pool opens another.
  const outlive = emitter => emitter.on('error', () => {});
  outlive(pool).on('connect', outlive);
  return openMigrated(new PostgresDialect({ pool }));
};

/** Opens the database that the settings name, migrated to the newest version. */
export const openDatabase = async ({ DATABASE_URL, DATA_DIR }) => {
  try {
    if (DATABASE_URL) {
      return await openPostgres(DATABASE_URL);
    }
    fs.mkdirSync(DATA_DIR, { recursive: true, mode: 0o700 });
    return await openSqlite(sqliteFileIn(DATA_DIR));
  } catch (cause) {
    const setting = DATABASE_URL ? 'DATABASE_URL' : 'DATA_DIR';
    throw new Error(
      `Cannot open the database in ${setting}: ${cause.message || cause.code}`,
      { cause },
    );
  }
};
