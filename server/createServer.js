import compress from '@fastify/compress';
import Fastify from 'fastify';
import {
  serializerCompiler,
  validatorCompiler,
} from 'fastify-type-provider-zod';
import { LIMITS } from '../src/constants/limits.js';
import { MINUTE_MS } from '../src/constants/time.js';
import { guardRoutes } from './auth/guard.js';
import { answerError } from './errors.js';
import { keepHouse } from './housekeeping.js';
import { createMailer } from './mail/mailer.js';
import { describeRoutes } from './openApi.js';
import { limitRates } from './rateLimits.js';
import * as resources from './resources.js';
import { serveBrowserApp } from './web/browserApp.js';

// An address can hold an invite code, and a database error can quote a row.
const LOGGED = {
  req: request => ({
    method: request.method,
    route: request.routeOptions?.url,
  }),
  err: ({ name, code, message, stack }) => ({
    type: name,
    code,
    message,
    stack,
  }),
};

// Long enough for the largest file on a slow connection.
const REQUEST_TIMEOUT_MS = 10 * MINUTE_MS;

/** The whole service over an open database and shelves of packs. Closing it closes `db`. */
export const createServer = async ({ settings, db, shelves }) => {
  const server = Fastify({
    logger: { level: settings.LOG_LEVEL, serializers: LOGGED },
    trustProxy: settings.TRUST_PROXY,
    requestTimeout: REQUEST_TIMEOUT_MS,
    bodyLimit: LIMITS.requestBytes,
  });
  server.setValidatorCompiler(validatorCompiler);
  server.setSerializerCompiler(serializerCompiler);
  server.setErrorHandler(answerError);

  server.decorate('settings', settings);
  server.decorate('db', db);
  server.decorate('shelves', shelves);
  server.decorate('packProgress', { waiting: [], failed: [] });
  server.decorate(
    'publicUrl',
    request => settings.PUBLIC_URL ?? `${request.protocol}://${request.host}`,
  );
  server.decorate('mailer', createMailer(settings, server.log));
  server.addHook('onClose', () => db.destroy());

  await serveBrowserApp(server);
  await guardRoutes(server);
  await limitRates(server);
  // For JSON. Pages are built compressed, and the routes of packs and sealed files opt out.
  await server.register(compress, {
    customTypes: /json/,
    encodings: ['gzip'],
    zlibOptions: { level: 1 },
    globalDecompression: false,
  });
  await describeRoutes(server);
  for (const routes of Object.values(resources)) {
    await server.register(routes);
  }
  keepHouse(server);
  return server;
};
