import { useCallback, useState } from 'react';
import { useSpareMoments } from '../../context/useSpareMoments.js';

const FIRST_AFTER_MS = 1200;

/** Draws the tabs other than the `chosen` one ahead of time, so that switching is instant. */
export const useTabPreload = (navigation, chosen) => {
  const [drawn] = useState(() => new Set());

  const listJobs = useCallback(() => {
    drawn.add(chosen);
    return navigation
      .getState()
      .routeNames.filter(name => !drawn.has(name))
      .map(name => () => {
        drawn.add(name);
        navigation.preload(name);
      });
  }, [navigation, drawn, chosen]);

  useSpareMoments(listJobs, FIRST_AFTER_MS);
};
