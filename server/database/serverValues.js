import { randomBytes } from 'node:crypto';

/** A random value made on first start and kept in the database, such as a secret. */
export const keptRandomValue = async (db, name) => {
  await db
    .insertInto('serverValues')
    .values({ name, value: randomBytes(32).toString('base64url') })
    .onConflict(conflict => conflict.doNothing())
    .execute();
  const { value } = await db
    .selectFrom('serverValues')
    .select('value')
    .where('name', '=', name)
    .executeTakeFirstOrThrow();
  return value;
};
