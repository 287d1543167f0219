import { randomUUID } from 'node:crypto';
import { hash, verify } from '@node-rs/argon2';
import { HttpError } from '../errors.js';

export const createUser = async (db, { email, password, displayName }) => {
  const user = await db
    .insertInto('users')
    .values({
      id: randomUUID(),
      email,
      displayName,
      passwordHash: await hash(password),
      createdAt: new Date().toISOString(),
    })
    .onConflict(conflict => conflict.column('email').doNothing())
    .returningAll()
    .executeTakeFirst();
  if (!user) {
    throw new HttpError(
      409,
      'emailTaken',
      'This address already has an account',
    );
  }
  return user;
};

export const checkPassword = async (db, { email, password }) => {
  const user = await db
    .selectFrom('users')
    .selectAll()
    .where('email', '=', email)
    .executeTakeFirst();
  // An unknown address costs a hash too, so the delay does not give it away.
  const matches = user
    ? await verify(user.passwordHash, password)
    : !(await hash(password));
  if (!matches) {
    throw new HttpError(
      401,
      'wrongCredentials',
      'The address or password is wrong',
    );
  }
  return user;
};
