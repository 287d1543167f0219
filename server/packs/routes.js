import * as z from 'zod';
import { packsReply, withOptionalPass } from '../../src/rules/api/packs.js';
import { PUBLIC, TOKEN_OPTIONAL } from '../auth/guard.js';
import { HttpError } from '../errors.js';
import { guardLicensed } from './licensed.js';

export const packRoutes = async server => {
  const { shelves, packProgress } = server;
  const { shelvesFor, passFor, demandPass } = await guardLicensed(server);

  server.get(
    '/packs',
    { ...TOKEN_OPTIONAL, schema: { response: { 200: packsReply } } },
    async request => {
      // Until the builder reports, an app would take a coming pack for one that is not offered.
      await packProgress.firstReport;
      const packs = shelvesFor(request).flatMap(shelf =>
        shelf
          .list()
          .map(entry => ({ ...entry, pass: passFor(request, shelf) })),
      );
      // One that failed may since have been built by hand.
      const missing = packProgress.failed.filter(
        ({ id }) => !packs.some(pack => pack.id === id),
      );
      return { packs, building: packProgress.waiting, missing };
    },
  );

  server.get(
    '/packs/:file',
    {
      ...PUBLIC,
      compress: false,
      schema: {
        params: z.object({ file: z.string() }),
        querystring: withOptionalPass,
      },
    },
    async (request, reply) => {
      const { file } = request.params;
      const shelf = shelves.find(({ list }) =>
        list().some(entry => entry.file === file),
      );
      if (!shelf) {
        throw new HttpError(404, 'notFound', 'There is no such pack');
      }
      await demandPass(request, shelf);
      // The app keeps its own copy, and a cached one that is damaged would fail every retry.
      return reply
        .header('cache-control', 'no-store')
        .sendFile(file, shelf.folder, { cacheControl: false });
    },
  );
};
