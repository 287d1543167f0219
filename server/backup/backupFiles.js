import fs from 'node:fs';
import path from 'node:path';
import Sqlite from 'better-sqlite3';
import { openSqlite } from '../database/openDatabase.js';
import { backUp, restore } from './backup.js';

const withScratchFile = async (parent, work) => {
  fs.mkdirSync(parent, { recursive: true, mode: 0o700 });
  const folder = fs.mkdtempSync(path.join(parent, '.streamside-'));
  try {
    await work(path.join(folder, 'backup'));
  } finally {
    fs.rmSync(folder, { recursive: true });
  }
};

const withSqlite = async (file, work) => {
  const sqlite = await openSqlite(file);
  await work(sqlite).finally(() => sqlite.destroy());
};

// An empty file is a valid SQLite database, and restoring it would erase everyone.
const demandBackup = file => {
  const sqlite = new Sqlite(file);
  try {
    sqlite
      .prepare('select 1 from users, records, kysely_migration limit 1')
      .get();
    const verdict = sqlite.pragma('quick_check', { simple: true });
    if (verdict !== 'ok') {
      throw new Error(verdict);
    }
  } catch (cause) {
    throw new Error(
      'This is not a whole Streamside backup. Nothing was changed.',
      { cause },
    );
  } finally {
    sqlite.close();
  }
};

/** The file gets its name only once it is complete. */
export const writeBackup = async (db, file) => {
  if (fs.existsSync(file)) {
    throw new Error(`${file} already exists.`);
  }
  await withScratchFile(path.dirname(file), async scratch => {
    await withSqlite(scratch, backup => backUp(db, backup));
    fs.chmodSync(scratch, 0o600);
    fs.renameSync(scratch, file);
  });
};

/** Works on a copy, which is migrated first if an older version made it. */
export const restoreBackup = (db, file, dataDir) =>
  withScratchFile(dataDir, async scratch => {
    fs.copyFileSync(file, scratch);
    fs.chmodSync(scratch, 0o600);
    demandBackup(scratch);
    await withSqlite(scratch, backup => restore(db, backup));
  });
