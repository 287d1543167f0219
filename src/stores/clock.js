import { createStore } from 'zustand/vanilla';
import { MINUTE_MS } from '../constants/time.js';
import { toDay } from '../rules/days.js';

const timeZone = () => Intl.DateTimeFormat().resolvedOptions().timeZone;

/** The one source of time. `today` rolls over while the app is open. */
export const createClockStore = ({ device }) => {
  const now = () => new Date(device.now());
  const today = () => toDay(now());
  const store = createStore(() => ({ today: today(), hour: now().getHours() }));
  let timer;

  // Looking on every minute also notices a new time zone or a clock that was set.
  const tick = () => {
    clearTimeout(timer);
    const next = { today: today(), hour: now().getHours() };
    const last = store.getState();
    if (next.today !== last.today || next.hour !== last.hour) {
      store.setState(next);
    }
    timer = setTimeout(tick, MINUTE_MS - (device.now() % MINUTE_MS));
  };

  const start = () => {
    tick();
    const stopWatching = device.onWake(tick);
    return () => {
      clearTimeout(timer);
      stopWatching();
    };
  };

  return {
    ...store,
    now,
    today,
    timeZone,
    stamp: () => now().toISOString(),
    start,
  };
};
