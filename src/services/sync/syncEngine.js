import { EPOCH_HEADER } from '../../constants/api.js';
import { headsReply, restoredReply } from '../../rules/api/sync.js';
import { SYNCED_COLLECTIONS } from '../../rules/collections/index.js';
import { openProgress } from './progress.js';
import { pull } from './pull.js';
import { push } from './push.js';
import { requeueLost, requeueRefused } from './requeue.js';
import { createWire } from './wire.js';

/** One round of sync: send the queue, then pull what is new. Run one at a time. */
export const openSyncEngine = async ({ storage, ledger, backend, sealer }) => {
  const progress = await openProgress(storage);
  const laterSteps = [];
  const restoreSteps = [];
  const firstSteps = [];
  let serverEpoch;

  const call = (method, url, options) =>
    backend.call(method, url, {
      headers: { [EPOCH_HEADER]: progress.epoch() },
      ...options,
      onHeaders: headers => {
        serverEpoch = headers[EPOCH_HEADER];
      },
    });

  const lanes = SYNCED_COLLECTIONS.map(name => {
    const collection = ledger.collections[name];
    return {
      ledger,
      collection,
      wire: createWire(collection, sealer),
      progress,
      call,
    };
  });

  const readHeads = async () =>
    (await call('get', '/sync', { reply: headsReply })).collections;

  const exchange = async () => {
    for (const step of firstSteps) {
      await step();
    }
    if (!progress.epoch()) {
      await readHeads();
      await progress.startEpoch(serverEpoch);
    }
    const ready = lanes.filter(({ wire }) => wire.isReady());
    for (const lane of ready) {
      await push(lane);
    }
    const heads = await readHeads();
    for (const lane of ready) {
      const { name } = lane.collection;
      if (heads[name] > progress.of(name).cursor) {
        await pull(lane);
      }
    }
    if (!progress.hasPulled()) {
      await progress.finishFirstPull();
    }
    for (const step of laterSteps) {
      await step.run(name => progress.of(name).cursor);
    }
  };

  // The new epoch is taken last, so a kill on the way starts this again.
  const followRestore = async () => {
    const { rev } = await call('get', '/sync/restored', {
      headers: {},
      params: { epoch: progress.epoch() },
      reply: restoredReply,
    });
    for (const { collection } of lanes) {
      await ledger.inTurn(requeueLost, ledger, collection, rev);
    }
    for (const step of restoreSteps) {
      await step();
    }
    await progress.startEpoch(serverEpoch);
  };

  const unreadableIds = () =>
    SYNCED_COLLECTIONS.flatMap(name => progress.of(name).unreadable);

  return {
    unreadableIds,
    epoch: progress.epoch,

    run: async () => {
      try {
        await exchange();
      } catch (error) {
        if (error.code !== 'epochChanged') {
          throw error;
        }
        await followRestore();
        await exchange();
      }
    },

    /** Gives what was refused, and what would not open, another try in the next round. */
    forgetFailures: async () => {
      for (const { collection } of lanes) {
        await ledger.inTurn(requeueRefused, collection);
        const { unreadable } = progress.of(collection.name);
        if (unreadable.length > 0) {
          await progress.advance(collection.name, { cursor: 0, unreadable });
        }
      }
      for (const step of laterSteps) {
        await step.retry();
      }
    },

    /** Adds something that must succeed before a round sends anything. */
    onRun: step => firstSteps.push(step),

    /** Adds `{run, pending, retry}`: a queue of its own that follows the records. */
    addStep: step => laterSteps.push(step),

    /** Adds something to send again after the server is restored from a backup. */
    onRestore: step => restoreSteps.push(step),

    summarize: () => {
      const entries = [
        ...lanes.flatMap(({ collection }) => [...collection.queue.values()]),
        ...laterSteps.flatMap(step => step.pending()),
      ];
      const refused = entries.filter(entry => entry.refusal).length;
      return {
        hasPulled: progress.hasPulled(),
        waiting: entries.length - refused,
        refused,
        refusal: entries.find(entry => entry.refusal)?.refusal,
        unreadable: unreadableIds().length,
      };
    },
  };
};
