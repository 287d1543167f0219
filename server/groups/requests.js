import { HttpError } from '../errors.js';
import { demandNewestKey, groupChanged } from './access.js';

const PAGE_ROWS = 100;

export const listRequests = async (db, groupId, after = '') => {
  const rows = await db
    .selectFrom('sharedRequests')
    .selectAll()
    .where('groupId', '=', groupId)
    .where('id', '>', after)
    .orderBy('id')
    .limit(PAGE_ROWS)
    .execute();
  const requests = new Map(rows.map(row => [row.id, { ...row, prayers: [] }]));
  if (rows.length > 0) {
    const prayers = await db
      .selectFrom('requestPrayers')
      .selectAll()
      .where('requestId', 'in', [...requests.keys()])
      .execute();
    prayers.forEach(prayer =>
      requests.get(prayer.requestId).prayers.push(prayer),
    );
  }
  return { requests: [...requests.values()], more: rows.length === PAGE_ROWS };
};

const findRequest = (trx, group, id) =>
  trx
    .selectFrom('sharedRequests')
    .select(['id', 'authorId', 'revision'])
    .where('groupId', '=', group.id)
    .where('id', '=', id)
    .executeTakeFirstOrThrow(
      () => new HttpError(404, 'notFound', 'This request was withdrawn'),
    );

const findOwnRequest = async (trx, group, { userId, params }) => {
  const found = await findRequest(trx, group, params.requestId);
  if (found.authorId !== userId) {
    throw new HttpError(403, 'refused', 'Only its author may change a request');
  }
  return found;
};

export const addRequest = async (trx, group, { userId, body }) => {
  demandNewestKey(group, body.keyNumber);
  const now = new Date().toISOString();
  await trx
    .insertInto('sharedRequests')
    .values({
      ...body,
      groupId: group.id,
      authorId: userId,
      revision: 1,
      sharedAt: now,
      updatedAt: now,
    })
    .onConflict(conflict => conflict.doNothing())
    .returning('id')
    .executeTakeFirstOrThrow(groupChanged);
};

export const reviseRequest = async (trx, group, request) => {
  const { body } = request;
  demandNewestKey(group, body.keyNumber);
  const { id, revision } = await findOwnRequest(trx, group, request);
  if (body.revision !== revision) {
    throw groupChanged();
  }
  await trx
    .updateTable('sharedRequests')
    .set({
      ...body,
      revision: revision + 1,
      updatedAt: new Date().toISOString(),
    })
    .where('id', '=', id)
    .execute();
};

export const withdrawRequest = async (trx, group, request) => {
  const { id } = await findOwnRequest(trx, group, request);
  await trx.deleteFrom('sharedRequests').where('id', '=', id).execute();
};

export const notePrayer = async (trx, group, { userId, params }) => {
  const { id } = await findRequest(trx, group, params.requestId);
  const prayedAt = new Date().toISOString();
  await trx
    .insertInto('requestPrayers')
    .values({ requestId: id, userId, prayedAt })
    .onConflict(conflict =>
      conflict.columns(['requestId', 'userId']).doUpdateSet({ prayedAt }),
    )
    .execute();
};
