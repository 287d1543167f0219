import { dequal } from 'dequal/lite';
import { mergeRecord } from './merge.js';

// A record's place in the queue: {order, sent?, waiting?, refusal?}. `sent` has
// left, or may have, and never changes again; later edits fold into `waiting`.
// A change is {baseRev, base, data, outdates?}. Each step below gives the next
// entry, or null once nothing is left to send.

export const newestData = entry => (entry.waiting ?? entry.sent).data;

export const afterEdit = (entry, { copy, data, order }) => {
  if (!entry) {
    return {
      order,
      waiting: { baseRev: copy?.rev ?? 0, base: copy?.data ?? null, data },
    };
  }
  const { baseRev, base, outdates } = entry.waiting ?? entry.sent;
  return {
    order: entry.order,
    sent: entry.refusal ? undefined : entry.sent,
    waiting: { baseRev, base, outdates, data },
  };
};

/** The data's base is gone, but it came after whatever the server has up to `keptRev`. */
export const afterRestore = ({ data, order, keptRev }) => ({
  order,
  waiting: { baseRev: 0, base: null, outdates: keptRev, data },
});

export const afterSending = (entry, changeId) => ({
  order: entry.order,
  sent: { ...entry.waiting, changeId },
});

export const afterApplied = ({ order, sent, waiting }, rev) =>
  waiting
    ? { order, waiting: { baseRev: rev, base: sent.data, data: waiting.data } }
    : null;

export const afterConflict = (entry, current, definition) => {
  const { base, outdates } = entry.sent;
  const data = mergeRecord(definition, {
    base: current.rev <= outdates ? current.data : base,
    ours: newestData(entry),
    theirs: current.data,
  });
  return dequal(data, current.data)
    ? null
    : {
        order: entry.order,
        waiting: { baseRev: current.rev, base: current.data, data },
      };
};

export const afterRefused = ({ order, sent, waiting }, refusal) =>
  waiting ? { order, waiting } : { order, sent, refusal };

export const afterRetry = ({ order, sent }) => ({ order, sent });
