import { MINUTE_MS } from '../../src/constants/time.js';
import { HttpError } from '../errors.js';

const FRESH_MS = 5 * MINUTE_MS;

const signInIdOf = (jwt, token) => {
  try {
    return jwt.verify(token).sid;
  } catch {
    return '';
  }
};

/** Refuses unless `token` comes from a sign-in that this user made moments ago. */
export const demandFreshSignIn = ({ db, jwt }, userId, token) =>
  db
    .selectFrom('signIns')
    .select('id')
    .where('id', '=', signInIdOf(jwt, token))
    .where('userId', '=', userId)
    .where('createdAt', '>', new Date(Date.now() - FRESH_MS).toISOString())
    .executeTakeFirstOrThrow(
      () => new HttpError(403, 'signInEnded', 'This needs a fresh sign-in'),
    );
