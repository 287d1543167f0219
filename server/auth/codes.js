import { randomInt } from 'node:crypto';
import { hash, verify } from '@node-rs/argon2';
import { CODE_DIGITS } from '../../src/constants/api.js';
import { MINUTE_MS } from '../../src/constants/time.js';
import { HttpError } from '../errors.js';
import { throttle } from './throttle.js';
import { findUser } from './users.js';

const LASTS_MS = 10 * MINUTE_MS;
const TRIES = 5;

export const wrongCode = () =>
  new HttpError(403, 'wrongCode', 'The code is wrong or has expired');

const issueCode = async (db, email, purpose) => {
  const code = String(randomInt(10 ** CODE_DIGITS)).padStart(CODE_DIGITS, '0');
  const fresh = {
    hash: await hash(code),
    tries: 0,
    endsAt: Date.now() + LASTS_MS,
  };
  await db
    .insertInto('codes')
    .values({ email, purpose, ...fresh })
    .onConflict(conflict =>
      conflict.columns(['email', 'purpose']).doUpdateSet(fresh),
    )
    .execute();
  return code;
};

const reasonForNoCode = (purpose, user) => {
  if (purpose === 'register') {
    return user && 'alreadyRegistered';
  }
  return purpose !== 'confirm' && !user?.confirmedAt && 'noAccount';
};

/**
 * Mails a code, or the reason why there is none. Only the mailbox learns
 * whether the address has an account.
 */
export const sendCode = async ({ db, mailer }, who, { purpose, language }) => {
  if (!mailer) {
    throw new HttpError(409, 'noMail', 'This server sends no mail');
  }
  await throttle(db, 'sendCode', who);
  const { email } = who;
  const reason = reasonForNoCode(purpose, await findUser(db, { email }));
  await mailer.send({
    email,
    language,
    letter: reason || purpose,
    code: reason ? undefined : await issueCode(db, email, purpose),
  });
};

/** Uses a code up, or refuses it. A try is counted before it is judged. */
export const spendCode = async (db, who, { purpose, code }) => {
  const takeBack = await throttle(db, 'enterCode', who);
  const isThisCode = eb => eb.and({ email: who.email, purpose });
  const issued = await db
    .updateTable('codes')
    .set(eb => ({ tries: eb('tries', '+', 1) }))
    .where(isThisCode)
    .where('tries', '<', TRIES)
    .where('endsAt', '>', Date.now())
    .returning('hash')
    .executeTakeFirstOrThrow(wrongCode);
  if (!(await verify(issued.hash, code))) {
    throw wrongCode();
  }
  // Of two requests with the right code, only one gets to delete it.
  await db
    .deleteFrom('codes')
    .where(isThisCode)
    .where('hash', '=', issued.hash)
    .returning('hash')
    .executeTakeFirstOrThrow(wrongCode);
  await takeBack();
};

export const dropCodesFor = (db, email) =>
  db.deleteFrom('codes').where('email', '=', email).execute();

export const dropOldCodes = db =>
  db.deleteFrom('codes').where('endsAt', '<', Date.now()).execute();
