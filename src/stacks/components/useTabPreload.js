import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';

const FIRST_AFTER_MS = 1200;
const PAUSE_MS = 500;

/**
 * Draws the other tabs one at a time, so that switching is instant. The wait starts
 * again with each `chosen` tab, and nothing is drawn while a screen covers the tabs.
 */
export const useTabPreload = (navigation, chosen) => {
  const [drawn] = useState(() => new Set());

  useFocusEffect(
    useCallback(() => {
      const draw = name => {
        drawn.add(name);
        navigation.preload(name);
      };
      drawn.add(chosen);
      const timers = navigation
        .getState()
        .routeNames.filter(name => !drawn.has(name))
        .map((name, place) =>
          setTimeout(() => draw(name), FIRST_AFTER_MS + place * PAUSE_MS),
        );
      return () => timers.forEach(timer => clearTimeout(timer));
    }, [navigation, drawn, chosen]),
  );
};
