import { LIMITS } from '../../src/constants/limits.js';
import { sumBy } from '../../src/rules/lists.js';
import { HttpError } from '../errors.js';

const NO_ROW = { rev: 0, bytes: 0, json: 'null' };

/** Gives each conflict the record as it now stands, for the device to merge with. */
export const attachCurrent = async (trx, scope, results) => {
  const ids = results
    .filter(({ status }) => status === 'conflict')
    .map(({ id }) => id);
  if (ids.length === 0) {
    return results;
  }
  const read = async columns => {
    const rows = await trx
      .selectFrom('records')
      .select(['id', ...columns])
      .where(eb => eb.and(scope))
      .where('id', 'in', ids)
      .execute();
    const byId = new Map(rows.map(row => [row.id, row]));
    return id => byId.get(id) ?? NO_ROW;
  };

  // A small request could otherwise ask for a gigabyte of large records.
  const sized = await read(['bytes']);
  if (sumBy(ids, id => sized(id).bytes) > LIMITS.requestBytes) {
    throw new HttpError(
      413,
      'tooLarge',
      'The conflicts do not fit in one reply; send fewer changes',
    );
  }

  const rowOf = await read(['rev', 'json']);
  return results.map(({ id, ...result }) => {
    if (result.status !== 'conflict') {
      return result;
    }
    const { rev, json } = rowOf(id);
    return { ...result, rev, current: { id, rev, data: JSON.parse(json) } };
  });
};
