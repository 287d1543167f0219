import { ownedByUser, required } from '../columns.js';

export const up = async ({ schema }) => {
  await schema
    .createTable('records')
    .addColumn('userId', 'text', ownedByUser)
    .addColumn('collection', 'text', required)
    .addColumn('id', 'text', required)
    .addColumn('rev', 'bigint', required)
    .addColumn('bytes', 'integer', required)
    .addColumn('json', 'text', required)
    .addPrimaryKeyConstraint('recordsKey', ['userId', 'collection', 'id'])
    .execute();
  await schema
    .createIndex('recordsByRev')
    .on('records')
    .columns(['userId', 'collection', 'rev', 'bytes'])
    .execute();

  await schema
    .createTable('collectionHeads')
    .addColumn('userId', 'text', ownedByUser)
    .addColumn('collection', 'text', required)
    .addColumn('rev', 'bigint', required)
    .addPrimaryKeyConstraint('collectionHeadsKey', ['userId', 'collection'])
    .execute();

  await schema
    .createTable('appliedChanges')
    .addColumn('userId', 'text', ownedByUser)
    .addColumn('changeId', 'text', required)
    .addColumn('rev', 'bigint', required)
    .addPrimaryKeyConstraint('appliedChangesKey', ['userId', 'changeId'])
    .execute();
};
