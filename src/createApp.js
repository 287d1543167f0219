import { createTranslator } from './localization/translator.js';
import { openAccount } from './openAccount.js';
import { openJsonStorage } from './services/jsonStorage.js';
import { createClockStore } from './stores/clock.js';
import { openInvitesStore } from './stores/invites.js';
import { openLibraryStore } from './stores/library.js';
import { openPreferencesStore } from './stores/preferences.js';
import { createSessionStore } from './stores/session.js';

/**
 * Assembles the app from the device's pieces and `connect(serverUrl)`, the
 * backend client. With `background` off it starts no timers and syncs only when asked.
 */
export const createApp = async ({
  device,
  connect,
  serverUrl,
  background = true,
}) => {
  const deviceStorage = await openJsonStorage(device, 'device');
  const app = { device, deviceStorage, connect, background };

  app.clock = createClockStore(app);
  [app.invites, app.preferences, app.library] = await Promise.all([
    openInvitesStore(app),
    openPreferencesStore(app),
    openLibraryStore(app),
  ]);
  app.i18n = createTranslator(app);
  app.session = createSessionStore({
    ...app,
    defaultServerUrl: serverUrl,
    openAccount: signIn => openAccount(app, signIn),
  });
  await app.session.resume();

  const stopClock = background ? app.clock.start() : undefined;
  const stopLibrary = background ? app.library.start() : undefined;
  app.close = () => {
    stopClock?.();
    stopLibrary?.();
    app.session.getState().account?.close();
  };
  return app;
};
