import { useEffect } from 'react';
import { Easing, useSharedValue, withTiming } from 'react-native-reanimated';
import { MOTION_MS } from '../../constants/tokens.js';

/** A shared value from 0 to 1 that eases to each new `progress`. */
export const useFill = progress => {
  const target = Math.min(Math.max(progress || 0, 0), 1);
  const fill = useSharedValue(target);
  useEffect(() => {
    fill.set(
      withTiming(target, {
        duration: MOTION_MS.fill,
        easing: Easing.out(Easing.cubic),
      }),
    );
  }, [fill, target]);
  return fill;
};
