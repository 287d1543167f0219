import { createStore } from 'zustand/vanilla';
import { Refusal } from '../rules/Refusal.js';
import { createPackReader } from '../services/library/packReader.js';

/** The packs on this device, shared by every account on it. */
export const openLibraryStore = async ({
  device: { packFiles },
  deviceStorage,
}) => {
  const saved = (await deviceStorage.get('packs')) ?? {};
  const store = createStore(() => ({ installed: saved }));
  const entryOf = id => store.getState().installed[id];
  let installing = null;

  // The list changes only once the new file is whole, so an install is atomic.
  const adopt = async entry => {
    const earlier = entryOf(entry.id);
    const installed = { ...store.getState().installed, [entry.id]: entry };
    await deviceStorage.set('packs', installed);
    store.setState({ installed });
    if (earlier) {
      await packFiles.remove(earlier.file);
    }
  };

  const copyBundled = async () => {
    for (const entry of await packFiles.listBundled()) {
      if (entryOf(entry.id)?.version !== entry.version) {
        await packFiles.copyBundled(entry);
        await adopt(entry);
      }
    }
  };

  /** Installs the packs that come with the app. What fails is tried again on first use. */
  const installBundled = () =>
    (installing ??= copyBundled()
      .catch(() => {})
      .finally(() => {
        installing = null;
      }));

  const findEntry = async id => {
    if (!entryOf(id)) {
      await installBundled();
    }
    if (!entryOf(id)) {
      throw new Refusal('errors.packMissing');
    }
    return entryOf(id);
  };

  return {
    ...store,
    ...createPackReader({ packFiles, findEntry }),
    installBundled,
  };
};
