import { createHash, randomBytes, randomUUID } from 'node:crypto';
import { signInEnded } from '../errors.js';

const hashToken = token => createHash('sha256').update(token).digest('hex');

const issueRefreshToken = async (db, signInId, generation) => {
  const refreshToken = randomBytes(32).toString('base64url');
  await db
    .insertInto('refreshTokens')
    .values({ hash: hashToken(refreshToken), signInId, generation })
    .execute();
  return { signInId, refreshToken };
};

export const startSignIn = (db, user) =>
  db.transaction().execute(async trx => {
    const id = randomUUID();
    await trx
      .insertInto('signIns')
      .values({
        id,
        userId: user.id,
        usedGeneration: 0,
        createdAt: new Date().toISOString(),
      })
      .execute();
    return { user, ...(await issueRefreshToken(trx, id, 1)) };
  });

export const endSignIn = (db, id) =>
  db.deleteFrom('signIns').where('id', '=', id).execute();

/**
 * A refresh token stays good until its successor is used, so a lost reply signs
 * nobody out. Use after that means it was copied, and ends the sign-in.
 */
export const rotateSignIn = async (db, refreshToken) => {
  const rotated = await db.transaction().execute(async trx => {
    const token = await trx
      .selectFrom('refreshTokens')
      .selectAll()
      .where('hash', '=', hashToken(refreshToken))
      .executeTakeFirst();
    if (!token) {
      return null;
    }
    const signIn = await trx
      .updateTable('signIns')
      .set({ usedGeneration: token.generation })
      .where('id', '=', token.signInId)
      .where('usedGeneration', '<=', token.generation)
      .returning('userId')
      .executeTakeFirst();
    if (!signIn) {
      await endSignIn(trx, token.signInId);
      return null;
    }
    const user = await trx
      .selectFrom('users')
      .selectAll()
      .where('id', '=', signIn.userId)
      .executeTakeFirstOrThrow();
    return {
      user,
      ...(await issueRefreshToken(trx, token.signInId, token.generation + 1)),
    };
  });
  if (!rotated) {
    throw signInEnded();
  }
  return rotated;
};
