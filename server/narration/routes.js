import {
  audioFileParams,
  narrationReply,
} from '../../src/rules/api/narration.js';
import { PUBLIC } from '../auth/guard.js';
import { folderOf, listRecordings, unpackRecordings } from './recordings.js';

// These routes are public because the native player cannot refresh a token.
export const narrationRoutes = async server => {
  const { shelves, settings } = server;

  const packsOf = kind =>
    shelves.flatMap(shelf =>
      shelf
        .list()
        .filter(entry => entry.kind === kind)
        .map(entry => ({ ...entry, shelf })),
    );

  const describe = async ({ id, translation }) => ({
    id,
    translation,
    files: await listRecordings(folderOf(settings, id)),
  });

  server.get(
    '/narration',
    { ...PUBLIC, schema: { response: { 200: narrationReply } } },
    async () => {
      for (const { id, narration, shelf } of packsOf('recordings')) {
        await unpackRecordings(
          await shelf.open(id),
          folderOf(settings, narration),
        );
      }
      return {
        narrations: await Promise.all(packsOf('narration').map(describe)),
      };
    },
  );

  server.get(
    '/narration/:id/:file',
    { ...PUBLIC, schema: { params: audioFileParams } },
    (request, reply) => {
      const { id, file } = request.params;
      reply.sendFile(file, folderOf(settings, id));
    },
  );
};
