import { signInEnded } from '../errors.js';

/**
 * Makes one user's transactions take turns, on every instance, by writing their
 * row. Gives their newest `rev`, and the `usedBytes` of their quota.
 */
export const lockUser = (trx, userId) =>
  trx
    .updateTable('users')
    .set(eb => ({ rev: eb.ref('rev') }))
    .where('id', '=', userId)
    .returning(['rev', 'usedBytes'])
    .executeTakeFirstOrThrow(signInEnded);
