import * as z from 'zod';
import { ringSchema } from '../groups/ring.js';

// A member trusts only this copy of a group's ring. `seenAt` is the time of the
// newest request that they have looked at.
export const groupRings = {
  kind: 'sealed',
  schema: z.looseObject({ ...ringSchema.shape, seenAt: z.string() }),
  unexported: true,
  defaults: { seenAt: '' },
};
