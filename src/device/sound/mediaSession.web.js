import { secondsOf } from '../../rules/listening/skip.js';

const ARTWORK = [{ src: '/icon-512.png', sizes: '512x512', type: 'image/png' }];
const PLAYBACK_STATES = {
  idle: 'none',
  loading: 'playing',
  playing: 'playing',
};

const session = navigator.mediaSession;

/** Gives the lock screen's and the headset's buttons to the player. */
export const offerControls = (player, { skip }) => {
  const back = () => player.skip(-1);
  const forward = () => player.skip(1);
  const handlers = {
    play: player.play,
    pause: player.pause,
    stop: player.stop,
    seekto: ({ seekTime }) => player.seek(seekTime * 1000),
    previoustrack: back,
    nexttrack: forward,
    seekbackward: secondsOf(skip) && back,
    seekforward: secondsOf(skip) && forward,
  };
  Object.entries(handlers).forEach(([action, handler]) =>
    session?.setActionHandler(action, handler),
  );
};

let shown = {};

/** Every jump passes through a change of status; between them the browser keeps time. */
export const showNowPlaying = ({ status, item, positionMs }, { speed }) => {
  if (!session || (status === 'playing' && shown.status === status)) {
    return;
  }
  if (item?.title !== shown.item?.title) {
    session.metadata =
      item &&
      new MediaMetadata({
        title: item.title,
        artist: item.subtitle,
        artwork: ARTWORK,
      });
  }
  session.playbackState = PLAYBACK_STATES[status] ?? 'paused';
  if (item) {
    session.setPositionState({
      duration: item.totalMs / 1000,
      position: (item.offsetMs + positionMs) / 1000,
      playbackRate: item.kind === 'pause' ? 1 : speed,
    });
  }
  shown = { status, item };
};
