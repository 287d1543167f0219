import Fastify from 'fastify';
import {
  serializerCompiler,
  validatorCompiler,
} from 'fastify-type-provider-zod';
import { EPOCH_HEADER } from '../src/constants/api.js';
import { LIMITS } from '../src/constants/limits.js';
import { guardRoutes } from './auth/guard.js';
import { keptRandomValue } from './database/serverValues.js';
import { answerError } from './errors.js';
import * as resources from './resources.js';
import { serveBrowserApp } from './web/browserApp.js';

/** The whole service over an open database and shelves of packs. Closing it closes `db`. */
export const createServer = async ({ settings, db, shelves }) => {
  const server = Fastify({
    logger: { level: settings.LOG_LEVEL },
    bodyLimit: LIMITS.requestBytes,
  });
  server.setValidatorCompiler(validatorCompiler);
  server.setSerializerCompiler(serializerCompiler);
  server.setErrorHandler(answerError);

  server.decorate('settings', settings);
  server.decorate('db', db);
  server.decorate('shelves', shelves);
  server.decorate('epoch', await keptRandomValue(db, 'epoch'));
  server.addHook('onRequest', async (request, reply) => {
    reply.header(EPOCH_HEADER, server.epoch);
  });
  server.addHook('onClose', () => db.destroy());

  await serveBrowserApp(server);
  await guardRoutes(server);
  for (const routes of Object.values(resources)) {
    await server.register(routes);
  }
  return server;
};
