import { utf8fromString } from '@exodus/bytes/utf8.js';
import { v4 as uuid } from 'uuid';
import { SYNC_TIMEOUT_MS } from '../../constants/api.js';
import { LIMITS } from '../../constants/limits.js';
import { pushReply } from '../../rules/api/sync.js';
import {
  afterApplied,
  afterConflict,
  afterRefused,
  afterSending,
} from '../../rules/records/queueEntry.js';
import { BackendError } from '../backend/BackendError.js';
import { acceptRows } from './acceptRows.js';

const BATCH_BYTES = 1000000;

// A change is marked sent before it leaves, so a repeat carries the same changeId.
const takeBatch = async ({ queue, setEntries }, size) => {
  const batch = [...queue]
    .filter(([, entry]) => !entry.refusal)
    .sort(([, a], [, b]) => a.order - b.order)
    .slice(0, size);
  await setEntries(
    batch
      .filter(([, entry]) => !entry.sent)
      .map(([id, entry]) => [id, afterSending(entry, uuid())]),
  );
  return batch.map(([id]) => ({ id, ...queue.get(id).sent }));
};

const settle = async (collection, wire, batch, results) => {
  const resultOf = new Map(results.map(result => [result.changeId, result]));
  const rows = [];
  const entries = batch.map(({ id, changeId, data }) => {
    const entry = collection.queue.get(id);
    const { status, rev, current, reason } = resultOf.get(changeId);
    if (status === 'applied') {
      rows.push({ id, rev, data });
      return [id, afterApplied(entry, rev)];
    }
    const theirs = status === 'conflict' && wire.decode(current);
    if (!theirs) {
      return [id, afterRefused(entry, reason ?? 'unreadable')];
    }
    rows.push(theirs);
    return [id, afterConflict(entry, theirs, collection.definition)];
  });
  // Rows are saved before their changes leave the queue.
  const touched = await acceptRows(collection, rows);
  await collection.setEntries(entries);
  collection.announce(touched, 'server');
};

// As many changes as fit in one request, and always the first.
const encodeSome = (wire, batch) => {
  const changes = [];
  let bytes = 0;
  for (const { changeId, id, baseRev, data } of batch) {
    const change = { changeId, id, baseRev, data: wire.encode(id, data) };
    const size = utf8fromString(JSON.stringify(change)).length;
    if (changes.length > 0 && bytes + size > BATCH_BYTES) {
      break;
    }
    changes.push(change);
    bytes += size;
  }
  return { changes, bytes };
};

const send = async ({ collection, call }, { changes, bytes }) => {
  // A server hangs up on an oversized request, which would look like being offline.
  if (bytes > LIMITS.recordBytes) {
    throw new BackendError('tooLarge', 413);
  }
  const { results } = await call('put', `/sync/${collection.name}`, {
    body: { changes },
    reply: pushReply,
    timeout: SYNC_TIMEOUT_MS,
  });
  return results;
};

/** Sends one collection's queue until only refused changes are left. */
export const push = async lane => {
  const { ledger, collection, wire } = lane;
  let size = LIMITS.changesPerRequest;
  while (collection.queue.size > 0) {
    const taken = await ledger.inTurn(takeBatch, collection, size);
    if (taken.length === 0) {
      return;
    }
    const request = encodeSome(wire, taken);
    const batch = taken.slice(0, request.changes.length);

    let results;
    try {
      results = await send(lane, request);
      size = Math.min(size * 2, LIMITS.changesPerRequest);
    } catch (error) {
      if (!error.isFinal || error.code === 'epochChanged') {
        throw error;
      }
      // Halving gets under a size limit, and finds the one change at fault.
      if (batch.length > 1) {
        size = Math.ceil(batch.length / 2);
        continue;
      }
      results = [
        { changeId: batch[0].changeId, status: 'refused', reason: error.code },
      ];
    }
    await ledger.inTurn(settle, collection, wire, batch, results);
  }
};
