import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';
import { startServer } from '../cli/serve.js';
import { createUser } from '../server/auth/users.js';
import { startPhone } from './standInPhone.js';

/** The real server on a free port and a folder that goes when it is discarded. */
export const startThrowAwayServer = async (environment = {}) => {
  const DATA_DIR = fs.mkdtempSync(path.join(os.tmpdir(), 'streamside-'));
  const settings = { PORT: '0', PACKS: 'core', ...environment, DATA_DIR };
  let running = await startServer(settings);
  const { url } = running;

  const stop = async () => {
    const closing = running.server.close();
    running.server.server.closeAllConnections();
    await closing;
  };

  return {
    url,
    folder: DATA_DIR,
    get db() {
      return running.server.db;
    },
    stop,
    restart: async () => {
      running = await startServer({ ...settings, PORT: new URL(url).port });
    },
    discard: async () => {
      await stop();
      fs.rmSync(DATA_DIR, { recursive: true, force: true });
    },

    /** Creates an account, fills it through the app's own code, and gives that phone. */
    addAccount: async (login, fill, phoneOptions) => {
      const phone = await startPhone({
        serverUrl: url,
        shelves: running.server.shelves,
        ...phoneOptions,
      });
      const { db, mailer } = running.server;
      await createUser(db, { isConfirmed: Boolean(mailer), ...login });
      await phone.session.signIn(login);
      await fill?.(phone.account);
      await phone.account.sync.run();
      return phone;
    },
  };
};
