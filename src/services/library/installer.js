import pLimit from 'p-limit';
import { pickTranslation } from '../../rules/bible/translations.js';

// Small packs, then the Bible that the Reader opens on, then the other Bibles.
const inOrderOfNeed = entries => {
  const first = pickTranslation(
    Object.fromEntries(entries.map(entry => [entry.id, entry])),
  );
  const rank = ({ id, kind }) => (kind === 'bible') * (id === first ? 1 : 2);
  return [...entries].sort((a, b) => rank(a) - rank(b));
};

/** Keeps the list of installed packs, and installs those that come with the app. */
export const createInstaller = ({ store, packFiles, deviceStorage }) => {
  const entryOf = id => store.getState().installed[id];
  const inTurn = pLimit(1);
  let unpacking = null;

  // The list changes only once a new file is whole, so an install is atomic.
  const replace = (id, entry) =>
    inTurn(async () => {
      const { [id]: earlier, ...installed } = store.getState().installed;
      if (entry) {
        installed[id] = { bundledVersion: earlier?.bundledVersion, ...entry };
      }
      await deviceStorage.set('packs', installed);
      store.setState({ installed });
      if (earlier && earlier.file !== entry?.file) {
        await packFiles.remove(earlier.file);
      }
    });

  const unpack = async () => {
    store.setState({ isUnpacking: true });
    for (const entry of inOrderOfNeed(await packFiles.listBundled())) {
      const { version, bundledVersion } = entryOf(entry.id) ?? {};
      // An update from the server stands until the app brings a newer bundle.
      if (bundledVersion !== entry.version) {
        if (version !== entry.version) {
          await packFiles.copyBundled(entry);
        }
        await replace(entry.id, { ...entry, bundledVersion: entry.version });
      }
    }
  };

  /** What fails here is tried again on first use. */
  const installBundled = () =>
    (unpacking ??= unpack()
      .catch(() => {})
      .finally(() => {
        unpacking = null;
        store.setState({ isUnpacking: false });
      }));

  /** Resolves a pack's entry as soon as it is unpacked, or undefined if it never is. */
  const waitFor = id =>
    entryOf(id) ??
    new Promise(resolve => {
      const finish = () => {
        stop();
        resolve(entryOf(id));
      };
      const stop = store.subscribe(() => entryOf(id) && finish());
      installBundled().then(finish);
    });

  return { replace, installBundled, waitFor };
};
