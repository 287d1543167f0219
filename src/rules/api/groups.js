import * as z from 'zod';
import { LIMITS } from '../../constants/limits.js';
import { keyText } from './vault.js';

const id = z.uuid();
const keyNumber = z.int32().min(1);
const sealedLine = z.base64().max(2000);
const sealedText = z.base64().max(LIMITS.sharedRequestBytes);

export const groupParams = z.object({ id });
export const memberParams = z.object({ id, userId: id });
export const requestParams = z.object({ id, requestId: id });

// `sealedKey` is a member's public key, sealed under the group's newest key.
export const newGroup = z.object({
  id,
  isPair: z.boolean(),
  sealedName: sealedLine,
  sealedKey: sealedLine,
});

export const groupsReply = z.object({
  groups: z.array(
    z.object({
      id,
      ownerId: id,
      isPair: z.boolean(),
      sealedName: z.string(),
      keyNumber,
      needsNewKey: z.boolean(),
      // Rises with every change, so that a device fetches only what moved.
      activity: z.int(),
      wrappedRing: z.string().nullable(),
      members: z.array(
        z.object({
          userId: id,
          displayName: z.string(),
          sealedKey: z.string(),
        }),
      ),
    }),
  ),
});

export const newInvite = z.object({
  token: keyText,
  keyNumber,
  sealedRing: sealedText,
});
export const newInviteReply = z.object({ serverUrl: z.string() });

export const inviteRequest = z.object({ token: keyText });
export const inviteReply = z.object({
  sealedRing: z.string(),
  sealedName: z.string(),
  isPair: z.boolean(),
  ownerName: z.string(),
});

export const joinRequest = z.object({ token: keyText, sealedKey: sealedLine });

export const newKeyRequest = z
  .object({
    replaces: keyNumber,
    keyNumber,
    members: z
      .array(
        z.object({
          userId: id,
          sealedKey: sealedLine,
          wrappedRing: sealedText,
        }),
      )
      .max(LIMITS.groupMembers),
    // Members whose public key did not open.
    dropped: z.array(id).max(LIMITS.groupMembers),
  })
  .refine(body => body.keyNumber > body.replaces);

const sealedRequest = z.object({ keyNumber, ciphertext: sealedText });
export const newRequest = sealedRequest.extend({ id, cardId: id });
export const revisedRequest = sealedRequest.extend({ revision: z.int32() });

export const requestsQuery = z.object({ after: id.optional() });
export const requestsReply = z.object({
  requests: z.array(
    z.object({
      id,
      cardId: id,
      authorId: id,
      keyNumber,
      ciphertext: z.string(),
      revision: z.int(),
      sharedAt: z.string(),
      updatedAt: z.string(),
      prayers: z.array(z.object({ userId: id, prayedAt: z.string() })),
    }),
  ),
  more: z.boolean(),
});
