import { ownedByUser, required } from '../columns.js';

export const up = async ({ schema }) => {
  await schema
    .createTable('sharedPlans')
    .addColumn('id', 'text', column => column.primaryKey())
    .addColumn('userId', 'text', ownedByUser)
    .addColumn('code', 'text', column => column.unique())
    .addColumn('json', 'text', required)
    .execute();

  await schema
    .createTable('planMembers')
    .addColumn('sharedId', 'text', column =>
      column.notNull().references('sharedPlans.id').onDelete('cascade'),
    )
    .addColumn('userId', 'text', ownedByUser)
    // The id of this member's own copy of the plan.
    .addColumn('planId', 'text', required)
    .addColumn('progress', 'text')
    .addPrimaryKeyConstraint('planMembersKey', ['userId', 'planId'])
    .addUniqueConstraint('planMembersOnce', ['sharedId', 'userId'])
    .execute();
};
