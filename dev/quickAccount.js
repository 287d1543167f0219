import { randomUUID } from 'node:crypto';
import { startSignIn } from '../server/auth/signIns.js';

/** An account with no password, for runs that need too many to hash one each. */
export const addQuickAccount = async ({ db, jwt }) => {
  const id = randomUUID();
  const user = {
    id,
    email: `${id}@example.com`,
    displayName: 'Test',
    passwordHash: '',
    createdAt: new Date().toISOString(),
  };
  await db.insertInto('users').values(user).execute();

  return {
    user,
    signIn: async () => {
      const { signInId, refreshToken } = await startSignIn(db, user, 'Test');
      return {
        refreshToken,
        accessToken: jwt.sign({ sub: id, sid: signInId }),
      };
    },
    remove: () => db.deleteFrom('users').where('id', '=', id).execute(),
  };
};
