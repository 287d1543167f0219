import { useSyncExternalStore } from 'react';
import { SECOND_MS } from '../constants/time.js';
import { useApp } from './AppContext';

// Several looks a second, so that a countdown never seems to skip one.
const LOOK_EVERY_MS = 250;

const onEveryLook = listener => {
  const timer = setInterval(listener, LOOK_EVERY_MS);
  return () => clearInterval(timer);
};

/**
 * What `read(now)` gives as time passes. It must be a plain value, and the screen is
 * drawn again only when it changes. Nothing is counted, so sleep and restarts lose
 * no time.
 */
export const useTicking = read => {
  const { clock } = useApp();
  return useSyncExternalStore(onEveryLook, () => read(clock.now()));
};

/** Counts down to `end`, a time in milliseconds. */
export const useSecondsUntil = end =>
  useTicking(now => Math.max(Math.ceil((end - now) / SECOND_MS), 0));
