import { useSyncExternalStore } from 'react';
import { useApp } from '../../../context/AppContext';
import {
  fastAt,
  lengthOf,
  sortFasts,
} from '../../../rules/fasting/timeline.js';

const SECOND_MS = 1000;

const onEverySecond = listener => {
  const timer = setInterval(listener, SECOND_MS);
  return () => clearInterval(timer);
};

/**
 * What `read(now)` gives, looked up every second. It must be a plain value, and the
 * screen is drawn again only when it changes. Nothing is counted, so sleep and
 * restarts lose no time.
 */
const useEverySecond = read => {
  const { clock } = useApp();
  return useSyncExternalStore(onEverySecond, () => read(clock.now()));
};

/** The milliseconds `left` of a running fast, and its `progress` from 0 to 1. */
export const useCountdown = fast => {
  const seconds = useEverySecond(now =>
    Math.ceil((Date.parse(fast.endsAt) - now) / SECOND_MS),
  );
  const left = Math.max(seconds, 0) * SECOND_MS;
  // In hundredths, so that a ring is not animating all day.
  return {
    left,
    progress: Math.floor(100 * (1 - left / lengthOf(fast))) / 100,
  };
};

/** `sortFasts`, again whenever one of the fasts begins or ends. */
export const useSortedFasts = fasts => {
  const { clock } = useApp();
  const open = fasts.filter(fast => !fast.endedAt);
  useEverySecond(now =>
    open
      .map(fast => fastAt(fast, now))
      .map(({ startsAt, phase }) => startsAt + phase)
      .join(),
  );
  return sortFasts(fasts, clock.now());
};
