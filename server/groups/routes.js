import { emptyReply } from '../../src/rules/api/auth.js';
import * as api from '../../src/rules/api/groups.js';
import { chargeForBody } from '../quota.js';
import { demandMember, lockGroup } from './access.js';
import { changeKey, createGroup, listGroups, removeMember } from './groups.js';
import { createInvite, findInvite, joinGroup } from './invites.js';
import {
  addRequest,
  listRequests,
  notePrayer,
  reviseRequest,
  withdrawRequest,
} from './requests.js';

const routeOf = ({ reply = emptyReply, isStored, ...schema }) => ({
  preHandler: isStored ? [chargeForBody] : [],
  schema: { ...schema, response: { 200: reply } },
});

const scopeOf = ({ params, userId }) => ({ groupId: params.id, userId });

export const groupRoutes = async server => {
  const { db } = server;
  const params = api.groupParams;

  /** A member's change: `change(trx, group, request)` runs with the group locked. */
  const memberRoute = (method, path, schema, change) =>
    server[method](
      `/groups/:id${path}`,
      routeOf({ params, ...schema }),
      request =>
        db.transaction().execute(async trx => {
          const group = await lockGroup(trx, request.params.id);
          await demandMember(trx, scopeOf(request));
          return (await change(trx, group, request)) ?? {};
        }),
    );

  server.get(
    '/groups',
    routeOf({ reply: api.groupsReply }),
    async ({ userId }) => ({
      groups: await listGroups(db, userId),
    }),
  );

  server.post(
    '/groups',
    {
      ...routeOf({ body: api.newGroup, isStored: true }),
      config: { rateLimit: { max: 100, timeWindow: '1 hour' } },
    },
    async ({ userId, body }) => {
      await createGroup(db, userId, body);
      return {};
    },
  );

  // A POST keeps the token out of addresses, which get logged.
  server.post(
    '/groups/invite',
    routeOf({ body: api.inviteRequest, reply: api.inviteReply }),
    ({ body }) => findInvite(db, body.token),
  );

  server.post(
    '/groups/:id/members',
    routeOf({ params, body: api.joinRequest }),
    async request => {
      await joinGroup(db, scopeOf(request), request.body);
      return {};
    },
  );

  server.get(
    '/groups/:id/requests',
    routeOf({
      params,
      querystring: api.requestsQuery,
      reply: api.requestsReply,
    }),
    async request => {
      await demandMember(db, scopeOf(request));
      return listRequests(db, request.params.id, request.query.after);
    },
  );

  memberRoute(
    'post',
    '/invites',
    { body: api.newInvite, reply: api.newInviteReply, isStored: true },
    async (trx, group, request) => {
      await createInvite(trx, group, request);
      return { serverUrl: server.publicUrl(request) };
    },
  );
  memberRoute(
    'delete',
    '/members/:userId',
    { params: api.memberParams },
    removeMember,
  );
  memberRoute('put', '/key', { body: api.newKeyRequest }, changeKey);

  const one = { params: api.requestParams };
  memberRoute(
    'post',
    '/requests',
    { body: api.newRequest, isStored: true },
    addRequest,
  );
  memberRoute(
    'put',
    '/requests/:requestId',
    { ...one, body: api.revisedRequest, isStored: true },
    reviseRequest,
  );
  memberRoute('delete', '/requests/:requestId', one, withdrawRequest);
  memberRoute('post', '/requests/:requestId/prayers', one, notePrayer);
};
