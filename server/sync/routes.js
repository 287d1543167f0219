import * as z from 'zod';
import { EPOCH_HEADER } from '../../src/constants/api.js';
import {
  headsReply,
  pullReply,
  pullRequest,
  pushReply,
  pushRequest,
  restoredReply,
  restoredRequest,
} from '../../src/rules/api/sync.js';
import { SYNCED_COLLECTIONS } from '../../src/rules/collections/index.js';
import { HttpError } from '../errors.js';
import { quotaBytesOf } from '../quota.js';
import { applyChanges } from './applyChanges.js';
import { readRestoredRev } from './epochs.js';
import { createRecordReader } from './readRecords.js';

const params = z.object({ collection: z.enum(SYNCED_COLLECTIONS) });

const scopeOf = request => ({
  userId: request.userId,
  collection: request.params.collection,
});

export const syncRoutes = async server => {
  const { db } = server;
  const { readHeads, readPage } = createRecordReader(db);

  server.addHook('onRequest', async (request, reply) => {
    const known = request.headers[EPOCH_HEADER];
    if (known && known !== reply.getHeader(EPOCH_HEADER)) {
      throw new HttpError(
        409,
        'epochChanged',
        'The server was restored from a backup',
      );
    }
  });

  server.get(
    '/sync',
    { schema: { response: { 200: headsReply } } },
    async request => ({
      collections: await readHeads(request.userId),
    }),
  );

  server.get(
    '/sync/restored',
    {
      schema: {
        querystring: restoredRequest,
        response: { 200: restoredReply },
      },
    },
    async ({ userId, query }) => ({
      rev: await readRestoredRev(db, userId, query.epoch),
    }),
  );

  server.get(
    '/sync/:collection',
    {
      schema: {
        params,
        querystring: pullRequest,
        response: { 200: pullReply },
      },
    },
    async (request, reply) =>
      reply
        .type('application/json')
        .send(await readPage(scopeOf(request), request.query.since)),
  );

  server.put(
    '/sync/:collection',
    { schema: { params, body: pushRequest, response: { 200: pushReply } } },
    async request => ({
      results: await applyChanges(
        db,
        scopeOf(request),
        request.body.changes,
        quotaBytesOf(server.settings),
      ),
    }),
  );
};
