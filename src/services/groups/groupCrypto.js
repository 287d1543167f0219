import { fromBase64url, toBase64url } from '@exodus/bytes/base64.js';
import { Refusal } from '../../rules/Refusal.js';
import { requestContent } from '../../rules/groups/requests.js';
import { ringSchema } from '../../rules/groups/ring.js';

const INVITE_CONTEXT = 'ssinvite';

const orNull = attempt => {
  try {
    return attempt();
  } catch {
    return null;
  }
};

/** The group protocol's sealing, with no I/O. What does not open gives null. */
export const createGroupCrypto = cipher => {
  const { toBase64, fromBase64 } = cipher;
  const newKey = () => toBase64(cipher.randomKey());

  const seal = ({ groupId, keys }, place, value) =>
    cipher.sealJson(
      fromBase64(keys.at(-1)),
      [groupId, keys.length, ...place],
      value,
    );

  const open = ({ groupId, keys }, keyNumber, place, text) =>
    cipher.openJson(
      fromBase64(keys[keyNumber - 1]),
      [groupId, keyNumber, ...place],
      text,
    );

  const sealMemberKey = (ring, userId, keyPublic) =>
    seal(ring, ['member', userId], keyPublic);

  const inviteKeys = secret => ({
    token: toBase64(cipher.derive(secret, INVITE_CONTEXT, 1)),
    ringKey: cipher.derive(secret, INVITE_CONTEXT, 2),
  });

  return {
    makeRing: (groupId, ownerPublicKey) => ({
      groupId,
      ownerPublicKey,
      keys: [newKey()],
    }),
    sealMemberKey,

    sealName: (ring, name) => seal(ring, ['name'], name),
    openName: (ring, text) =>
      orNull(() => String(open(ring, 1, ['name'], text))),

    sealRequest: (ring, { id, authorId }, content) => ({
      keyNumber: ring.keys.length,
      ciphertext: seal(
        ring,
        ['request', id, authorId],
        requestContent.parse(content),
      ),
    }),
    openRequest: (ring, { id, authorId, keyNumber, ciphertext }) =>
      orNull(() =>
        requestContent.parse(
          open(ring, keyNumber, ['request', id, authorId], ciphertext),
        ),
      ),

    /** `secret` goes in the link, and the rest to the server. */
    makeInvite: ring => {
      const secret = cipher.randomKey();
      const { token, ringKey } = inviteKeys(secret);
      return {
        secret: toBase64url(secret),
        token,
        keyNumber: ring.keys.length,
        sealedRing: cipher.sealJson(
          ringKey,
          ['invite'],
          ringSchema.parse(ring),
        ),
      };
    },
    readInvite: secret => {
      const keys = orNull(() =>
        inviteKeys(fromBase64url(secret.match(/^[\w-]{43}/)[0])),
      );
      if (!keys) {
        throw new Refusal('invites.missingText');
      }
      return {
        token: keys.token,
        openRing: text =>
          ringSchema.parse(cipher.openJson(keys.ringKey, ['invite'], text)),
      };
    },

    /** The owner appends a key. A member stays only if their public key opens under the newest one. */
    addKey: (ring, members, owner) => {
      const next = {
        ...ringSchema.parse(ring),
        keys: [...ring.keys, newKey()],
      };
      const carryOver = ({ userId, sealedKey }) => {
        const keyPublic =
          userId === owner.userId
            ? ring.ownerPublicKey
            : open(ring, ring.keys.length, ['member', userId], sealedKey);
        return {
          userId,
          sealedKey: sealMemberKey(next, userId, keyPublic),
          wrappedRing: cipher.wrapJson(
            fromBase64(keyPublic),
            owner.privateKey,
            next,
          ),
        };
      };
      const carried = members.map(member => orNull(() => carryOver(member)));
      return {
        keyNumber: next.keys.length,
        members: carried.filter(Boolean),
        dropped: members
          .filter((_, index) => !carried[index])
          .map(member => member.userId),
      };
    },

    /** Opens only what the owner pinned in `ring` has wrapped. */
    unwrapRing: (ring, privateKey, text) =>
      orNull(() =>
        ringSchema.parse(
          cipher.unwrapJson(fromBase64(ring.ownerPublicKey), privateKey, text),
        ),
      ),
  };
};
