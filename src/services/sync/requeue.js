import {
  afterEdit,
  afterRetry,
  newestData,
} from '../../rules/records/queueEntry.js';

/**
 * After the server was restored from a backup, its revs mean nothing to us: every
 * record goes back into the queue with no base, and only then are the copies dropped.
 */
export const requeueEverything = async (ledger, collection) => {
  const { copies, queue } = collection;
  await copies.load();
  const newest = new Map(copies.list().map(({ id, data }) => [id, data]));
  queue.forEach((entry, id) => newest.set(id, newestData(entry)));
  await collection.setEntries(
    Array.from(newest, ([id, data]) => [
      id,
      afterEdit(null, { data, order: ledger.nextOrder() }),
    ]),
  );
  await copies.clear();
};

export const requeueRefused = ({ queue, setEntries }) =>
  setEntries(
    [...queue]
      .filter(([, entry]) => entry.refusal)
      .map(([id, entry]) => [id, afterRetry(entry)]),
  );
