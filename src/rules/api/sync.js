import * as z from 'zod';
import { LIMITS } from '../../constants/limits.js';

export const identifier = z.string().regex(/^[\w.:-]{1,100}$/);
const rev = z.int().min(0);

const MAX_DEPTH = 32;
const isShallow = (value, depth = 0) =>
  typeof value !== 'object' ||
  value === null ||
  (depth < MAX_DEPTH &&
    Object.values(value).every(part => isShallow(part, depth + 1)));

// Opaque to the server. Devices check it against the collection's schema.
const data = z.unknown().nonoptional();

const record = z.object({ id: identifier, rev, data });

export const pushRequest = z.object({
  changes: z
    .array(
      z.object({
        changeId: identifier,
        id: identifier,
        baseRev: rev,
        data: data.refine(
          value => isShallow(value),
          `Data may nest at most ${MAX_DEPTH} deep`,
        ),
      }),
    )
    .max(
      LIMITS.changesPerRequest,
      `At most ${LIMITS.changesPerRequest} changes fit in one request`,
    ),
});

export const pushReply = z.object({
  results: z.array(
    z.object({
      changeId: identifier,
      status: z.enum(['applied', 'conflict', 'refused']),
      rev,
      current: record.optional(),
      reason: z.string().optional(),
    }),
  ),
});

export const pullRequest = z.object({
  since: z.coerce.number().pipe(rev).default(0),
});

export const pullReply = z.object({
  records: z.array(record),
  cursor: rev,
  more: z.boolean(),
});

export const headsReply = z.object({ collections: z.record(z.string(), rev) });

export const restoredRequest = z.object({ epoch: identifier });
export const restoredReply = z.object({ rev });
