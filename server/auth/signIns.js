import { randomBytes, randomUUID } from 'node:crypto';
import { signInEnded } from '../errors.js';
import { sha256 } from './sha256.js';

// Spent tokens are kept to notice a copy. Older ones than this are just refused.
const KEPT_GENERATIONS = 1000;

const issueRefreshToken = async (db, signInId, generation) => {
  const refreshToken = randomBytes(32).toString('base64url');
  await db
    .insertInto('refreshTokens')
    .values({ hash: sha256(refreshToken), signInId, generation })
    .execute();
  return { signInId, refreshToken };
};

export const startSignIn = (db, user, deviceName) =>
  db.transaction().execute(async trx => {
    // A reset that came after the password was checked must not be outlived.
    await trx
      .updateTable('users')
      .set({ passwordHash: user.passwordHash })
      .where('id', '=', user.id)
      .where('passwordHash', '=', user.passwordHash)
      .returning('id')
      .executeTakeFirstOrThrow(signInEnded);
    const id = randomUUID();
    const now = new Date().toISOString();
    await trx
      .insertInto('signIns')
      .values({
        id,
        userId: user.id,
        usedGeneration: 0,
        deviceName,
        createdAt: now,
        seenAt: now,
      })
      .execute();
    return { user, ...(await issueRefreshToken(trx, id, 1)) };
  });

export const listSignIns = (db, userId) =>
  db
    .selectFrom('signIns')
    .select(['id', 'deviceName', 'seenAt'])
    .where('userId', '=', userId)
    .orderBy('seenAt', 'desc')
    .execute();

export const endSignIn = (db, fields) =>
  db
    .deleteFrom('signIns')
    .where(eb => eb.and(fields))
    .execute();

/**
 * A refresh token stays good until its successor is used, so a lost reply signs
 * nobody out. Use after that means it was copied, and ends the sign-in.
 */
export const rotateSignIn = async (db, refreshToken) => {
  const rotated = await db.transaction().execute(async trx => {
    const token = await trx
      .selectFrom('refreshTokens')
      .selectAll()
      .where('hash', '=', sha256(refreshToken))
      .executeTakeFirst();
    if (!token) {
      return null;
    }
    const signIn = await trx
      .updateTable('signIns')
      .set({
        usedGeneration: token.generation,
        seenAt: new Date().toISOString(),
      })
      .where('id', '=', token.signInId)
      .where('usedGeneration', '<=', token.generation)
      .returning('userId')
      .executeTakeFirst();
    if (!signIn) {
      await endSignIn(trx, { id: token.signInId });
      return null;
    }
    await trx
      .deleteFrom('refreshTokens')
      .where('signInId', '=', token.signInId)
      .where('generation', '<', token.generation - KEPT_GENERATIONS)
      .execute();
    // A token that was used twice has two successors, and only one may live on.
    await trx
      .updateTable('refreshTokens')
      .set({ generation: token.generation - 1 })
      .where('signInId', '=', token.signInId)
      .where('generation', '=', token.generation)
      .where('hash', '!=', token.hash)
      .execute();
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
