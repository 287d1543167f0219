import { Refusal } from '../../rules/Refusal.js';

// A store with no version is at 1, and each step takes it one further. A step is
// `async storage => {}`. It must be safe to run again, since a kill can cut it
// short, and is never edited once it is released.
const STEPS = [];

/** Brings an account's store on this device up to the layout that this app reads. */
export const migrateStorage = async (storage, steps = STEPS) => {
  let version = (await storage.get('version')) ?? 1;
  if (version > steps.length + 1) {
    throw new Refusal('account.errors.newerData');
  }
  for (const step of steps.slice(version - 1)) {
    await step(storage);
    await storage.set('version', (version += 1));
  }
};
