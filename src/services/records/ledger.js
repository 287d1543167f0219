import pLimit from 'p-limit';
import { COLLECTIONS } from '../../rules/collections/index.js';
import { createCopies } from './copies.js';
import { migrateStorage } from './migrateStorage.js';

/**
 * What one account has stored: for each collection, the server's copies and the
 * queue of our changes. `records` reads and edits it; `sync` settles it.
 */
export const openLedger = async storage => {
  await migrateStorage(storage);
  const listeners = new Set();
  let lastOrder = 0;

  const openCollection = (name, definition) => {
    const queue = new Map();
    return {
      name,
      definition,
      copies: createCopies(storage, name, definition),
      queue,
      /** Stores `[id, entry]` pairs; a null entry leaves the queue. */
      setEntries: async entries => {
        await storage.setMany(
          entries.map(([id, entry]) => [`queue/${name}/${id}`, entry]),
        );
        entries.forEach(([id, entry]) =>
          entry ? queue.set(id, entry) : queue.delete(id),
        );
      },
      /** `touched` is the data, before and after, of each record that changed. */
      announce: (touched, origin) => {
        const change = {
          collection: name,
          touched: touched.filter(Boolean),
          origin,
        };
        listeners.forEach(listener => listener(change));
      },
    };
  };

  const collections = Object.fromEntries(
    Object.entries(COLLECTIONS).map(([name, definition]) => [
      name,
      openCollection(name, definition),
    ]),
  );
  for (const [key, entry] of await storage.list('queue/')) {
    const [name, id] = key.split('/');
    collections[name]?.queue.set(id, entry);
    lastOrder = Math.max(lastOrder, entry.order);
  }

  return {
    collections,
    // Storage is asynchronous, so each read-then-write takes its turn.
    inTurn: pLimit(1),
    nextOrder: () => ++lastOrder,
    subscribe: listener => {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
};
