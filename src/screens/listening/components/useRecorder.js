import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { LIMITS } from '../../../constants/limits.js';
import { MINUTE_MS } from '../../../constants/time.js';
import { startRecording } from '../../../device/recorder';

const LOOK_EVERY_MS = 200;
export const LONGEST_MS = LIMITS.recordingMinutes * MINUTE_MS;

const discard = take => take?.discard().catch(() => {});

/**
 * Makes one `take` at a time, which is not yet sealed and so is deleted when another
 * replaces it or the screen closes. `elapsedMs` is null unless it is recording.
 */
export const useRecorder = () => {
  const session = useRef(null);
  const [elapsedMs, setElapsedMs] = useState(null);
  const [take, setTake] = useState(null);
  const [error, setError] = useState(null);
  const isRecording = elapsedMs !== null;

  const start = async () => {
    if (session.current) {
      return;
    }
    const current = (session.current = { opening: startRecording() });
    try {
      await current.opening;
      current.startedAt = Date.now();
      setError(null);
      setTake(null);
      setElapsedMs(0);
    } catch (failure) {
      session.current = null;
      setError(failure);
    }
  };

  const stop = () => {
    const { opening, startedAt } = session.current ?? {};
    const durationMs = Math.min(Date.now() - startedAt, LONGEST_MS);
    session.current = null;
    setElapsedMs(null);
    opening
      ?.then(finish => finish())
      .then(made => setTake({ ...made, durationMs }), setError);
  };

  const look = useEffectEvent(() => {
    const ms = Date.now() - session.current?.startedAt;
    return ms < LONGEST_MS ? setElapsedMs(ms) : stop();
  });
  useEffect(() => {
    const timer = isRecording
      ? setInterval(() => look(), LOOK_EVERY_MS)
      : undefined;
    return () => clearInterval(timer);
  }, [isRecording]);

  useEffect(() => () => discard(take), [take]);
  useEffect(
    () => () =>
      session.current?.opening.then(finish => finish()).then(discard, () => {}),
    [],
  );

  return {
    take,
    error,
    elapsedMs,
    isRecording,
    start,
    stop,
    clear: () => setTake(null),
  };
};
