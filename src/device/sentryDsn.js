import { SENTRY_DSN } from '@env';

export const findSentryDsn = async () => SENTRY_DSN;
