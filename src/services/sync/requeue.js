import {
  afterRestore,
  afterRetry,
  newestData,
} from '../../rules/records/queueEntry.js';

/**
 * A restored server has our history up to `keptRev`, and its later revs mean
 * nothing to us. What came after goes back into the queue with no base, and only
 * then are those copies dropped. Older copies stay out of it: sent again, they
 * would undo what other devices did before the backup.
 */
export const requeueLost = async (ledger, collection, keptRev) => {
  const { copies, queue } = collection;
  await copies.load();
  const lost = copies
    .list()
    .filter(({ id, rev }) => rev > keptRev && !queue.has(id));
  for (const [id, entry] of queue) {
    const { baseRev, outdates = baseRev } = entry.sent ?? entry.waiting;
    if (outdates > keptRev) {
      lost.push({ id, data: newestData(entry) });
    }
  }
  await collection.setEntries(
    lost.map(({ id, data }) => [
      id,
      afterRestore({ data, order: ledger.nextOrder(), keptRev }),
    ]),
  );
  await copies.dropAfter(keptRev);
};

export const requeueRefused = ({ queue, setEntries }) =>
  setEntries(
    [...queue]
      .filter(([, entry]) => entry.refusal)
      .map(([id, entry]) => [id, afterRetry(entry)]),
  );
