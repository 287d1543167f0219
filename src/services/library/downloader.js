import { Refusal } from '../../rules/Refusal.js';
import { packsReply } from '../../rules/api/packs.js';
import { withPass } from '../../rules/packs/withPass.js';

/** Downloads packs from the server. `transfers` holds each one's `progress` or `error`. */
export const createDownloader = ({
  store,
  packFiles,
  installer,
  getServer,
}) => {
  const running = new Map();

  const report = (id, transfer) =>
    store.setState(({ transfers }) => ({
      transfers: { ...transfers, [id]: transfer },
    }));

  const readCatalog = signal =>
    getServer().call('get', '/packs', { reply: packsReply, signal });

  const transfer = async (id, signal) => {
    const offer = (await readCatalog(signal)).packs.find(
      pack => pack.id === id,
    );
    if (!offer) {
      throw new Refusal('library.notOffered');
    }
    const { pass, ...entry } = offer;
    const isInstalled = () =>
      store.getState().installed[id]?.file === entry.file;
    if (isInstalled()) {
      return;
    }
    try {
      const sha256 = await packFiles.download(entry.file, {
        url: withPass(`${getServer().serverUrl}/packs/${entry.file}`, pass),
        signal,
        onProgress: bytes =>
          running.has(id) && report(id, { progress: bytes / entry.bytes }),
      });
      if (sha256 !== entry.sha256) {
        throw new Refusal('library.damaged');
      }
      if (!signal.aborted) {
        await installer.replace(id, entry);
      }
    } finally {
      if (!isInstalled()) {
        await packFiles.remove(entry.file);
      }
    }
  };

  const run = async (id, signal) => {
    report(id, { progress: 0 });
    const error = await transfer(id, signal).catch(cause =>
      cause instanceof Refusal
        ? cause
        : new Refusal('library.interrupted', {}, { cause }),
    );
    running.delete(id);
    if (error && !signal.aborted) {
      report(id, { error });
      throw error;
    }
    report(id, undefined);
  };

  /** Installs or updates a pack. It resolves without installing if it is cancelled. */
  const download = id => {
    if (!running.has(id)) {
      const controller = new AbortController();
      running.set(id, { controller, done: run(id, controller.signal) });
    }
    return running.get(id).done;
  };

  const cancel = id => running.get(id)?.controller.abort();

  return { readCatalog, download, cancel };
};
