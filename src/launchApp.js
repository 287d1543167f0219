import { createApp } from './createApp.js';
import * as device from './device';
import { startCrashReports } from './device/crashReports';
import { connectTo } from './services/backend/backend.js';

let launching = null;

const launch = async () => {
  startCrashReports();
  await device.claimDevice();
  return createApp({ device, connect: connectTo, serverUrl: device.serverUrl });
};

/** The one running app, on this device's real pieces. A failed launch can be tried again. */
export const launchApp = () =>
  (launching ??= launch().catch(error => {
    launching = null;
    throw error;
  }));
