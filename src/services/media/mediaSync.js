import { DAY_MS } from '../../constants/time.js';
import {
  COLLECTIONS,
  SYNCED_COLLECTIONS,
} from '../../rules/collections/index.js';
import { mediaKeysOf } from '../../rules/media.js';

const STATE = 'mediaInUse';
const ABANDONED_MS = 7 * DAY_MS;

// `named` is each collection's {cursor, keys} when it was last read, and
// `settled` is the keys with which the server was last brought in line.
const START = { named: {}, settled: [] };

/** After the records have synced, brings the files in line with what they name. */
export const createMediaSync = (
  { storage, records, ledger, device },
  { files, server, queue },
) => {
  let state;

  const save = async fields => {
    await storage.set(STATE, { ...state, ...fields });
    state = { ...state, ...fields };
  };

  // A collection is read only when it has changed, so an idle sync loads nothing.
  const findNamedKeys = async cursorOf => {
    for (const name of SYNCED_COLLECTIONS.filter(
      each => COLLECTIONS[each].media,
    )) {
      const cursor = cursorOf(name);
      if (
        cursor !== (state.named[name]?.cursor ?? 0) ||
        ledger.collections[name].queue.size > 0
      ) {
        const keys = mediaKeysOf(COLLECTIONS[name], await records.list(name));
        await save({ named: { ...state.named, [name]: { cursor, keys } } });
      }
    }
    return new Set(Object.values(state.named).flatMap(({ keys }) => keys));
  };

  const reviewQueue = async named => {
    for (const [key, { addedAt, isNamed = false }] of queue.entries) {
      if (isNamed !== named.has(key)) {
        await queue.update(key, { isNamed: !isNamed, addedAt: device.now() });
      } else if (
        !isNamed &&
        device.now() - addedAt > ABANDONED_MS &&
        !JSON.stringify(await storage.list('drafts/')).includes(key)
      ) {
        await files.remove(key);
        await queue.set(key, null);
      }
    }
  };

  const settle = async named => {
    const dropped = state.settled.filter(key => !named.has(key));
    if (dropped.length === 0 && named.size === state.settled.length) {
      return;
    }
    const held = new Map((await server.list()).map(file => [file.key, file]));
    for (const key of named) {
      if (held.get(key)?.isDeleted) {
        await server.keep(key);
      } else if (
        !held.has(key) &&
        !queue.entries.has(key) &&
        (await files.read(key))
      ) {
        await queue.set(key, { addedAt: device.now(), isNamed: true });
      }
    }
    // What the server lacks stays in the queue for a while, in case of an Undo.
    for (const key of dropped.filter(each => held.has(each))) {
      await server.remove(key);
      await files.remove(key);
    }
    await save({ settled: [...named] });
  };

  const upload = async key => {
    try {
      const sealed = await files.read(key);
      if (sealed) {
        await server.upload(key, sealed);
      }
      await queue.set(key, null);
    } catch (error) {
      if (!error.isFinal) {
        throw error;
      }
      await queue.update(key, { refusal: error.code });
    }
  };

  return {
    run: async cursorOf => {
      state ??= (await storage.get(STATE)) ?? START;
      const named = await findNamedKeys(cursorOf);
      await reviewQueue(named);
      await settle(named);
      for (const [key, { isNamed, refusal }] of queue.entries) {
        if (isNamed && !refusal) {
          await upload(key);
        }
      }
    },

    startAgain: () => save(START),
  };
};
