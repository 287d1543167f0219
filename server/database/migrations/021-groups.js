import { ownedByUser, required } from '../columns.js';

const key = column => column.primaryKey();
const partOf = table => column =>
  column.notNull().references(`${table}.id`).onDelete('cascade');

export const up = async ({ schema }) => {
  const index = (table, columns) =>
    schema
      .createIndex(`${table}_${columns[0]}`)
      .on(table)
      .columns(columns)
      .execute();

  await schema
    .createTable('groups')
    .addColumn('id', 'text', key)
    .addColumn('ownerId', 'text', ownedByUser)
    .addColumn('sealedName', 'text', required)
    .addColumn('capacity', 'integer', required)
    .addColumn('keyNumber', 'integer', required)
    .addColumn('keyHolders', 'integer', required)
    .addColumn('activity', 'integer', required)
    .execute();
  await index('groups', ['ownerId']);

  await schema
    .createTable('groupMembers')
    .addColumn('groupId', 'text', partOf('groups'))
    .addColumn('userId', 'text', ownedByUser)
    .addColumn('sealedKey', 'text', required)
    .addColumn('wrappedRing', 'text')
    .addPrimaryKeyConstraint('groupMembersKey', ['groupId', 'userId'])
    .execute();
  await index('groupMembers', ['userId']);

  await schema
    .createTable('groupInvites')
    .addColumn('tokenHash', 'text', key)
    .addColumn('groupId', 'text', partOf('groups'))
    .addColumn('sealedRing', 'text', required)
    .addColumn('expiresAt', 'text', required)
    .execute();
  await index('groupInvites', ['groupId']);

  await schema
    .createTable('sharedRequests')
    .addColumn('id', 'text', key)
    .addColumn('groupId', 'text', required)
    .addColumn('authorId', 'text', required)
    .addColumn('cardId', 'text', required)
    .addColumn('keyNumber', 'integer', required)
    .addColumn('ciphertext', 'text', required)
    .addColumn('revision', 'integer', required)
    .addColumn('sharedAt', 'text', required)
    .addColumn('updatedAt', 'text', required)
    // Requests go with their author, who could no longer withdraw them.
    .addForeignKeyConstraint(
      'sharedRequestsAuthor',
      ['groupId', 'authorId'],
      'groupMembers',
      ['groupId', 'userId'],
      constraint => constraint.onDelete('cascade'),
    )
    .execute();
  await index('sharedRequests', ['groupId', 'id']);

  await schema
    .createTable('requestPrayers')
    .addColumn('requestId', 'text', partOf('sharedRequests'))
    .addColumn('userId', 'text', ownedByUser)
    .addColumn('prayedAt', 'text', required)
    .addPrimaryKeyConstraint('requestPrayersKey', ['requestId', 'userId'])
    .execute();
  await index('requestPrayers', ['userId']);
};
