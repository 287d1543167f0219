import { LIMITS } from '../../src/constants/limits.js';
import { prepared } from '../database/prepared.js';

const PAGE_ROWS = 5000;

const newer = (db, given) =>
  db
    .selectFrom('records')
    .where('userId', '=', given)
    .where('collection', '=', given)
    .where('rev', '>', given)
    .orderBy('rev');

export const createRecordReader = database => {
  const findHeads = prepared(database, (db, given) =>
    db
      .selectFrom('collectionHeads')
      .select(['collection', 'rev'])
      .where('userId', '=', given),
  );
  const findSizes = prepared(database, (db, given) =>
    newer(db, given).select(['rev', 'bytes']).limit(given),
  );
  const findRows = prepared(database, (db, given) =>
    newer(db, given).select(['id', 'rev', 'json']).where('rev', '<=', given),
  );

  return {
    readHeads: async userId =>
      Object.fromEntries(
        (await findHeads(userId)).map(head => [head.collection, head.rev]),
      ),

    /** The page of rows after `since`, as the reply's JSON. Stored data is never parsed. */
    readPage: async ({ userId, collection }, since) => {
      // Sizes come first, from the index, so that a page of large rows stays small.
      const sizes = await findSizes(userId, collection, since, PAGE_ROWS + 1);
      let bytes = 0;
      const fitting = sizes
        .slice(0, PAGE_ROWS)
        .filter(row => (bytes += row.bytes) <= LIMITS.recordBytes);
      const cursor = fitting.at(-1)?.rev ?? since;

      const records = (await findRows(userId, collection, since, cursor)).map(
        ({ id, rev, json }) =>
          `{"id":${JSON.stringify(id)},"rev":${rev},"data":${json}}`,
      );
      return `{"records":[${records.join()}],"cursor":${cursor},"more":${fitting.length < sizes.length}}`;
    },
  };
};
