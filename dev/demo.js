import { liveIn } from './demo/liveIn.js';
import { addPrayerPartner } from './demo/prayerPartner.js';
import { startMailbox } from './mailbox.js';
import { TEST_LOGIN } from './testLogin.js';
import { startThrowAwayServer } from './throwAwayServer.js';

const mailbox = await startMailbox(({ to, subject, text }) =>
  console.log(`\nMail to ${to}: ${subject}\n${text}`),
);
const server = await startThrowAwayServer({
  ...mailbox.settings,
  PORT: process.env.PORT ?? '3000',
  PACKS: 'all',
});
const { account } = await server.addAccount(TEST_LOGIN, liveIn);
await addPrayerPartner(server, account);

console.log(`The demo is running at ${server.url}`);
console.log(
  `Sign in as ${TEST_LOGIN.email} with the password ${TEST_LOGIN.password}`,
);
console.log(`Its recovery code is ${account.vault.getState().recoveryCode}`);
for (const signal of ['SIGINT', 'SIGTERM']) {
  process.once(signal, () => server.discard().then(mailbox.close));
}
