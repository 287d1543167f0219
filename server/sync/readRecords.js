import { LIMITS } from '../../src/constants/limits.js';

const PAGE_ROWS = 5000;

export const readHeads = async (db, userId) => {
  const heads = await db
    .selectFrom('collectionHeads')
    .select(['collection', 'rev'])
    .where('userId', '=', userId)
    .execute();
  return Object.fromEntries(heads.map(head => [head.collection, head.rev]));
};

/** The page of rows after `since`, as the reply's JSON. Stored data is never parsed. */
export const readPage = async (db, { userId, collection }, since) => {
  const newer = db
    .selectFrom('records')
    .where('userId', '=', userId)
    .where('collection', '=', collection)
    .where('rev', '>', since)
    .orderBy('rev');

  // Sizes come first, from the index, so that a page of large rows stays small.
  const sizes = await newer
    .select(['rev', 'bytes'])
    .limit(PAGE_ROWS + 1)
    .execute();
  let bytes = 0;
  const fitting = sizes
    .slice(0, PAGE_ROWS)
    .filter(row => (bytes += row.bytes) <= LIMITS.recordBytes);
  const cursor = fitting.at(-1)?.rev ?? since;

  const rows = await newer
    .select(['id', 'rev', 'json'])
    .where('rev', '<=', cursor)
    .execute();
  const records = rows.map(
    ({ id, rev, json }) =>
      `{"id":${JSON.stringify(id)},"rev":${rev},"data":${json}}`,
  );
  return `{"records":[${records.join()}],"cursor":${cursor},"more":${fitting.length < sizes.length}}`;
};
