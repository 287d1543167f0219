import { useEffect } from 'react';

const PAUSE_MS = 600;

/** Draws the other tabs one at a time once the first is up, so that switching is instant. */
export const useTabPreload = navigation => {
  useEffect(() => {
    const timers = navigation
      .getState()
      .routes.map(({ name }, place) =>
        setTimeout(
          () =>
            navigation.getState().index === place || navigation.preload(name),
          (place + 1) * PAUSE_MS,
        ),
      );
    return () => timers.forEach(timer => clearTimeout(timer));
  }, [navigation]);
};
