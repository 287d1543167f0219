import jwt from '@fastify/jwt';
import { keptRandomValue } from '../database/serverValues.js';
import { signInEnded } from '../errors.js';

/** Route options for the few routes that answer without a token. */
export const PUBLIC = { config: { isPublic: true } };

/** Makes every route demand a token unless it is public, and sets `request.userId`. */
export const guardRoutes = async server => {
  await server.register(jwt, {
    secret: await keptRandomValue(server.db, 'tokenSecret'),
    sign: { expiresIn: '15m' },
  });
  server.decorateRequest('userId', null);
  server.decorateRequest('signInId', null);

  server.addHook('onRequest', async request => {
    if (request.is404 || request.routeOptions.config.isPublic) {
      return;
    }
    const claims = await request.jwtVerify().catch(() => null);
    // Looked up each time, so that signing a device out takes effect at once.
    const signIn =
      claims &&
      (await server.db
        .selectFrom('signIns')
        .select('userId')
        .where('id', '=', claims.sid)
        .executeTakeFirst());
    if (!signIn) {
      throw signInEnded();
    }
    request.userId = signIn.userId;
    request.signInId = claims.sid;
  });
};
