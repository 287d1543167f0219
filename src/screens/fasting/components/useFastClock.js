import { SECOND_MS } from '../../../constants/time.js';
import { useApp } from '../../../context/AppContext';
import { useSecondsUntil, useTicking } from '../../../context/useTicking.js';
import {
  fastAt,
  lengthOf,
  sortFasts,
} from '../../../rules/fasting/timeline.js';

/** The milliseconds `left` of a running fast, and its `progress` from 0 to 1. */
export const useCountdown = fast => {
  const left = useSecondsUntil(Date.parse(fast.endsAt)) * SECOND_MS;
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
  useTicking(now =>
    open
      .map(fast => fastAt(fast, now))
      .map(({ startsAt, phase }) => startsAt + phase)
      .join(),
  );
  return sortFasts(fasts, clock.now());
};
