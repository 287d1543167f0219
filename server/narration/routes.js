import {
  audioFileParams,
  narrationReply,
} from '../../src/rules/api/narration.js';
import { withOptionalPass } from '../../src/rules/api/packs.js';
import { PUBLIC, TOKEN_OPTIONAL } from '../auth/guard.js';
import { HttpError } from '../errors.js';
import { guardLicensed } from '../packs/licensed.js';
import { folderOf, listRecordings, unpackRecordings } from './recordings.js';

export const narrationRoutes = async server => {
  const { shelves, settings } = server;
  const { shelvesFor, passFor, demandPass } = await guardLicensed(server);

  const packsOf = (kind, request) =>
    shelvesFor(request).flatMap(shelf =>
      shelf
        .list()
        .filter(entry => entry.kind === kind)
        .map(entry => ({ ...entry, shelf })),
    );

  const describe = async ({ id, translation, shelf }, request) => ({
    id,
    translation,
    pass: passFor(request, shelf),
    files: await listRecordings(folderOf(settings, id)),
  });

  server.get(
    '/narration',
    { ...TOKEN_OPTIONAL, schema: { response: { 200: narrationReply } } },
    async request => {
      for (const { id, narration, shelf } of packsOf('recordings', request)) {
        await unpackRecordings(
          await shelf.open(id),
          folderOf(settings, narration),
        );
      }
      return {
        narrations: await Promise.all(
          packsOf('narration', request).map(pack => describe(pack, request)),
        ),
      };
    },
  );

  server.get(
    '/narration/:id/:file',
    {
      ...PUBLIC,
      schema: { params: audioFileParams, querystring: withOptionalPass },
    },
    async (request, reply) => {
      const { id, file } = request.params;
      // A licensee's recordings share the folder of a free narration with their id.
      const shelf = shelves.findLast(({ find }) => find(id));
      if (!shelf) {
        throw new HttpError(404, 'notFound', 'There is no such narration');
      }
      await demandPass(request, shelf);
      return reply.sendFile(file, folderOf(settings, id));
    },
  );
};
