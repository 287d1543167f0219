import * as z from 'zod';
import { packsReply } from '../../src/rules/api/packs.js';
import { PUBLIC } from '../auth/guard.js';
import { HttpError } from '../errors.js';

export const packRoutes = async server => {
  const { shelves, packProgress } = server;

  server.get(
    '/packs',
    { ...PUBLIC, schema: { response: { 200: packsReply } } },
    async () => ({
      packs: shelves.flatMap(shelf => shelf.list()),
      building: packProgress.waiting,
      missing: packProgress.failed,
    }),
  );

  server.get(
    '/packs/:file',
    { ...PUBLIC, schema: { params: z.object({ file: z.string() }) } },
    async (request, reply) => {
      const { file } = request.params;
      const shelf = shelves.find(({ list }) =>
        list().some(entry => entry.file === file),
      );
      if (!shelf) {
        throw new HttpError(404, 'notFound', 'There is no such pack');
      }
      // The app keeps its own copy, and a cached one that is damaged would fail every retry.
      return reply
        .header('cache-control', 'no-store')
        .sendFile(file, shelf.folder, { cacheControl: false });
    },
  );
};
