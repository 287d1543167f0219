import { setTimeout as sleep } from 'node:timers/promises';
import { createThrowAwayHost } from '../../dev/serverProcess.js';
import { TEST_LOGIN } from '../../dev/testLogin.js';
import { connectTo, withSignIn } from '../../src/services/backend/backend.js';

// Each kill costs a start of the server, so only CI asks for 50.
const KILLS = Number(process.env.KILLS ?? 2);
const WRITERS = 4;

let host;
beforeEach(async () => {
  host = await createThrowAwayHost();
});
afterEach(() => host.discard());

test(
  `${KILLS} SIGKILLs under writes lose no acknowledged change`,
  async () => {
    let server = await host.serve();
    const tokens = await connectTo(server.url).call('post', '/auth/register', {
      body: TEST_LOGIN,
    });
    const call = (...request) =>
      withSignIn(connectTo(server.url), { tokens }).call(...request);
    const acknowledged = [];
    let sent = 0;

    const writeOne = async () => {
      const id = `n${(sent += 1)}`;
      const body = { changes: [{ changeId: id, id, baseRev: 0, data: id }] };
      const { results } = await call('put', '/sync/notes', { body });
      acknowledged.push({ id, rev: results[0].rev, data: id });
    };
    const writeUntilKilled = () =>
      writeOne().then(writeUntilKilled, error => error.code);

    for (let kill = 0; kill < KILLS; kill += 1) {
      const writers = Array.from({ length: WRITERS }, writeUntilKilled);
      await writeOne();
      await sleep((kill * 7) % 60);
      await server.stop('SIGKILL');
      expect(await Promise.all(writers)).toEqual(
        Array(WRITERS).fill('unreachable'),
      );
      server = await host.serve();
    }

    const stored = new Map();
    for (let page = { cursor: 0, more: true }; page.more;) {
      page = await call('get', '/sync/notes', {
        params: { since: page.cursor },
      });
      page.records.forEach(record => stored.set(record.id, record));
    }
    expect(acknowledged.map(({ id }) => stored.get(id))).toEqual(acknowledged);
  },
  60000 + KILLS * 10000,
);
