import { HttpError } from './errors.js';

// About what a row's keys and indexes take, so that empty rows count too.
export const ROW_BYTES = 200;

export const quotaBytesOf = settings =>
  Math.floor(settings.RECORDS_QUOTA_MB * 1024 * 1024);

/** A `preHandler` for routes that store their body: it counts against the user's quota. */
export const chargeForBody = async ({ server, userId, body }) => {
  const bytes = ROW_BYTES + Buffer.byteLength(JSON.stringify(body));
  await server.db
    .updateTable('users')
    .set(eb => ({ usedBytes: eb('usedBytes', '+', bytes) }))
    .where('id', '=', userId)
    .where('usedBytes', '<=', quotaBytesOf(server.settings) - bytes)
    .returning('id')
    .executeTakeFirstOrThrow(
      () => new HttpError(413, 'accountFull', 'The records quota is used up'),
    );
};
