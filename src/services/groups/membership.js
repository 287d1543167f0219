import { v4 as uuid } from 'uuid';
import { inviteReply, newInviteReply } from '../../rules/api/groups.js';
import { inviteLink } from '../../rules/inviteLinks.js';

/** Making, joining and leaving groups. */
export const createMembership = ({ backend, user, vault, sync, rings }) => {
  // The ring is stored first, so that no member is left without it.
  const pinAndSealKey = async ring => {
    const { keyPublic } = await vault.keys();
    const pinned = await rings.pin(ring);
    await sync.run();
    return (await rings.loadCrypto()).sealMemberKey(pinned, user.id, keyPublic);
  };

  const openInvite = async secret => {
    const crypto = await rings.loadCrypto();
    const { token, openRing } = crypto.readInvite(secret);
    const { sealedRing, sealedName, ...about } = await backend.call(
      'post',
      '/groups/invite',
      {
        body: { token },
        reply: inviteReply,
      },
    );
    const ring = openRing(sealedRing);
    return {
      token,
      ring,
      about: { ...about, name: crypto.openName(ring, sealedName) },
    };
  };

  return {
    create: async ({ name, isPair = false }) => {
      const crypto = await rings.loadCrypto();
      const ring = crypto.makeRing(uuid(), (await vault.keys()).keyPublic);
      await backend.call('post', '/groups', {
        body: {
          id: ring.groupId,
          isPair,
          sealedName: crypto.sealName(ring, name),
          sealedKey: await pinAndSealKey(ring),
        },
      });
      return ring.groupId;
    },

    invite: async groupId => {
      const crypto = await rings.loadCrypto();
      const { secret, ...body } = crypto.makeInvite(
        await rings.demand(groupId),
      );
      const { serverUrl } = await backend.call(
        'post',
        `/groups/${groupId}/invites`,
        { body, reply: newInviteReply },
      );
      return inviteLink({ serverUrl, kind: 'group', secret });
    },

    describeInvite: async secret => (await openInvite(secret)).about,

    join: async secret => {
      const { token, ring } = await openInvite(secret);
      await backend.call('post', `/groups/${ring.groupId}/members`, {
        body: { token, sealedKey: await pinAndSealKey(ring) },
      });
      return ring.groupId;
    },

    removeMember: (groupId, userId) =>
      backend.call('delete', `/groups/${groupId}/members/${userId}`),
  };
};
