import { HOUR_MS } from '../src/constants/time.js';
import { dropOldCodes } from './auth/codes.js';
import { dropOldTries } from './auth/throttle.js';
import { dropOldInvites } from './groups/invites.js';
import { dropDeletedFiles } from './media/mediaFiles.js';

/** Removes what has run out, at start-up and then every hour. */
export const keepHouse = server => {
  const sweep = () =>
    Promise.all(
      [dropOldCodes, dropOldTries, dropOldInvites, dropDeletedFiles].map(drop =>
        drop(server.db),
      ),
    ).catch(error => server.log.error(error));

  let timer;
  server.addHook('onReady', async () => {
    await sweep();
    timer = setInterval(sweep, HOUR_MS).unref();
  });
  server.addHook('preClose', async () => clearInterval(timer));
};
