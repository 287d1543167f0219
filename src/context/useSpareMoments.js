import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';

const PAUSE_MS = 500;

/**
 * Runs the jobs that `listJobs` gives, with pauses between them, from `afterMs` after
 * the screen gains focus until it loses it. A new `listJobs` starts the wait again.
 */
export const useSpareMoments = (listJobs, afterMs) =>
  useFocusEffect(
    useCallback(() => {
      const timers = listJobs().map((job, place) =>
        setTimeout(job, afterMs + place * PAUSE_MS),
      );
      return () => timers.forEach(timer => clearTimeout(timer));
    }, [listJobs, afterMs]),
  );
