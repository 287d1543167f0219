import { registerSW } from 'virtual:pwa-register';

let waiting;

/** Keeps the app available offline. Resolves `apply()` when a new version is ready. */
export const waitForUpdate = () =>
  (waiting ??= new Promise(resolve => {
    const apply = registerSW({ onNeedRefresh: () => resolve(apply) });
  }));
