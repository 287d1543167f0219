import { liveIn } from './demo/liveIn.js';
import { TEST_LOGIN } from './testLogin.js';
import { startThrowAwayServer } from './throwAwayServer.js';

const server = await startThrowAwayServer({
  PORT: process.env.PORT ?? '3000',
  PACKS: 'all',
});
await server.addAccount(TEST_LOGIN, liveIn);

console.log(`The demo is running at ${server.url}`);
console.log(
  `Sign in as ${TEST_LOGIN.email} with the password ${TEST_LOGIN.password}`,
);
for (const signal of ['SIGINT', 'SIGTERM']) {
  process.once(signal, server.discard);
}
