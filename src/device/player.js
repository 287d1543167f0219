import { NativeEventEmitter, NativeModules } from 'react-native';

const { StreamsidePlayer } = NativeModules;

// Swift leaves out what has no value.
const readState = json => {
  const state = JSON.parse(json);
  return {
    programme: null,
    item: null,
    error: null,
    ...state,
    sleep: { at: null, ...state.sleep },
  };
};

/** The native player, which carries on without JavaScript. */
export const player = {
  load: (queue, { index, positionMs }) =>
    StreamsidePlayer.load(JSON.stringify(queue), index, positionMs),
  extend: (before, after) =>
    StreamsidePlayer.extend(JSON.stringify(before), JSON.stringify(after)),
  play: () => StreamsidePlayer.play(),
  pause: () => StreamsidePlayer.pause(),
  stop: () => StreamsidePlayer.stop(),
  seek: trackMs => StreamsidePlayer.seek(trackMs),
  skip: direction => StreamsidePlayer.skip(direction),
  setPrefs: prefs => StreamsidePlayer.setPrefs(JSON.stringify(prefs)),
  setSleep: sleep => StreamsidePlayer.setSleep(JSON.stringify(sleep)),
  getState: async () => readState(await StreamsidePlayer.getState()),
  takeFinished: async () => JSON.parse(await StreamsidePlayer.takeFinished()),
  onState: listener => {
    const subscription = new NativeEventEmitter(StreamsidePlayer).addListener(
      'onPlayerState',
      json => listener(readState(json)),
    );
    return () => subscription.remove();
  },
};

/** What CarPlay and Android Auto offer, kept on disk for when the car starts the app. */
export const car = {
  storeQueue: (name, queue) =>
    StreamsidePlayer.storeQueue(name, JSON.stringify(queue)),
  /** Also deletes the stored queues that the catalog does not name. */
  setCatalog: catalog => StreamsidePlayer.setCatalog(JSON.stringify(catalog)),
};
