import * as z from 'zod';
import { emptyReply } from '../../src/rules/api/auth.js';
import {
  joinReply,
  membersReply,
  previewReply,
  progressReport,
  shareReply,
  sharedPlan,
} from '../../src/rules/api/plans.js';
import { inviteLink } from '../../src/rules/inviteLinks.js';
import { PUBLIC } from '../auth/guard.js';
import { chargeForBody } from '../quota.js';
import {
  joinPlan,
  previewPlan,
  readMembers,
  removeMember,
  reportProgress,
  revokeLink,
  sharePlan,
} from './sharedPlans.js';

const byId = z.object({ id: z.uuid() });
const byCode = z.object({ code: z.string().regex(/^[\w-]+$/) });

const perHour = max => ({ rateLimit: { max, timeWindow: '1 hour' } });

const answers = (params, reply, body) => ({
  params,
  ...(body && { body }),
  response: { 200: reply },
});

const copyIn = ({ params, userId }) => ({ planId: params.id, userId });

export const planRoutes = async server => {
  const { db } = server;

  server.post(
    '/plans/:id/share',
    {
      config: perHour(60),
      preHandler: chargeForBody,
      schema: answers(byId, shareReply, sharedPlan),
    },
    async request => {
      const code = await sharePlan(db, copyIn(request), request.body);
      const serverUrl = server.publicUrl(request);
      return { code, url: inviteLink({ serverUrl, kind: 'plan', code }) };
    },
  );

  server.delete(
    '/plans/:id/share',
    { schema: answers(byId, emptyReply) },
    request => revokeLink(db, copyIn(request)).then(() => ({})),
  );

  server.get(
    '/shared/:code',
    {
      // A whole congregation may scan one code from one network.
      config: { ...PUBLIC.config, ...perHour(2000) },
      schema: answers(byCode, previewReply),
    },
    request => previewPlan(db, request.params.code),
  );

  server.post(
    '/shared/:code/join',
    { config: perHour(60), schema: answers(byCode, joinReply) },
    request => joinPlan(db, request.params.code, request.userId),
  );

  server.get(
    '/plans/:id/members',
    { schema: answers(byId, membersReply) },
    async request => ({ members: await readMembers(db, copyIn(request)) }),
  );

  server.delete(
    '/plans/:id/members/:userId',
    { schema: answers(byId.extend({ userId: z.uuid() }), emptyReply) },
    request =>
      removeMember(db, copyIn(request), request.params.userId).then(() => ({})),
  );

  server.put(
    '/plans/:id/progress',
    { schema: answers(byId, emptyReply, progressReport) },
    request =>
      reportProgress(db, copyIn(request), request.body.progress).then(
        () => ({}),
      ),
  );
};
