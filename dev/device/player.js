import { createQueuePlayer } from '../../src/device/sound/queuePlayer.js';

/**
 * A player that makes no sound: `listenFor(ms)` passes the time. `voices` are the
 * languages that it speaks, and an address in `brokenAudio` will not play.
 */
export const player = ({ voices = ['en'], time, hasCar = false }) => {
  const brokenAudio = new Set();
  const isBroken = uri => brokenAudio.has(uri?.split('?')[0]);
  const files = new Set();
  const dashboard = { catalog: null, queues: new Map() };
  let now = new Date(time ?? Date.now()).getTime();
  let current = null;

  const playItem = (item, playing) => {
    current = { item, ...playing, ms: playing.fromMs };
    return () => {
      current = null;
    };
  };

  const listenFor = ms => {
    const until = now + ms;
    while (current && now < until) {
      const { item, rate, onProgress, onEnd, onFail } = current;
      const leftMs = (item.durationMs - current.ms) / rate;
      if (item.kind === 'speech' && !voices.includes(item.language)) {
        onFail('noVoice');
      } else if (isBroken(item.uri)) {
        onFail('unplayable');
      } else if (now + leftMs <= until) {
        now += leftMs;
        onEnd();
      } else {
        current.ms += (until - now) * rate;
        now = until;
        onProgress(current.ms);
      }
    }
  };

  return {
    player: createQueuePlayer({ playItem, now: () => now }),
    hasVoice: async language => voices.includes(language),
    car: hasCar
      ? {
          storeQueue: async (name, queue) => dashboard.queues.set(name, queue),
          setCatalog: async catalog => Object.assign(dashboard, { catalog }),
        }
      : null,
    audioFiles: {
      list: async id =>
        [...files]
          .filter(file => file.startsWith(`${id}/`))
          .map(file => file.slice(id.length + 1)),
      download: async ({ uri, file }) => {
        if (isBroken(uri)) {
          throw new Error('The download is not whole');
        }
        files.add(file);
      },
      remove: async file => files.delete(file),
    },
    brokenAudio,
    dashboard,
    listenFor,
  };
};
