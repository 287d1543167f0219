import { configReply } from '../../src/rules/api/config.js';
import { PUBLIC } from '../auth/guard.js';

/** What the app needs to know of this server before anyone signs in. */
export const configRoutes = async server => {
  server.get(
    '/config',
    { ...PUBLIC, schema: { response: { 200: configReply } } },
    async () => ({
      sendsMail: Boolean(server.mailer),
      sentryDsn: server.settings.SENTRY_DSN ?? null,
    }),
  );
};
