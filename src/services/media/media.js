import { v4 as uuid } from 'uuid';
import { LIMITS } from '../../constants/limits.js';
import { Refusal } from '../../rules/Refusal.js';
import { mediaKey } from '../../rules/api/media.js';
import { packMedia, unpackMedia } from '../../rules/media.js';
import { refuseLargeFile } from '../../rules/refuseLargeFile.js';
import { createMediaServer } from './mediaServer.js';
import { createMediaSync } from './mediaSync.js';
import { openUploadQueue } from './uploadQueue.js';

/**
 * Photos and recordings, sealed on the device as on the server. A file is
 * uploaded once a saved record names its key, and deleted once none does.
 */
export const openMedia = async account => {
  const { device, accountId, sealer, syncEngine } = account;
  const files = device.openMediaFiles(accountId);
  const server = createMediaServer(account.backend);
  const queue = await openUploadQueue(account.storage);
  const uris = new Map();

  const mediaSync = createMediaSync(account, { files, server, queue });
  syncEngine.addStep({ ...queue.status, run: mediaSync.run });
  syncEngine.onRestore(mediaSync.startAgain);
  account.onClose(files.hideAll);
  account.onErase(files.clear);

  const demandKey = () => {
    if (!sealer.isUnlocked()) {
      throw new Refusal('account.errors.mediaLocked');
    }
  };

  const read = async key => {
    demandKey();
    // The key becomes a file's name, and may have come from a restored export.
    mediaKey.parse({ key });
    const local = await files.read(key);
    const sealed = local ?? (await server.download(key));
    const file = unpackMedia(await sealer.openBytes(key, sealed));
    if (!local) {
      // A full disk only means that it is fetched again next time.
      await files.write(key, sealed).catch(() => {});
    }
    return file;
  };

  return {
    /** Stores `{bytes, type}` and resolves its key. Only a restore gives a `key`. */
    add: async ({ key = uuid(), ...file }) => {
      demandKey();
      refuseLargeFile(file.bytes.length, LIMITS.mediaBytes);
      const sealed = await sealer.sealBytes(key, packMedia(file));
      refuseLargeFile(sealed.length, LIMITS.mediaBytes);
      await files.write(key, sealed);
      await queue.set(key, { addedAt: device.now() });
      return key;
    },

    /** Resolves `{bytes, type}`, from this device or else from the server. */
    read,

    /** An address for an image or a player. It lasts until the account closes. */
    uriOf: key => {
      if (!uris.has(key)) {
        const showing = read(key).then(file => files.show(key, file));
        showing.catch(() => uris.delete(key));
        uris.set(key, showing);
      }
      return uris.get(key);
    },
  };
};
