import { createStore } from 'zustand/vanilla';
import { Refusal } from '../rules/Refusal.js';
import { createDownloader } from '../services/library/downloader.js';
import { followLanguage } from '../services/library/firstBible.js';
import { createInstaller } from '../services/library/installer.js';
import { createPackReader } from '../rules/packs/packReader.js';

/** The packs on this device, shared by every account on it. */
export const openLibraryStore = async app => {
  const { device, deviceStorage, connect } = app;
  const { packFiles } = device;
  const installed = (await deviceStorage.get('packs')) ?? {};
  const store = createStore(() => ({
    installed,
    transfers: {},
    isUnpacking: false,
  }));
  const installer = createInstaller({ store, packFiles, deviceStorage });
  const getServer = () => {
    const { account, serverUrl } = app.session.getState();
    return account?.backend ?? connect(serverUrl);
  };

  const findEntry = async id => {
    const entry = await installer.waitFor(id);
    if (!entry) {
      throw new Refusal('errors.packMissing');
    }
    return entry;
  };

  return {
    ...store,
    ...createPackReader({ packFiles, findEntry }),
    ...createDownloader({ store, packFiles, installer, getServer }),
    installBundled: installer.installBundled,
    remove: id => installer.replace(id, null),

    /** Begins the background work, and gives the function that stops it. */
    start: () => {
      installer.installBundled();
      return followLanguage(app);
    },
  };
};
