import { offerControls, showNowPlaying } from './sound/mediaSession.web';
import { createQueuePlayer } from './sound/queuePlayer.js';

const loadSound = () => import('./sound/prepareItem.web');

const playItem = (item, playing) => {
  let isStopped = false;
  let stop;
  loadSound()
    .then(({ prepareItem }) => prepareItem(item))
    .then(start => {
      stop = isStopped ? undefined : start(playing);
    })
    .catch(() => isStopped || playing.onFail('unplayable'));
  return () => {
    isStopped = true;
    stop?.();
  };
};

const queuePlayer = createQueuePlayer({ playItem, now: () => Date.now() });
let prefs = { speed: 1 };
queuePlayer.onState(state => showNowPlaying(state, prefs));

export const player = {
  ...queuePlayer,
  setPrefs: next => {
    // Prefs come before any queue, which leaves time to fetch the code.
    loadSound().catch(() => {});
    prefs = next;
    offerControls(queuePlayer, prefs);
    return queuePlayer.setPrefs(prefs);
  },
};

// A browser has no car screen.
export const car = null;
