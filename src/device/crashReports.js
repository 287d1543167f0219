import { findSentryDsn } from './sentryDsn';

let starting;

/** Without a DSN, Sentry's code is never even run. */
export const startCrashReports = () => {
  starting ??= findSentryDsn()
    .then(async dsn =>
      dsn ? (await import('./sentry')).startSentry(dsn) : null,
    )
    .catch(() => null);
};

export const reportCrash = async error => (await starting)?.(error);
