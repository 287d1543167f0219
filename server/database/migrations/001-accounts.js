import { ownedByUser, required } from '../columns.js';

export const up = async ({ schema }) => {
  await schema
    .createTable('serverValues')
    .addColumn('name', 'text', column => column.primaryKey())
    .addColumn('value', 'text', required)
    .execute();

  await schema
    .createTable('users')
    .addColumn('id', 'text', column => column.primaryKey())
    .addColumn('email', 'text', column => column.notNull().unique())
    .addColumn('passwordHash', 'text', required)
    .addColumn('displayName', 'text', required)
    .addColumn('keyPublic', 'text')
    .addColumn('createdAt', 'text', required)
    .addColumn('restoredRev', 'bigint')
    .addColumn('confirmedAt', 'text')
    .addColumn('rev', 'bigint', column => column.notNull().defaultTo(0))
    .addColumn('usedBytes', 'bigint', column => column.notNull().defaultTo(0))
    .execute();

  await schema
    .createTable('signIns')
    .addColumn('id', 'text', column => column.primaryKey())
    .addColumn('userId', 'text', ownedByUser)
    .addColumn('deviceName', 'text', required)
    .addColumn('seenAt', 'text', required)
    .addColumn('usedGeneration', 'integer', required)
    .addColumn('createdAt', 'text', required)
    .execute();
  await schema
    .createIndex('signInsByUser')
    .on('signIns')
    .column('userId')
    .execute();

  await schema
    .createTable('refreshTokens')
    .addColumn('hash', 'text', column => column.primaryKey())
    .addColumn('signInId', 'text', column =>
      column.notNull().references('signIns.id').onDelete('cascade'),
    )
    .addColumn('generation', 'integer', required)
    .execute();
  await schema
    .createIndex('refreshTokensBySignIn')
    .on('refreshTokens')
    .column('signInId')
    .execute();

  await schema
    .createTable('codes')
    .addColumn('email', 'text', required)
    .addColumn('purpose', 'text', required)
    .addColumn('hash', 'text', required)
    .addColumn('tries', 'integer', required)
    .addColumn('endsAt', 'bigint', required)
    .addPrimaryKeyConstraint('codesKey', ['email', 'purpose'])
    .execute();

  await schema
    .createTable('tries')
    .addColumn('key', 'text', column => column.primaryKey())
    .addColumn('count', 'integer', required)
    .addColumn('endsAt', 'bigint', required)
    .execute();
};
