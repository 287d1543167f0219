import {
  accountReply,
  codeEntry,
  codeSentReply,
  deviceParams,
  devicesReply,
  emptyReply,
  inLanguage,
  passwordChange,
  passwordEntry,
} from '../../src/rules/api/auth.js';
import { dropCodesFor, sendCode, spendCode } from '../auth/codes.js';
import { endSignIn, listSignIns } from '../auth/signIns.js';
import { checkPassword, findUser, setPassword } from '../auth/users.js';
import { HttpError, signInEnded } from '../errors.js';
import { networkOf } from '../rateLimits.js';

/** What a signed-in user does to their own account. */
export const accountRoutes = async server => {
  const { db } = server;

  const route = (method, url, { reply = emptyReply, ...schema }, answer) =>
    server[method](
      url,
      { schema: { ...schema, response: { 200: reply } } },
      async request => {
        const user = await findUser(db, { id: request.userId });
        if (!user) {
          throw signInEnded();
        }
        return (
          (await answer(request, { ...user, network: networkOf(request) })) ??
          {}
        );
      },
    );

  // Not a 401, which the app would take for an expired token.
  const demandPassword = async (user, password) => {
    if (!(await checkPassword(db, user, password))) {
      throw new HttpError(403, 'wrongPassword', 'The password is wrong');
    }
  };

  route('get', '/account', { reply: accountReply }, (request, user) => ({
    needsConfirming: Boolean(server.mailer) && !user.confirmedAt,
  }));

  route(
    'post',
    '/account/code',
    { body: inLanguage, reply: codeSentReply },
    async ({ body }, user) => {
      await sendCode(server, user, { ...body, purpose: 'confirm' });
      return { codeSent: true };
    },
  );

  route(
    'post',
    '/account/confirm',
    { body: codeEntry },
    async ({ body }, user) => {
      await spendCode(db, user, { ...body, purpose: 'confirm' });
      await db
        .updateTable('users')
        .set({ confirmedAt: new Date().toISOString() })
        .where('id', '=', user.id)
        .execute();
    },
  );

  route(
    'put',
    '/account/password',
    { body: passwordChange },
    async ({ body, signInId }, user) => {
      await demandPassword(user, body.password);
      await setPassword(db, user.id, body.newPassword, signInId);
    },
  );

  route(
    'get',
    '/account/devices',
    { reply: devicesReply },
    async ({ signInId }, user) => ({
      devices: (await listSignIns(db, user.id)).map(signIn => ({
        ...signIn,
        isCurrent: signIn.id === signInId,
      })),
    }),
  );

  route(
    'delete',
    '/account/devices/:id',
    { params: deviceParams },
    async ({ params }, user) => {
      await endSignIn(db, { id: params.id, userId: user.id });
    },
  );

  // Every table that holds a user's data cascades from their row.
  route(
    'post',
    '/account/delete',
    { body: passwordEntry },
    async ({ body }, user) => {
      await demandPassword(user, body.password);
      await dropCodesFor(db, user.email);
      await db.deleteFrom('users').where('id', '=', user.id).execute();
    },
  );
};
