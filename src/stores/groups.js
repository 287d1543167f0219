import { dequal } from 'dequal/lite';
import pLimit from 'p-limit';
import { createStore } from 'zustand/vanilla';
import { toInbox } from '../rules/groups/requests.js';
import { createMembership } from '../services/groups/membership.js';
import { readGroups } from '../services/groups/readGroups.js';
import { createRings } from '../services/groups/rings.js';
import { createSharing } from '../services/groups/sharing.js';
import { listenToPush } from '../services/pushChannel.js';

const FIRST_LOOK_MS = 2000;

// When someone else changed the group meanwhile, a second try starts from their change.
const retryIfChanged = work =>
  work().catch(error =>
    error.code === 'groupChanged' ? work() : Promise.reject(error),
  );

/**
 * Prayer groups. State: `groups` (null until read), their requests as one `inbox`,
 * and the ids of the `unread` ones. The last copy is kept for reading offline.
 */
export const createGroupsStore = account => {
  const { device, user, storage, records, inBackground } = account;
  const store = createStore(() => ({ groups: null, inbox: [], unread: [] }));
  const rings = createRings(account);
  const services = { ...account, rings };
  const membership = createMembership(services);
  const sharing = createSharing(services, () => store.getState().inbox);
  const inTurn = pLimit(1);

  const show = async groups => {
    const seen = new Map();
    for (const { id } of groups) {
      seen.set(id, (await rings.find(id))?.seenAt);
    }
    const inbox = toInbox(groups, user.id);
    const unread = inbox
      .filter(
        request =>
          !request.isMine && request.updatedAt > seen.get(request.groupId),
      )
      .map(request => request.id);
    store.setState({ groups, inbox, unread });
  };

  const read = async () => {
    if (!store.getState().groups) {
      await show((await storage.get('groups')) ?? []);
    }
    const known = store.getState().groups;
    const groups = await readGroups(services, known);
    await show(groups);
    if (!dequal(groups, known)) {
      // On a full disk the inbox still shows, and is fetched again next time.
      await storage.set('groups', groups).catch(() => {});
    }
  };

  const refresh = () => inTurn(retryIfChanged, read);

  // An action starts from the newest keys, and resolves once the state shows its result.
  const online =
    action =>
    (...values) =>
      inTurn(async () => {
        const result = await retryIfChanged(() =>
          read().then(() => action(...values)),
        );
        await retryIfChanged(read).catch(() => {});
        return result;
      });

  const markSeen = async groupId => {
    const { groups, inbox, unread } = store.getState();
    const newest = inbox.find(
      request => request.groupId === groupId && !request.isMine,
    );
    if (unread.includes(newest?.id)) {
      const { id } = await rings.demand(groupId);
      await records.save('groupRings', { id, seenAt: newest.updatedAt });
      await show(groups);
    }
  };

  inBackground(() => {
    // A failure here shows when the inbox is opened.
    const look = () =>
      records
        .list('groupRings')
        .then(held => held.length > 0 && inTurn.pendingCount === 0 && refresh())
        .catch(() => {});
    const timer = setTimeout(look, FIRST_LOOK_MS);
    const stops = [
      () => clearTimeout(timer),
      device.onWake(look),
      device.pushChannel && listenToPush(device.pushChannel, look),
      records.subscribe(
        'groupRings',
        ({ origin }) => origin === 'server' && look(),
      ),
    ];
    return () => stops.forEach(stop => stop?.());
  });

  return {
    ...store,
    refresh,
    markSeen: groupId => inTurn(markSeen, groupId),
    describeInvite: membership.describeInvite,
    create: online(membership.create),
    invite: online(membership.invite),
    join: online(membership.join),
    removeMember: online(membership.removeMember),
    /** When the owner leaves, the group closes. */
    leave: online(groupId => membership.removeMember(groupId, user.id)),
    share: online(sharing.share),
    postUpdate: online(sharing.postUpdate),
    withdraw: online(sharing.withdraw),
    withdrawCard: online(sharing.withdrawCard),
    markPrayed: online(sharing.markPrayed),
    saveAsCard: ({ id, content: { title, body, kind, verseRefs } }) =>
      records.save('prayerCards', {
        title,
        body,
        kind,
        verseRefs,
        requestId: id,
      }),
  };
};
