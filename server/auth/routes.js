import {
  codeRequest,
  emptyReply,
  loginRequest,
  refreshRequest,
  registerRequest,
  resetRequest,
  signedInReply,
  codeSentReply,
} from '../../src/rules/api/auth.js';
import { HttpError } from '../errors.js';
import { networkOf } from '../rateLimits.js';
import { sendCode, spendCode, wrongCode } from './codes.js';
import { PUBLIC } from './guard.js';
import { endSignIn, rotateSignIn, startSignIn } from './signIns.js';
import { throttle } from './throttle.js';
import { checkPassword, createUser, findUser, setPassword } from './users.js';

const CODE_SENT = { codeSent: true };

export const authRoutes = async server => {
  const { db, mailer } = server;

  const publicRoute = (url, body, response, answer) =>
    server.post(
      url,
      { ...PUBLIC, schema: { body, response } },
      (request, reply) =>
        answer(
          request.body,
          { email: request.body.email, network: networkOf(request) },
          reply,
        ),
    );

  const withAccessToken = ({ user, signInId, refreshToken }) => ({
    user,
    refreshToken,
    accessToken: server.jwt.sign({ sub: user.id, sid: signInId }),
  });

  const signIn = async (user, { deviceName }) =>
    withAccessToken(await startSignIn(db, user, deviceName));

  const ownerOfCode = async (who, purpose, code) => {
    await spendCode(db, who, { purpose, code });
    const user = await findUser(db, { email: who.email });
    if (!user?.confirmedAt) {
      throw wrongCode();
    }
    return user;
  };

  publicRoute(
    '/auth/register',
    registerRequest,
    { 200: signedInReply, 202: codeSentReply },
    async (body, who, reply) => {
      if (server.settings.SIGN_UP === 'closed') {
        throw new HttpError(403, 'signUpClosed', 'Sign-up is closed');
      }
      await throttle(db, 'register', who);
      if (mailer && !body.code) {
        await sendCode(server, who, { ...body, purpose: 'register' });
        return reply.code(202).send(CODE_SENT);
      }
      if (mailer) {
        await spendCode(db, who, { ...body, purpose: 'register' });
      }
      return signIn(
        await createUser(db, { ...body, isConfirmed: Boolean(mailer) }),
        body,
      );
    },
  );

  publicRoute(
    '/auth/code',
    codeRequest,
    { 200: codeSentReply },
    async (body, who) => {
      await sendCode(server, who, body);
      return CODE_SENT;
    },
  );

  publicRoute(
    '/auth/login',
    loginRequest,
    { 200: signedInReply },
    async (body, who) => {
      const user = body.code
        ? await ownerOfCode(who, 'signIn', body.code)
        : await checkPassword(db, who, body.password);
      if (!user) {
        throw new HttpError(
          401,
          'wrongCredentials',
          'The address or password is wrong',
        );
      }
      return signIn(user, body);
    },
  );

  publicRoute(
    '/auth/reset',
    resetRequest,
    { 200: signedInReply },
    async (body, who) => {
      const { id } = await ownerOfCode(who, 'reset', body.code);
      return signIn(await setPassword(db, id, body.password), body);
    },
  );

  publicRoute(
    '/auth/refresh',
    refreshRequest,
    { 200: signedInReply },
    async body => withAccessToken(await rotateSignIn(db, body.refreshToken)),
  );

  server.post(
    '/auth/logout',
    { schema: { response: { 200: emptyReply } } },
    async request => {
      await endSignIn(db, { id: request.signInId });
      return {};
    },
  );
};
