import { groupsReply, requestsReply } from '../../rules/api/groups.js';

/**
 * Fetches and opens the user's groups, each with its requests. `known` is the
 * last result. On the way it takes new rings and, for an owner, makes new keys.
 */
export const readGroups = async ({ backend, user, vault, rings }, known) => {
  const { privateKey } = await vault.keys();
  const crypto = await rings.loadCrypto();

  const list = async () => {
    const { groups } = await backend.call('get', '/groups', {
      reply: groupsReply,
    });
    return Promise.all(
      groups.map(async group => {
        const pinned = await rings.find(group.id);
        const ring =
          pinned &&
          (await rings.advance(
            pinned,
            crypto.unwrapRing(pinned, privateKey, group.wrappedRing),
          ));
        return { ...group, ring };
      }),
    );
  };

  // A server that is behind our ring was restored from before a member went.
  const awaitsOurKey = ({ ring, ownerId, needsNewKey, keyNumber }) =>
    ring &&
    ownerId === user.id &&
    (needsNewKey || keyNumber < ring.keys.length);

  const addKey = ({ id, ring, members, keyNumber }) =>
    backend.call('put', `/groups/${id}/key`, {
      body: {
        ...crypto.addKey(ring, members, { userId: user.id, privateKey }),
        replaces: keyNumber,
      },
    });

  const readRequests = async ({ id, ring }, before = []) => {
    const goodCopies = new Map(
      before.map(request => [request.id, request.content]),
    );
    const sealed = [];
    let page;
    do {
      page = await backend.call('get', `/groups/${id}/requests`, {
        params: sealed.length > 0 ? { after: sealed.at(-1).id } : undefined,
        reply: requestsReply,
      });
      sealed.push(...page.requests);
    } while (page.more);

    return sealed.map(({ ciphertext, ...request }) => {
      const content = crypto.openRequest(ring, { ...request, ciphertext });
      return {
        ...request,
        content: content ?? goodCopies.get(request.id),
        isUnreadable: !content,
      };
    });
  };

  const open = async group => {
    const { id, ownerId, isPair, ring, members, activity } = group;
    const before = known.find(other => other.id === id);
    const version = [activity, members.length, ring?.keys.length].join();
    const isCurrent =
      before?.version === version &&
      !before.requests.some(request => request.isUnreadable);
    const friend = isPair
      ? members.find(member => member.userId !== user.id)
      : null;
    return {
      id,
      ownerId,
      isPair,
      version,
      keyNumber: group.keyNumber,
      name:
        friend?.displayName ??
        (ring && crypto.openName(ring, group.sealedName)),
      members: members.map(({ sealedKey, ...member }) => member),
      requests: isCurrent
        ? before.requests
        : await readRequests(group, before?.requests),
    };
  };

  let groups = await list();
  if (groups.some(awaitsOurKey)) {
    await Promise.all(groups.filter(awaitsOurKey).map(addKey));
    groups = await list();
  }
  return Promise.all(groups.map(open));
};
