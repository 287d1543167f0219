import { test as base, expect } from '@playwright/test';
import { openLibraryShelf } from '../../../content/openShelves.js';
import { TEST_LOGIN } from '../../../dev/testLogin.js';
import { startThrowAwayServer } from '../../../dev/throwAwayServer.js';
import { signIn, unlockVault } from './steps.js';

export { expect };
export { checkScreen } from './checkScreen.js';
export * from './steps.js';

export const test = base.extend({
  // Settings for the test's server: `test.use({serverSettings: {...}})`.
  serverSettings: [{}, { option: true }],

  packs: ['core', { option: true }],

  server: async ({ serverSettings, packs }, provide) => {
    const server = await startThrowAwayServer({
      PACKS: packs,
      ...serverSettings,
    });
    await provide(server);
    await server.discard();
  },

  /** Opens a page in a browser of its own. Any uncaught error in it fails the test. */
  newPage: async ({ browser }, provide) => {
    const pages = [];
    const errors = [];
    await provide(async options => {
      const page = await browser.newPage(options);
      page.on('pageerror', error => errors.push(error.stack ?? error.message));
      pages.push(page);
      return page;
    });
    await Promise.all(pages.map(page => page.close()));
    expect(errors).toEqual([]);
  },

  /**
   * Signs in and waits for Today. The first call for a `login` creates the account
   * and runs `fill(account)` on it. `time` starts the clock there; other options
   * go to the browser. A vault that `fill` set up is unlocked, unless `isLocked`.
   */
  openApp: async ({ server, newPage }, provide) => {
    const created = new Map();
    await provide(
      async ({ login = TEST_LOGIN, fill, time, isLocked, ...options } = {}) => {
        if (!created.has(login.email)) {
          const setUp = async account => {
            await fill?.(account);
            if ((await account.records.list('habitConfigs')).length === 0) {
              await account.habits.choose([{ kind: 'memory' }]);
            }
          };
          created.set(
            login.email,
            await server.addAccount(login, setUp, { time }),
          );
        }
        const page = await newPage(options);
        if (time) {
          await page.clock.install({ time: new Date(time) });
        }
        await signIn(page, server.url, login);
        await page.getByRole('navigation').waitFor();
        if (!isLocked) {
          await unlockVault(page, created.get(login.email));
        }
        return page;
      },
    );
  },
});

/** Serves these packs beside the core to a file's or group's tests, which skip if one is not built. */
export const needPacks = (...ids) => {
  test.use({ packs: ids.join() });
  test.skip(
    !ids.every(openLibraryShelf().find),
    `Needs "npm run packs ${ids.join(' ')}"`,
  );
};
