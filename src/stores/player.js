import { dequal } from 'dequal/lite';
import { createStore } from 'zustand/vanilla';
import { AWAKE } from '../constants/listening.js';
import { markAt } from '../rules/listening/items.js';
import { createHeadStart } from '../services/player/headStart.js';
import { logFinished } from '../services/player/logFinished.js';
import { createQueueLoader } from '../services/player/queueLoader.js';
import { readPrefs } from '../services/records/readPrefs.js';

const IDLE = {
  status: 'idle',
  programme: null,
  item: null,
  positionMs: 0,
  error: null,
  sleep: AWAKE,
  ref: null,
  isStandIn: false,
};

export const isRunning = ({ status }) =>
  status === 'playing' || status === 'loading';

export const isActive = ({ status }) => status !== 'idle' && status !== 'ended';

/**
 * The one player. Its state is the platform's (docs/listening.md), with `ref`, the verse
 * or sentence being heard, and `isStandIn` once the device's voice replaces failed audio.
 */
export const createPlayerStore = account => {
  const { device, records, storage } = account;
  const store = createStore(() => IDLE);
  const loader = createQueueLoader(account);
  // False for what was restored from an earlier run, whose queue is built afresh.
  let isLoaded = false;
  let failedParts = [];

  const placeOf = ({ item, ref }) => ({ part: item.part, ref });

  const sendPrefs = async () => {
    const { speed, skip } = await readPrefs(records, 'audioPrefs');
    await device.player.setPrefs({ speed, skip });
  };

  const start = async (programme, place) => {
    failedParts = [];
    await sendPrefs();
    await loader.load(programme, place);
  };

  const show = next => {
    const last = store.getState();
    store.setState(next);
    if (next.item !== last.item || next.ref !== last.ref || !isActive(next)) {
      const { programme, item, positionMs, ref } = next;
      storage
        .set(
          'player',
          isActive(next) ? { programme, item, positionMs, ref } : null,
        )
        .catch(() => {});
    }
  };

  const standIn = async failed => {
    failedParts = [...failedParts, failed.item.part];
    show({ ...failed, status: 'loading', error: null });
    await loader
      .load(failed.programme, placeOf(failed), failedParts)
      .catch(() => show(failed));
  };

  const hear = reported => {
    const last = store.getState();
    const unchanged = (name, value) =>
      dequal(value, last[name]) ? last[name] : value;
    const item = unchanged('item', reported.item);
    // The later items of a long verse have no mark of their own.
    const carried = item?.marks.length === 0 ? last.ref : null;
    const next = {
      ...reported,
      item,
      programme: unchanged('programme', JSON.parse(reported.programme)),
      sleep: unchanged('sleep', reported.sleep),
      ref: (item && markAt(item, reported.positionMs)) ?? carried,
      isStandIn:
        failedParts.length > 0 && (last.isStandIn || item?.kind === 'speech'),
    };
    isLoaded ||= isRunning(next);

    if (
      next.error &&
      item.kind === 'audio' &&
      !failedParts.includes(item.part)
    ) {
      return standIn(next);
    }
    show(next);
    if (next.status === 'ended' && last.status !== 'ended') {
      logFinished(account).catch(() => {});
      // A queue holds some hours of the Bible; the next ones follow from here.
      if (
        next.programme.kind === 'bible' &&
        isRunning(last) &&
        !last.sleep.afterTrack
      ) {
        start(next.programme, { after: item.part }).catch(() => {});
      }
    }
  };

  const restore = async () => {
    const [saved, reported] = await Promise.all([
      storage.get('player'),
      device.player.getState(),
    ]);
    if (isActive(reported)) {
      hear(reported);
    } else if (saved && !isLoaded) {
      store.setState({ ...saved, status: 'paused' });
    }
    await logFinished(account);
  };

  const resume = () => {
    const state = store.getState();
    return isLoaded && !state.error
      ? device.player.play()
      : start(state.programme, placeOf(state));
  };

  const whenWhole = act => async value => {
    await (isLoaded || resume());
    await loader.whenWhole();
    await act(value);
  };

  const stop = async () => {
    loader.cancel();
    await device.player.stop();
  };

  const headStart = createHeadStart(hear);
  const stopHearing = device.player.onState(headStart.report);
  account.onClose(() => {
    stopHearing();
    stop();
  });
  records.subscribe('audioPrefs', sendPrefs);
  account.inBackground(() => {
    restore().catch(() => {});
  });
  if (device.car) {
    account.inBackground(() => {
      const supplying = import('../services/player/car.js').then(
        ({ supplyCar }) => supplyCar(account),
      );
      return () => supplying.then(withdraw => withdraw());
    });
  }

  return {
    ...store,
    /** Plays a programme, such as `{kind: 'bible', translation}`, from a place in it. */
    start: (programme, place) => headStart.run(() => start(programme, place)),
    /** Loads what a first tap would have to wait for. */
    warmUp: () => Promise.all([sendPrefs(), loader.warmUp()]),
    /** A programme's parts and items, without playing it. */
    open: loader.open,
    restore,
    resume,
    stop,
    pause: () => device.player.pause(),
    skip: whenWhole(device.player.skip),
    /** Moves within the present chapter, devotional or verse. */
    seek: whenWhole(device.player.seek),
    choose: prefs => records.save('audioPrefs', prefs),
    tuneRadio: prefs => records.save('radioPrefs', prefs),
    /** `sleep` is `{at}`, `{afterTrack: true}`, or nothing to turn the timer off. */
    setSleep: whenWhole(sleep =>
      device.player.setSleep({ ...AWAKE, ...sleep }),
    ),
  };
};
