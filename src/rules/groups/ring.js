import * as z from 'zod';

export const ringSchema = z.object({
  groupId: z.uuid(),
  ownerPublicKey: z.string(),
  keys: z.array(z.string()).min(1),
});

/** Whether `next` is the same group's ring, from the same owner, with keys added. */
export const extendsRing = (ring, next) =>
  next.groupId === ring.groupId &&
  next.ownerPublicKey === ring.ownerPublicKey &&
  next.keys.length > ring.keys.length &&
  ring.keys.every((key, index) => key === next.keys[index]);
