import { dequal } from 'dequal/lite';
import { createStore } from 'zustand/vanilla';
import { Refusal } from '../rules/Refusal.js';
import { blockRules } from '../rules/collections/focus.js';
import { checkRule } from '../rules/focus/blockRule.js';
import {
  NO_BLOCKING,
  buildTimetable,
  newGrant,
  nextCheckAfter,
  phaseAt,
} from '../rules/focus/timetable.js';
import { createHandOver } from '../services/handOver.js';

const SHIELD_STRINGS = ['title', 'text', 'earn', 'close'];

/**
 * State: the `rule`, the last `grant`, the `system` that blocks (screenTime or
 * accessibility), its `permission` (null until known, undetermined, granted, denied
 * or unavailable) and the `phase` (open, break or blocked).
 */
export const openFocusStore = async account => {
  const { device, records, habits, i18n, background, onClose } = account;
  const [[savedRule], [savedGrant]] = await Promise.all([
    records.list('blockRules'),
    records.list('breakGrants'),
  ]);
  const store = createStore(() => ({
    rule: savedRule ?? blockRules.defaults,
    grant: savedGrant ?? null,
    system: null,
    permission: null,
    phase: 'open',
  }));
  let handed = null;
  let timer;
  let stopWatching;

  const timetableWith = changes =>
    buildTimetable({
      ...store.getState(),
      ...changes,
      habits: habits.getState(),
      strings: Object.fromEntries(
        SHIELD_STRINGS.map(name => [name, i18n.t(`focus.shield.${name}`)]),
      ),
    });

  const showPhase = () => {
    const isAllowed = store.getState().permission === 'granted';
    const timetable = isAllowed ? timetableWith() : NO_BLOCKING;
    const now = device.now();
    store.setState({ phase: phaseAt(timetable, now) });
    clearTimeout(timer);
    if (background && timetable.enabled) {
      timer = setTimeout(showPhase, nextCheckAfter(timetable, now) - now);
    }
  };

  const hand = async timetable => {
    const { permission } = store.getState();
    if (!dequal(handed, { timetable, permission })) {
      handed = null;
      await (await device.loadBlocker()).setTimetable(timetable);
      handed = { timetable, permission };
    }
  };

  const update = async () => {
    const blocker = await device.loadBlocker();
    stopWatching ??= blocker.onPermissionChange(refreshQuietly);
    store.setState({
      permission: await blocker.getPermission(),
      system: blocker.system,
    });
    showPhase();
    await hand(timetableWith());
  };

  const { inTurn, refresh, refreshQuietly } = createHandOver(account, {
    update,
    // Nobody could finish a habit from the sign-in screen.
    clear: () => hand(NO_BLOCKING),
  });
  habits.subscribe(refreshQuietly);
  onClose(() => {
    clearTimeout(timer);
    stopWatching?.();
  });

  // The phone takes a change first, so the app never shows what is not enforced.
  const commit = async (field, collection, value) => {
    try {
      await hand(timetableWith({ [field]: value })).catch(cause => {
        throw new Refusal('focus.errors.notArmed', undefined, { cause });
      });
      store.setState({ [field]: await records.save(collection, value) });
    } finally {
      await update().catch(() => {});
    }
  };

  const saveRule = fields =>
    inTurn(() =>
      commit('rule', 'blockRules', { ...store.getState().rule, ...fields }),
    );

  /** Asks the system where needed, and refuses unless blocking is then allowed. */
  const askPermission = async () => {
    if (store.getState().permission !== 'granted') {
      const blocker = await device.loadBlocker();
      store.setState({ permission: await blocker.requestPermission() });
      refreshQuietly();
    }
    if (store.getState().permission !== 'granted') {
      throw new Refusal('focus.errors.notAllowed');
    }
  };

  return {
    ...store,
    refresh,
    askPermission,

    /** Saves the choices and turns blocking on. Without permission it stays off. */
    turnOn: async choices => {
      checkRule({ ...store.getState().rule, ...choices });
      await askPermission();
      await saveRule({ ...choices, enabled: true });
    },

    turnOff: () => saveRule({ enabled: false }),

    startBreak: () =>
      inTurn(() => {
        showPhase();
        const { phase, rule } = store.getState();
        if (phase !== 'blocked') {
          throw new Refusal(`focus.errors.noBreak.${phase}`);
        }
        return commit('grant', 'breakGrants', newGrant(rule, device.now()));
      }),
  };
};
