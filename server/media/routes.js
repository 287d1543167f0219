import * as z from 'zod';
import { BYTES_TYPE } from '../../src/constants/api.js';
import { LIMITS } from '../../src/constants/limits.js';
import { mediaKey, mediaListReply } from '../../src/rules/api/media.js';
import { listFiles, markDeleted, readFile, storeFile } from './mediaFiles.js';

const bytes = z
  .custom(
    value => Buffer.isBuffer(value) && value.length > 0,
    `Send the file as ${BYTES_TYPE}`,
  )
  .meta({ type: 'string', format: 'binary' });

const aboutOneFile = {
  schema: { params: mediaKey, response: { 200: mediaKey } },
};

const fileOf = ({ userId, params }) => ({ userId, key: params.key });

export const mediaRoutes = async server => {
  const { db, settings } = server;
  server.addContentTypeParser(
    BYTES_TYPE,
    { parseAs: 'buffer' },
    async (request, body) => body,
  );

  server.get(
    '/media',
    { schema: { response: { 200: mediaListReply } } },
    async request => ({ files: await listFiles(db, request.userId) }),
  );

  server.post(
    '/media',
    {
      bodyLimit: LIMITS.mediaBytes,
      schema: {
        consumes: [BYTES_TYPE],
        querystring: mediaKey,
        body: bytes,
        response: { 200: mediaKey },
      },
    },
    ({ userId, query, body }) =>
      storeFile(
        db,
        { userId, key: query.key },
        body,
        settings.MEDIA_QUOTA_MB * 1024 * 1024,
      ),
  );

  server.get(
    '/media/:key',
    {
      compress: false,
      schema: {
        produces: [BYTES_TYPE],
        params: mediaKey,
        response: { 200: bytes },
      },
    },
    async (request, reply) => {
      const content = await readFile(db, fileOf(request));
      return reply.type(BYTES_TYPE).send(content);
    },
  );

  server.delete('/media/:key', aboutOneFile, request =>
    markDeleted(db, fileOf(request), Date.now()),
  );

  server.post('/media/:key/keep', aboutOneFile, request =>
    markDeleted(db, fileOf(request), null),
  );
};
