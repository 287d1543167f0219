import { monthOf } from '../../rules/days.js';
import { newestData } from '../../rules/records/queueEntry.js';

/**
 * What screens see: the newest queued change over the server's copy. A list, and
 * each record in it, keeps its identity until it changes.
 */
export const createViews = ledger => {
  const lists = new Map();
  const recordsByData = new WeakMap();
  ledger.subscribe(({ collection }) => lists.delete(collection));

  const toRecord = (id, data) => {
    if (data && !recordsByData.has(data)) {
      recordsByData.set(data, { ...data, id });
    }
    return data ? recordsByData.get(data) : null;
  };

  const dataOf = ({ copies, queue }, id) =>
    queue.has(id) ? newestData(queue.get(id)) : (copies.get(id)?.data ?? null);

  const gather = ({ copies, queue, definition }, months) => {
    const found = [];
    for (const { id, data } of copies.list(months)) {
      if (data && !queue.has(id)) {
        found.push(toRecord(id, data));
      }
    }
    for (const [id, entry] of queue) {
      const data = newestData(entry);
      if (
        data &&
        (!months || months.includes(monthOf(data[definition.datedBy])))
      ) {
        found.push(toRecord(id, data));
      }
    }
    return found;
  };

  const peek = (name, months) => {
    const collection = ledger.collections[name];
    if (!collection.copies.isLoaded(months)) {
      return undefined;
    }
    const byMonths = lists.get(name) ?? {};
    lists.set(name, byMonths);
    return (byMonths[months?.join() ?? 'all'] ??= gather(collection, months));
  };

  return { toRecord, dataOf, peek };
};
