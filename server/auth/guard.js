import jwt from '@fastify/jwt';
import { sql } from 'kysely';
import { EPOCH_HEADER } from '../../src/constants/api.js';
import { prepared } from '../database/prepared.js';
import { keptRandomValue } from '../database/serverValues.js';
import { signInEnded } from '../errors.js';

/** Route options for the few routes that answer without a token. */
export const PUBLIC = { config: { isPublic: true } };

/** As `PUBLIC`, but a token is checked if one is sent. */
export const TOKEN_OPTIONAL = { config: { isPublic: true, readsToken: true } };

const isAnonymous = ({ routeOptions: { config }, headers }) =>
  config.isPublic && !(config.readsToken && headers.authorization);

/** Makes every route demand a token unless it is public, and sets `request.userId`. */
export const guardRoutes = async server => {
  await server.register(jwt, {
    secret: await keptRandomValue(server.db, 'tokenSecret'),
    sign: { expiresIn: '15m' },
    verify: { cache: true },
  });
  server.decorateRequest('userId', null);
  server.decorateRequest('signInId', null);
  let epoch = await keptRandomValue(server.db, 'epoch');
  const findSignIn = prepared(server.db, (db, given) =>
    db
      .selectFrom(['signIns', 'serverValues'])
      .select(['userId', 'value as epoch'])
      .where('name', '=', sql.lit('epoch'))
      .where('id', '=', given),
  );

  server.addHook('onRequest', async (request, reply) => {
    reply.header(EPOCH_HEADER, epoch);
    if (request.is404 || isAnonymous(request)) {
      return;
    }
    const claims = await request.jwtVerify().catch(() => null);
    // Looked up each time, so that a sign-out or a restore reaches every instance at once.
    const [signIn] = claims ? await findSignIn(claims.sid) : [];
    if (!signIn) {
      throw signInEnded();
    }
    epoch = signIn.epoch;
    reply.headers({ [EPOCH_HEADER]: epoch, 'cache-control': 'no-store' });
    request.userId = signIn.userId;
    request.signInId = claims.sid;
  });
};
