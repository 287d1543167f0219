import {
  credentials,
  emptyReply,
  refreshRequest,
  registration,
  signedInReply,
} from '../../src/rules/api/auth.js';
import { PUBLIC } from './guard.js';
import { endSignIn, rotateSignIn, startSignIn } from './signIns.js';
import { checkPassword, createUser } from './users.js';

export const authRoutes = async server => {
  const { db } = server;

  const signInRoute = (url, body, signIn) =>
    server.post(
      url,
      { ...PUBLIC, schema: { body, response: { 200: signedInReply } } },
      async request => {
        const { user, signInId, refreshToken } = await signIn(request.body);
        return {
          user,
          refreshToken,
          accessToken: server.jwt.sign({ sub: user.id, sid: signInId }),
        };
      },
    );

  signInRoute('/auth/register', registration, async body =>
    startSignIn(db, await createUser(db, body)),
  );
  signInRoute('/auth/login', credentials, async body =>
    startSignIn(db, await checkPassword(db, body)),
  );
  signInRoute('/auth/refresh', refreshRequest, body =>
    rotateSignIn(db, body.refreshToken),
  );

  server.post(
    '/auth/logout',
    { schema: { response: { 200: emptyReply } } },
    async request => {
      await endSignIn(db, request.signInId);
      return {};
    },
  );
};
