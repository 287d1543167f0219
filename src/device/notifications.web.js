import { HOUR_MS } from '../constants/time.js';

// A browser cannot wake a closed page, so reminders wait in the page itself.
export const needsOpenApp = true;

const CHECK_EVERY_MS = 15000;
// One that a sleeping computer missed by more than this is dropped.
const STALE_MS = HOUR_MS;

const waiting = new Map();
let timer = null;
let tapListener = null;

export const getPermission = async () => {
  const permission = window.Notification?.permission ?? 'unavailable';
  return permission === 'default' ? 'undetermined' : permission;
};

export const requestPermission = async () =>
  window.Notification?.requestPermission();

const show = ({ id, title, body, screen }) => {
  const options = { body, tag: id, icon: '/icon-192.png' };
  try {
    const notification = new Notification(title, options);
    notification.onclick = () => {
      window.focus();
      notification.close();
      tapListener?.(screen);
    };
  } catch {
    // Phone browsers show notifications only through the service worker.
    navigator.serviceWorker.ready.then(worker =>
      worker.showNotification(title, options),
    );
  }
};

// Timers stand still while a computer sleeps, so the clock is looked at instead.
const showDue = () => {
  for (const reminder of waiting.values()) {
    const lateness = Date.now() - reminder.at;
    if (lateness >= 0) {
      waiting.delete(reminder.id);
      if (lateness < STALE_MS) {
        show(reminder);
      }
    }
  }
  timer = waiting.size > 0 ? setTimeout(showDue, CHECK_EVERY_MS) : null;
};

export const listWaiting = async () => [...waiting.keys()];

export const cancel = async id => waiting.delete(id);

export const schedule = async reminder => {
  waiting.set(reminder.id, reminder);
  timer ??= setTimeout(showDue, CHECK_EVERY_MS);
};

export const onTap = listener => {
  tapListener = listener;
  return () => {
    tapListener = null;
  };
};
