import { AWAKE } from '../../constants/listening.js';
import { moveBy, skipFrom } from '../../rules/listening/skip.js';

/**
 * The Player module's work, where there is no native module. It plays one item at
 * a time through `playItem(item, {fromMs, rate, ...listeners})`, which gives its stop.
 */
export const createQueuePlayer = ({ playItem, now }) => {
  const listeners = new Set();
  const finished = [];
  let prefs = { speed: 1, skip: 'verse' };
  let queue = null;
  let place = { index: 0, positionMs: 0 };
  let status = 'idle';
  let error = null;
  let sleep = AWAKE;
  let stopItem = null;

  const readState = () => ({
    status,
    error,
    sleep,
    programme: queue?.programme ?? null,
    item: queue?.items[place.index] ?? null,
    positionMs: place.positionMs,
  });
  const announce = () => listeners.forEach(listener => listener(readState()));
  const isRunning = () => status === 'playing' || status === 'loading';

  const halt = (next, cause = null) => {
    stopItem?.();
    stopItem = null;
    status = next;
    error = cause;
    announce();
  };

  const fallAsleep = () => {
    sleep = AWAKE;
    halt('paused');
  };
  const isSleepDue = () => sleep.at !== null && now() >= sleep.at;

  const begin = () => {
    const item = queue.items[place.index];
    halt('loading');
    stopItem = playItem(item, {
      fromMs: place.positionMs,
      rate: item.kind === 'pause' ? 1 : prefs.speed,
      onProgress: ms => {
        const positionMs = Math.min(Math.round(ms), item.durationMs - 1);
        place = { ...place, positionMs };
        status = 'playing';
        return isSleepDue() ? fallAsleep() : announce();
      },
      onWaiting: () => {
        status = 'loading';
        announce();
      },
      onInterrupted: () => halt('paused'),
      onEnd: () => advance(item),
      onFail: cause => halt('failed', cause),
    });
  };

  const end = () => {
    if (queue.items.at(-1).finishes) {
      finished.push({ programme: queue.programme, at: now() });
    }
    const index = queue.items.length - 1;
    place = { index, positionMs: queue.items[index].durationMs };
    sleep = AWAKE;
    halt('ended');
  };

  const goTo = target => {
    if (!target) {
      return status === 'ended' ? undefined : end();
    }
    place = target;
    return isRunning() ? begin() : halt('paused');
  };

  const advance = item => {
    const next = moveBy(queue, { ...place, positionMs: 0 }, item.durationMs);
    const endsTrack = item.offsetMs + item.durationMs >= item.totalMs;
    if (next && endsTrack && sleep.afterTrack) {
      place = next;
      return fallAsleep();
    }
    return goTo(next);
  };

  return {
    load: async (next, start) => {
      queue = next;
      place = start;
      sleep = isSleepDue() ? AWAKE : sleep;
      begin();
    },
    extend: async (before, after) => {
      queue = { ...queue, items: [...before, ...queue.items, ...after] };
      place = { ...place, index: place.index + before.length };
    },
    play: async () => {
      if (queue && !isRunning()) {
        place = status === 'ended' ? { index: 0, positionMs: 0 } : place;
        sleep = isSleepDue() ? AWAKE : sleep;
        begin();
      }
    },
    pause: async () => isRunning() && halt('paused'),
    stop: async () => {
      queue = null;
      sleep = AWAKE;
      halt('idle');
    },
    seek: async trackMs => {
      if (queue) {
        const nowMs = queue.items[place.index].offsetMs + place.positionMs;
        goTo(moveBy(queue, place, Math.round(trackMs) - nowMs));
      }
    },
    skip: async direction =>
      queue && goTo(skipFrom(queue, place, prefs.skip, direction)),
    setPrefs: async next => {
      const isNewSpeed = next.speed !== prefs.speed;
      prefs = next;
      return isNewSpeed && isRunning() && begin();
    },
    setSleep: async next => {
      sleep = next;
      announce();
    },
    getState: async () => readState(),
    takeFinished: async () => finished.splice(0),
    onState: listener => {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
};
