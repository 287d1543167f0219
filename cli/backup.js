import { restoreBackup, writeBackup } from '../server/backup/backupFiles.js';
import { withDatabase } from './withDatabase.js';

const countAccounts = async db =>
  (
    await db
      .selectFrom('users')
      .select(db.fn.countAll().as('count'))
      .executeTakeFirst()
  ).count;

export const backupCommand = program =>
  program
    .command('backup <file>')
    .description('write every account, with its media, to one file')
    .action(file =>
      withDatabase(async db => {
        await writeBackup(db, file);
        console.log(`Wrote ${file}. Accounts: ${await countAccounts(db)}`);
      }),
    );

export const restoreCommand = program =>
  program
    .command('restore <file>')
    .description('fill the database from a backup')
    .option('--replace', 'allow it when the database already has accounts')
    .action((file, { replace }) =>
      withDatabase(
        async (db, { DATA_DIR }) => {
          if (!replace && (await countAccounts(db)) > 0) {
            throw new Error(
              'The database already has accounts. Add --replace to replace them.',
            );
          }
          await restoreBackup(db, file, DATA_DIR);
          console.log(`Restored ${file}. Accounts: ${await countAccounts(db)}`);
        },
        { mayCreate: true },
      ),
    );
