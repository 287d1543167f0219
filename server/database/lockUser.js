import { signInEnded } from '../errors.js';

/**
 * Makes one user's transactions take turns, on every instance, by writing their
 * row. Gives their newest rev.
 */
export const lockUser = async (trx, userId) => {
  const { rev } = await trx
    .updateTable('users')
    .set(eb => ({ rev: eb.ref('rev') }))
    .where('id', '=', userId)
    .returning('rev')
    .executeTakeFirstOrThrow(signInEnded);
  return rev;
};
