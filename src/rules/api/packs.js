import * as z from 'zod';

const named = { id: z.string(), kind: z.string(), title: z.string() };

export const packsReply = z.object({
  packs: z.array(
    z.looseObject({
      ...named,
      version: z.string(),
      sha256: z.string(),
      bytes: z.int(),
      file: z.string().regex(/^[\w-]+\.pack$/),
    }),
  ),
  // What the server is still building, and what it could not build.
  building: z.array(z.object(named)),
  missing: z.array(z.object(named)),
});
