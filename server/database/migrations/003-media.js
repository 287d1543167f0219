import { ownedByUser, required } from '../columns.js';

// Files live in the database, so that one transaction, one backup and one
// delete cover them along with the records that name them.
export const up = async ({ schema }) => {
  await schema
    .createTable('media')
    .addColumn('userId', 'text', ownedByUser)
    .addColumn('key', 'text', required)
    .addColumn('bytes', 'integer', required)
    .addColumn('deletedAt', 'bigint')
    .addColumn('content', 'bytea', required)
    .addPrimaryKeyConstraint('mediaKey', ['userId', 'key'])
    .execute();
};
