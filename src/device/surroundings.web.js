import { Refusal } from '../rules/Refusal.js';

// Long enough for a page that is being reloaded to let go.
const LOCK_WAIT_MS = 1500;

export const serverUrl = window.location.origin;

// Chromium on Linux can report a POSIX name, such as "en-US@posix".
export const getLocale = () => navigator.language.split('@')[0];

export const onWake = listener => {
  const onVisible = () => document.hidden || listener();
  document.addEventListener('visibilitychange', onVisible);
  window.addEventListener('online', listener);
  return () => {
    document.removeEventListener('visibilitychange', onVisible);
    window.removeEventListener('online', listener);
  };
};

let isClaimed = false;

/** Two tabs would each keep their own queue over one store, so only one may run. */
export const claimDevice = async () => {
  if (!window.isSecureContext) {
    throw new Refusal('errors.needsHttps');
  }
  isClaimed ||= await new Promise((resolve, reject) => {
    const holdForGood = () => new Promise(() => resolve(true));
    navigator.locks
      .request(
        'streamside',
        { signal: AbortSignal.timeout(LOCK_WAIT_MS) },
        holdForGood,
      )
      .catch(() => reject(new Refusal('errors.otherTab')));
  });
  navigator.storage.persist?.();
};
