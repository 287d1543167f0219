import { useEffect, useState } from 'react';
import { useApp } from '../../context/AppContext';

const LOOK_EVERY_MS = 250;

const secondsUntil = (end, device) =>
  Math.max(Math.ceil((end - device.now()) / 1000), 0);

/** Counts down to `end`, in milliseconds. */
export const useSecondsUntil = end => {
  const { device } = useApp();
  const [seconds, setSeconds] = useState(() => secondsUntil(end, device));
  useEffect(() => {
    const timer = setInterval(
      () => setSeconds(secondsUntil(end, device)),
      LOOK_EVERY_MS,
    );
    return () => clearInterval(timer);
  }, [end, device]);
  return seconds;
};
