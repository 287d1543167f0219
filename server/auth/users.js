import { randomUUID } from 'node:crypto';
import { hash, verify } from '@node-rs/argon2';
import { keptRandomValue } from '../database/serverValues.js';
import { HttpError } from '../errors.js';
import { throttle } from './throttle.js';

const emailTaken = () =>
  new HttpError(409, 'emailTaken', 'This address already has an account');

/** The user with this `{id}` or `{email}`, if any. */
export const findUser = (db, fields) =>
  db
    .selectFrom('users')
    .selectAll()
    .where(eb => eb.and(fields))
    .executeTakeFirst();

// A restore or a new database may lack an account whose devices still hold its
// data, filed and sealed under its id. Within one epoch it was deleted on purpose.
const wasLost = async (db, former) =>
  former &&
  former.epoch !== (await keptRandomValue(db, 'epoch')) &&
  !(await findUser(db, { id: former.id }));

export const createUser = async (
  db,
  { email, password, displayName, isConfirmed, former },
) => {
  const createdAt = new Date().toISOString();
  return db
    .insertInto('users')
    .values({
      id: (await wasLost(db, former)) ? former.id : randomUUID(),
      email,
      displayName,
      passwordHash: await hash(password),
      createdAt,
      confirmedAt: isConfirmed ? createdAt : null,
    })
    .onConflict(conflict => conflict.column('email').doNothing())
    .returningAll()
    .executeTakeFirstOrThrow(emailTaken);
};

/** The user at `who.email`, or null when this is not their password. */
export const checkPassword = async (db, who, password) => {
  const takeBack = await throttle(db, 'password', who);
  const user = await findUser(db, { email: who.email });
  // An unknown address costs a hash too, so the delay does not give it away.
  const matches = user
    ? await verify(user.passwordHash, password)
    : !(await hash(password));
  if (!matches) {
    return null;
  }
  await takeBack();
  return user;
};

/** Sets the password and signs out every device, but for `keptSignInId`. */
export const setPassword = async (db, userId, password, keptSignInId = '') => {
  const passwordHash = await hash(password);
  return db.transaction().execute(async trx => {
    const user = await trx
      .updateTable('users')
      .set({ passwordHash })
      .where('id', '=', userId)
      .returningAll()
      .executeTakeFirstOrThrow();
    await trx
      .deleteFrom('signIns')
      .where('userId', '=', userId)
      .where('id', '!=', keptSignInId)
      .execute();
    return user;
  });
};
