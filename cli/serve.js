import { openShelves } from '../content/openShelves.js';
import { createServer } from '../server/createServer.js';
import { openDatabase } from '../server/database/openDatabase.js';
import { readSettings } from '../server/settings.js';
import { buildInBackground } from './packs.js';

/** Starts the server that `environment` describes, and gives it with its address. */
export const startServer = async environment => {
  const settings = readSettings(environment);
  const server = await createServer({
    settings,
    db: await openDatabase(settings),
    shelves: await openShelves(settings),
  });
  const url = await server.listen({ host: settings.HOST, port: settings.PORT });
  return { server, url };
};

export const serveCommand = program =>
  program
    .command('serve', { isDefault: true })
    .description('serve the app and its API')
    .action(async () => {
      const { server, url } = await startServer(process.env);
      console.log(`Streamside is running at ${url}`);
      buildInBackground(server);
      for (const signal of ['SIGINT', 'SIGTERM']) {
        process.once(signal, () => server.close());
      }
    });
