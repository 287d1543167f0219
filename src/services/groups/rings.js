import { Refusal } from '../../rules/Refusal.js';
import { extendsRing } from '../../rules/groups/ring.js';
import { createGroupCrypto } from './groupCrypto.js';

/** This user's own copies of their groups' rings, and the means to use them. */
export const createRings = ({ records, sealer }) => {
  // Two devices that join at once each save a copy.
  const find = async groupId =>
    (await records.list('groupRings'))
      .filter(ring => ring.groupId === groupId)
      .sort((a, b) => b.keys.length - a.keys.length)[0];

  /** Takes `next` only if it adds keys to the pinned ring. Gives the ring that stands. */
  const advance = (ring, next) =>
    next && extendsRing(ring, next)
      ? records.save('groupRings', { id: ring.id, ...next })
      : ring;

  return {
    find,
    advance,
    loadCrypto: async () => createGroupCrypto(await sealer.loadCipher()),

    demand: async groupId => {
      const ring = await find(groupId);
      if (!ring) {
        throw new Refusal('groups.errors.noRing');
      }
      return ring;
    },

    /** Keeps a group's first ring. No later invite can put another owner in its place. */
    pin: async ring => {
      const pinned = await find(ring.groupId);
      return pinned ? advance(pinned, ring) : records.save('groupRings', ring);
    },
  };
};
