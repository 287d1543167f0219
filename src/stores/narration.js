import pLimit from 'p-limit';
import { createStore } from 'zustand/vanilla';
import { Refusal } from '../rules/Refusal.js';
import { narrationReply } from '../rules/api/narration.js';
import {
  chapterOfFile,
  listNarrations,
} from '../rules/listening/narrations.js';
import { setInList } from '../rules/lists.js';
import { withPass } from '../rules/packs/withPass.js';

const LIST_TIMEOUT_MS = 4000;
const DOWNLOADS_AT_ONCE = 3;

/**
 * Recorded Bibles. State, by narration: the files that the server has `offered` and
 * those `downloaded`. `downloading` lists the books on their way, as "id/BOOK".
 */
export const createNarrationStore = ({ backend, storage, library, device }) => {
  const store = createStore(() => ({
    offered: {},
    downloaded: {},
    downloading: [],
  }));
  const inTurn = pLimit(DOWNLOADS_AT_ONCE);
  let passes = {};
  let loading = null;
  let refreshing = null;

  const sourceOf = (id, name) => ({
    uri: withPass(`${backend.serverUrl}/narration/${id}/${name}`, passes[id]),
    file: `${id}/${name}`,
  });

  const readDownloaded = async id => {
    const names = (await device.audioFiles.list(id)).filter(chapterOfFile);
    store.setState(({ downloaded }) => ({
      downloaded: { ...downloaded, [id]: names },
    }));
  };

  const adopt = async narrations => {
    const byId = field =>
      Object.fromEntries(narrations.map(each => [each.id, each[field]]));
    await Promise.all(narrations.map(({ id }) => readDownloaded(id)));
    passes = byId('pass');
    store.setState({ offered: byId('files') });
  };

  /** Asks the server what it has, and fetches the timings for the Bibles on this device. */
  const refresh = async () => {
    const { narrations } = await backend.call('get', '/narration', {
      reply: narrationReply,
      timeout: LIST_TIMEOUT_MS,
    });
    await adopt(narrations);
    await storage.set('narrations', narrations);
    for (const { id, translation } of narrations) {
      const { installed } = library.getState();
      if (installed[translation] && !installed[id]) {
        await library.download(id);
      }
    }
  };

  const loadSaved = async () => {
    const saved = await storage.get('narrations');
    await adopt(saved ?? []);
    return saved;
  };

  // Only the very first use waits for the server. Offline, what is known will do.
  const list = async () => {
    const saved = await (loading ??= loadSaved());
    refreshing ??= refresh().catch(() => {
      refreshing = null;
    });
    await (saved ?? refreshing);
    return listNarrations(library.getState().installed, store.getState());
  };

  const setDownloading = (key, isOn) =>
    store.setState(({ downloading }) => ({
      downloading: setInList(downloading, key, isOn),
    }));

  return {
    ...store,
    sourceOf,
    refresh,
    list,

    /** Fetches a book's missing chapters. After a failure or a stop, it goes on from there. */
    download: async (id, { book, files }) => {
      const key = `${id}/${book}`;
      const fetchFile = async ({ name, bytes }) => {
        const { downloading, downloaded } = store.getState();
        if (downloading.includes(key) && !downloaded[id].includes(name)) {
          await device.audioFiles.download({ ...sourceOf(id, name), bytes });
          await readDownloaded(id);
        }
      };
      setDownloading(key, true);
      try {
        await inTurn.map(files, fetchFile);
      } catch (cause) {
        throw new Refusal('listening.errors.download', undefined, { cause });
      } finally {
        setDownloading(key, false);
      }
    },

    stopDownload: (id, { book }) => setDownloading(`${id}/${book}`, false),

    removeDownload: async (id, { files }) => {
      for (const { name } of files) {
        await device.audioFiles.remove(sourceOf(id, name).file);
      }
      await readDownloaded(id);
    },
  };
};
