import { sql } from 'kysely';
import { MINUTE_MS } from '../../src/constants/time.js';
import { HttpError } from '../errors.js';
import { sha256 } from './sha256.js';

// Each limit is [what it counts by, tries, minutes]. Those by network leave room
// for a whole church on one Wi-Fi, and those by address hold across networks.
const LIMITS = {
  password: [
    [['email', 'network'], 10, 15],
    [['network'], 600, 15],
    [['email'], 60, 60],
  ],
  sendCode: [
    [['email'], 6, 60],
    [['network'], 1000, 60],
  ],
  enterCode: [
    [['email'], 20, 24 * 60],
    [['network'], 600, 15],
  ],
  register: [[['network'], 1000, 60]],
};

const countTry = (db, key, minutes) => {
  const now = Date.now();
  const isOver = sql`${sql.ref('tries.endsAt')} <= ${now}`;
  return db
    .insertInto('tries')
    .values({ key, count: 1, endsAt: now + minutes * MINUTE_MS })
    .onConflict(conflict =>
      conflict.column('key').doUpdateSet({
        count: sql`case when ${isOver} then 1 else tries.count + 1 end`,
        endsAt: sql`case when ${isOver} then excluded."endsAt" else tries."endsAt" end`,
      }),
    )
    .returning('count')
    .executeTakeFirstOrThrow();
};

/**
 * Counts a try by `who`, which is `{email, network}`, and refuses one too many.
 * Counts are in the database, so they hold across instances and restarts. The
 * function that it resolves takes the try back, for where only failures count.
 */
export const throttle = async (db, action, who) => {
  const keys = [];
  for (const [fields, tries, minutes] of LIMITS[action]) {
    keys.push(sha256([action, ...fields.map(field => who[field])].join(' ')));
    if ((await countTry(db, keys.at(-1), minutes)).count > tries) {
      throw new HttpError(429, 'tooManyTries', 'Too many tries; wait a while');
    }
  }
  return async () => {
    for (const key of keys) {
      await db
        .updateTable('tries')
        .set(eb => ({ count: eb('count', '-', 1) }))
        .where('key', '=', key)
        .execute();
    }
  };
};

export const dropOldTries = db =>
  db.deleteFrom('tries').where('endsAt', '<', Date.now()).execute();
