import { captureException, init } from '@sentry/react-native';
import { Platform } from 'react-native';
import { version } from '../../package.json';
import { allowListed } from '../rules/crashReport.js';

/** Starts reporting uncaught errors, and gives the function that reports a caught one. */
export const startSentry = dsn => {
  init({
    dsn,
    release: `streamside@${version}`,
    initialScope: { tags: { os: Platform.OS } },
    beforeSend: allowListed,
    // The native SDKs and sessions send reports that never pass `beforeSend`.
    enableNative: false,
    enableAutoSessionTracking: false,
    sendClientReports: false,
    maxBreadcrumbs: 0,
  });
  return captureException;
};
