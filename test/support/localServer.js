import { once } from 'node:events';
import http from 'node:http';

/** Gives each test a server on loopback that answers with `respond(request, response)`. */
export const setUpLocalServer = respond => {
  const local = {};
  let server;

  beforeEach(async () => {
    server = http.createServer(respond).listen(0, '127.0.0.1');
    await once(server, 'listening');
    local.url = `http://127.0.0.1:${server.address().port}`;
  });
  afterEach(() => {
    server.close();
    server.closeAllConnections();
  });
  return local;
};
