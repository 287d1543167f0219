import {
  claimRequest,
  startOverRequest,
  vaultReply,
} from '../../src/rules/api/vault.js';
import { claimKey, readKeys, replaceKey } from './keys.js';
import { demandFreshSignIn } from './freshSignIn.js';

const response = { 200: vaultReply };

/** Each route answers with the account's key as it now stands, whoever set it. */
export const vaultRoutes = async server => {
  const { db } = server;

  server.get('/vault', { schema: { response } }, ({ userId }) =>
    readKeys(db, userId),
  );

  server.put(
    '/vault',
    { schema: { body: claimRequest, response } },
    async ({ userId, body }) => {
      await claimKey(db, userId, body.keyPublic);
      return readKeys(db, userId);
    },
  );

  server.post(
    '/vault/start-over',
    { schema: { body: startOverRequest, response } },
    async ({ userId, signInId, body }) => {
      await demandFreshSignIn(server, userId, body.freshToken);
      await replaceKey(db, { userId, signInId }, body);
      return readKeys(db, userId);
    },
  );
};
