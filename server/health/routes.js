import { sql } from 'kysely';
import * as z from 'zod';
import { PUBLIC } from '../auth/guard.js';

export const healthRoutes = async server => {
  server.get(
    '/health',
    {
      ...PUBLIC,
      schema: { response: { 200: z.object({ status: z.literal('ok') }) } },
    },
    async () => {
      await sql`select 1`.execute(server.db);
      return { status: 'ok' };
    },
  );
};
