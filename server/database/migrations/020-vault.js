import { ownedByUser, required } from '../columns.js';

export const up = ({ schema }) =>
  schema
    .createTable('formerKeys')
    .addColumn('userId', 'text', ownedByUser)
    .addColumn('keyPublic', 'text', required)
    .addPrimaryKeyConstraint('formerKeysKey', ['userId', 'keyPublic'])
    .execute();
