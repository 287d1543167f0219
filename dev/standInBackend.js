import { setTimeout as sleep } from 'node:timers/promises';
import { types } from 'node:util';
import { buildCore } from '../content/buildCore.js';
import { backUp, restore } from '../server/backup/backup.js';
import { createServer } from '../server/createServer.js';
import { openDatabase, openSqlite } from '../server/database/openDatabase.js';
import { readSettings } from '../server/settings.js';
import { connectTo } from '../src/services/backend/backend.js';
import { createThrowAwayDatabase } from './throwAwayDatabase.js';

/**
 * The real routes over an in-memory database, or over PostgreSQL with
 * TEST_DATABASE_URL, reached without a socket. Set `trouble` to make it misbehave:
 *   delayMs   wait before answering
 *   offline   give no answer
 *   status    answer this status instead; a function decides for each request
 */
export const startStandInBackend = async (environment = {}) => {
  const database = await createThrowAwayDatabase();
  const server = await createServer({
    settings: readSettings({ LOG_LEVEL: 'silent', ...environment }),
    db: await (database.url
      ? openDatabase({ DATABASE_URL: database.url })
      : openSqlite(':memory:')),
    shelves: [await buildCore()],
  });
  const backend = {
    server,
    requests: [],
    trouble: {},
    close: () => server.close().then(database.discard),
  };

  const adapter = async ({
    method,
    url,
    params,
    headers,
    data,
    responseType,
  }) => {
    const request = {
      method: method.toUpperCase(),
      url,
      query: params,
      headers: headers.toJSON(),
      payload: types.isArrayBuffer(data) ? Buffer.from(data) : data,
    };
    backend.requests.push(request);
    const { delayMs, offline, status } = backend.trouble;
    if (delayMs) {
      await sleep(delayMs);
    }
    if (offline) {
      throw new Error('Network Error');
    }
    const forced = typeof status === 'function' ? status(request) : status;
    if (forced) {
      return { status: forced, headers: {}, data: '' };
    }
    const reply = await server.inject(request);
    return {
      status: reply.statusCode,
      headers: reply.headers,
      data: responseType === 'arraybuffer' ? reply.rawPayload : reply.payload,
    };
  };

  /** Takes a backup, and resolves the function that restores it. */
  backend.backUp = async () => {
    const backup = await openSqlite(':memory:');
    await backUp(server.db, backup);
    return () => restore(server.db, backup).finally(() => backup.destroy());
  };

  backend.adapter = adapter;
  backend.connect = serverUrl => connectTo(serverUrl, adapter);
  return backend;
};
