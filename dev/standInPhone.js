import { buildCore } from '../content/buildCore.js';
import { createApp } from '../src/createApp.js';
import { connectTo } from '../src/services/backend/backend.js';
import * as pieces from './device/pieces.js';

const createDevice = async options => {
  const shelves = options.shelves ?? [await buildCore()];
  return Object.assign(
    {},
    ...Object.values(pieces).map(create => create({ ...options, shelves })),
  );
};

/**
 * The whole app but its screens, in plain Node. Pass an earlier phone's `device`
 * to start it again on the same disk. `phone.account` is the signed-in account.
 */
export const startPhone = async ({
  connect = connectTo,
  serverUrl = 'http://localhost',
  background = false,
  device,
  ...options
} = {}) => {
  const app = await createApp({
    device: device ?? (await createDevice(options)),
    connect,
    serverUrl,
    background,
  });
  await app.library.installBundled();
  return {
    ...app,
    get account() {
      return app.session.getState().account;
    },
  };
};
