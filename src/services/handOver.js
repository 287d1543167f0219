import pLimit from 'p-limit';

/**
 * Keeps up to date something that the system holds for the app, such as waiting
 * reminders. `update` runs at the start, on each return to the app, on a change
 * of language and when asked. `clear` runs once the user is signed out.
 */
export const createHandOver = (
  { device, i18n, session, inBackground, onClose },
  { update, clear = () => {} },
) => {
  const inTurn = pLimit(1);
  let waiting = null;
  let isClosed = false;

  // Calls that come while one still waits its turn share it.
  const refresh = () =>
    (waiting ??= inTurn(() => {
      waiting = null;
      return isClosed ? undefined : update();
    }));
  // What fails here is tried again at the next occasion.
  const refreshQuietly = () => {
    refresh().catch(() => {});
  };

  i18n.on('languageChanged', refreshQuietly);
  const stopWaking = device.onWake(refreshQuietly);
  inBackground(refreshQuietly);

  onClose(() => {
    isClosed = true;
    stopWaking();
    i18n.off('languageChanged', refreshQuietly);
    const stopWatching = session.subscribe(({ account }) => {
      if (!account) {
        stopWatching();
        inTurn(clear).catch(() => {});
      }
    });
  });

  return { inTurn, refresh, refreshQuietly };
};
