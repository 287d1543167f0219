import { dequal } from 'dequal/lite';
import pLimit from 'p-limit';
import {
  joinReply,
  membersReply,
  shareReply,
  sharedPlan,
} from '../rules/api/plans.js';
import { progressOf } from '../rules/plans/portion.js';

const REPORTS = 'planReports/';
const NO_LINK = { shareCode: null, shareUrl: null };

const unlessEnded = error =>
  error.code === 'planNotShared' ? undefined : Promise.reject(error);

/** Reading together. Progress is reported after each sync, so it can be made offline. */
export const createSharedPlansStore = ({
  user,
  backend,
  storage,
  records,
  plans,
  sync,
  syncEngine,
  inBackground,
}) => {
  const inOrder = pLimit(1);
  const reportKey = id => REPORTS + id;

  const measure = async plan =>
    plan.finishedOn
      ? { percent: 100, lastReadOn: plan.finishedOn }
      : progressOf(plan, await plans.listDays(plan));

  const reportOn = async plan => {
    const body = { progress: plan.showsProgress ? await measure(plan) : null };
    if (!dequal(body, await storage.get(reportKey(plan.id)))) {
      await backend
        .call('put', `/plans/${plan.id}/progress`, { body })
        .catch(unlessEnded);
      await storage.set(reportKey(plan.id), body);
    }
  };

  const report = () =>
    inOrder(async () => {
      const shared = (await records.list('plans')).filter(plan => plan.role);
      await Promise.all(shared.map(reportOn));
    });

  inBackground(() =>
    sync.subscribe((now, before) => {
      if (before.isRunning && !now.isRunning && !now.error) {
        // What fails is sent after the next sync.
        report().catch(() => {});
      }
    }),
  );

  // A backup may show progress that has been made private since.
  syncEngine.onRestore(async () =>
    storage.setMany(
      (await storage.list(REPORTS)).map(([id]) => [reportKey(id), null]),
    ),
  );

  const dropMember = (plan, userId) =>
    backend.call('delete', `/plans/${plan.id}/members/${userId}`);

  return {
    /** The link closes too, since the member has it. */
    removeMember: async (plan, userId) => {
      await dropMember(plan, userId);
      await plans.change(plan.id, NO_LINK);
    },

    /** Makes the plan's invite link. */
    share: async (plan, showsProgress) => {
      const days = (await plans.listDays(plan)).map(day => day.refs);
      const { code, url } = await backend.call(
        'post',
        `/plans/${plan.id}/share`,
        {
          body: sharedPlan.parse({ ...plan, days }),
          reply: shareReply,
        },
      );
      await storage.set(reportKey(plan.id), null);
      return plans.change(plan.id, {
        role: 'owner',
        shareCode: code,
        shareUrl: url,
        showsProgress,
      });
    },

    /** Closes the link. Those who have joined stay. */
    revoke: async plan => {
      await backend
        .call('delete', `/plans/${plan.id}/share`)
        .catch(unlessEnded);
      await plans.change(plan.id, NO_LINK);
    },

    /** Joins by a link's code. The server names the copy, so joining twice makes one plan. */
    join: async (code, { showsProgress, startAt }) => {
      const { id, plan, isOwner } = await backend.call(
        'post',
        `/shared/${code}/join`,
        { body: {}, reply: joinReply },
      );
      await storage.set(reportKey(id), null);
      const role = isOwner ? 'owner' : 'member';
      const kept = await records.update('plans', id, own =>
        own.role ? {} : { role, showsProgress, startDate: plan.startDate },
      );
      return (
        kept ?? plans.create({ ...plan, id, role, showsProgress, startAt })
      );
    },

    /** Goes on alone with the same progress. For the owner, this ends the sharing. */
    leave: async plan => {
      await dropMember(plan, user.id).catch(unlessEnded);
      await plans.change(plan.id, { ...NO_LINK, role: null });
    },

    listMembers: async id => {
      await report();
      const { members } = await backend.call('get', `/plans/${id}/members`, {
        reply: membersReply,
      });
      return members;
    },
  };
};
