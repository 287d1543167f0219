import { createHmac } from 'node:crypto';
import { sha256 } from '../auth/sha256.js';
import { findUser } from '../auth/users.js';
import { keptRandomValue } from '../database/serverValues.js';
import { HttpError } from '../errors.js';

/**
 * Keeps a licensee's texts and recordings for those with an account. A download
 * or the native player cannot refresh a token, so their addresses carry a pass.
 * It opens nothing else, and ends with its account.
 */
export const guardLicensed = async ({ db, shelves }) => {
  const secret = await keptRandomValue(db, 'passSecret');
  const passOf = userId =>
    `${userId}_${createHmac('sha256', secret).update(userId).digest('hex')}`;

  return {
    shelvesFor: ({ userId }) =>
      shelves.filter(shelf => userId || !shelf.isLicensed),

    passFor: ({ userId }, shelf) =>
      shelf.isLicensed ? passOf(userId) : undefined,

    demandPass: async ({ query: { pass = '' } }, shelf) => {
      const [id] = pass.split('_');
      // Hashes are compared, so that the time taken gives nothing away.
      const isAllowed =
        !shelf.isLicensed ||
        (sha256(pass) === sha256(passOf(id)) && (await findUser(db, { id })));
      if (!isAllowed) {
        throw new HttpError(
          403,
          'refused',
          'Licensed content needs an account',
        );
      }
    },
  };
};
