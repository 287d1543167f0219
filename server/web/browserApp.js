import { fileURLToPath } from 'node:url';
import helmet from '@fastify/helmet';
import staticFiles from '@fastify/static';
import { PUBLIC } from '../auth/guard.js';
import { HttpError } from '../errors.js';

const WEB_FOLDER = fileURLToPath(new URL('../../build/web', import.meta.url));

/** Serves the browser build, with its page for every address that the app routes itself. */
export const serveBrowserApp = async server => {
  const { SENTRY_DSN } = server.settings;
  const crashHosts = SENTRY_DSN ? [new URL(SENTRY_DSN).origin] : [];
  await server.register(helmet, {
    contentSecurityPolicy: {
      directives: {
        // Encryption and text recognition run as WebAssembly.
        scriptSrc: ["'self'", "'wasm-unsafe-eval'"],
        imgSrc: ["'self'", 'data:', 'blob:'],
        connectSrc: ["'self'", 'data:', 'blob:', ...crashHosts],
        mediaSrc: ["'self'", 'blob:'],
        fontSrc: ["'self'"],
        styleSrc: ["'self'", "'unsafe-inline'"],
        upgradeInsecureRequests: null,
      },
    },
  });
  await server.register(staticFiles, {
    root: WEB_FOLDER,
    serve: false,
    preCompressed: true,
    suppressWarning: true,
  });

  server.get('/*', { ...PUBLIC, schema: { hide: true } }, (request, reply) => {
    const file = request.params['*'] || 'index.html';
    // Vite puts a hash of the content into each of these names.
    const caching = file.startsWith('assets/')
      ? { maxAge: '1y', immutable: true }
      : {};
    reply.sendFile(file, caching);
  });

  server.setNotFoundHandler((request, reply) => {
    if (
      request.method !== 'GET' ||
      !request.headers.accept?.includes('text/html')
    ) {
      throw new HttpError(404, 'notFound', 'There is no such route');
    }
    reply.code(200).sendFile('index.html');
  });
};
