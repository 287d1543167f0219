import { createStore } from 'zustand/vanilla';
import { HABIT_SCREENS } from '../constants/habits.js';
import { TABS } from '../constants/routes.js';
import { HOUR_MS } from '../constants/time.js';
import {
  habitReminders,
  pickWaiting,
} from '../rules/reminders/planReminders.js';
import { createHandOver } from '../services/handOver.js';

// Android may hold a reminder back this long to save power.
const LATE_MS = HOUR_MS;

/** State: the `permission` to notify: null until known, undetermined, granted, denied or unavailable. */
export const createRemindersStore = account => {
  const { device, records, habits, i18n } = account;
  const { notifications } = device;
  const store = createStore(() => ({ permission: null }));
  // A force-stop drops Android's alarms but not its list, so each launch sets all anew.
  const setSinceLaunch = new Set();

  const sources = [
    () =>
      habitReminders(habits.getState()).map(({ kind, at }) => ({
        key: `habit/${kind}`,
        kind,
        at,
        title: i18n.t(`habits.names.${kind}`),
        body: i18n.t(`habits.about.${kind}`),
        screen: HABIT_SCREENS[kind] ?? [TABS.today],
      })),
  ];

  const idOf = ({ key, at }) => `${key}/${at}/${i18n.language}`;

  const arrange = async reminders => {
    const waiting = await notifications.listWaiting();
    const now = device.now();
    const wanted = pickWaiting(
      reminders.filter(
        reminder =>
          reminder.at > now - (waiting.includes(idOf(reminder)) ? LATE_MS : 0),
      ),
    );
    const kept = new Set(wanted.map(idOf));

    for (const id of waiting.filter(each => !kept.has(each))) {
      await notifications.cancel(id);
    }
    for (const reminder of wanted) {
      const id = idOf(reminder);
      const isSet = setSinceLaunch.has(id) && waiting.includes(id);
      if (!isSet && reminder.at > device.now()) {
        await notifications.schedule({
          ...reminder,
          id,
          channel: i18n.t('reminders.title'),
        });
        setSinceLaunch.add(id);
      }
    }
  };

  const { refresh, refreshQuietly } = createHandOver(account, {
    update: async () => {
      const permission = await notifications.getPermission();
      store.setState({ permission });
      const asked = permission === 'granted' ? sources : [];
      await arrange((await Promise.all(asked.map(source => source()))).flat());
    },
    clear: () => arrange([]),
  });
  habits.subscribe(refreshQuietly);

  return {
    ...store,
    refresh,

    /** Asks for permission. Call it as the user sets a reminder. */
    ask: async () => {
      await notifications.requestPermission();
      await refresh();
    },

    /**
     * Adds another area's reminders. `source()` gives `[{key, at, title, body, screen}]`,
     * with `at` in milliseconds and `screen` as `[route, params]`. It is asked again
     * whenever one of the `collections` changes. Its words show on the lock screen.
     */
    addSource: (source, collections = []) => {
      sources.push(source);
      collections.forEach(name => records.subscribe(name, refreshQuietly));
    },
  };
};
