import pLimit from 'p-limit';
import { createStore } from 'zustand/vanilla';

const AFTER_EDIT_MS = 400;
const IDLE_MS = 30000;
const FIRST_RETRY_MS = 2000;
const LONGEST_RETRY_MS = 300000;

/** Decides when to sync, and tells screens how it is going. */
export const createSyncStore = ({
  device,
  ledger,
  syncEngine,
  inBackground,
}) => {
  const store = createStore(() => ({
    ...syncEngine.summarize(),
    isRunning: false,
    error: null,
  }));
  const oneAtATime = pLimit(1);
  let failures = 0;
  let planNext = () => {};

  const runOnce = async () => {
    store.setState({ isRunning: true });
    const error = await syncEngine.run().then(
      () => null,
      failure => failure,
    );
    failures = error ? failures + 1 : 0;
    store.setState({ ...syncEngine.summarize(), isRunning: false, error });
    planNext(
      error
        ? Math.min(FIRST_RETRY_MS * 2 ** (failures - 1), LONGEST_RETRY_MS)
        : IDLE_MS,
    );
  };

  /** Syncs now. A failure is not thrown; it shows in the state. */
  const run = () => oneAtATime(runOnce);

  inBackground(() => {
    const timers = {};
    const plan = (name, delay) => {
      clearTimeout(timers[name]);
      timers[name] = setTimeout(() => oneAtATime.pendingCount || run(), delay);
    };
    planNext = delay => plan('next', delay);
    planNext(0);
    const stopWaking = device.onWake(() => planNext(0));
    const stopWatching = ledger.subscribe(({ collection, origin }) => {
      if (origin === 'local' && ledger.collections[collection].queue.size > 0) {
        store.setState(syncEngine.summarize());
        plan('edit', AFTER_EDIT_MS);
      }
    });
    return () => {
      planNext = () => {};
      Object.values(timers).forEach(timer => clearTimeout(timer));
      stopWaking();
      stopWatching();
    };
  });

  return {
    ...store,
    run,
    retry: async () => {
      await oneAtATime(syncEngine.forgetFailures);
      await run();
    },
  };
};
