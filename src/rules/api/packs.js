import * as z from 'zod';

export const packsReply = z.object({
  packs: z.array(
    z.looseObject({
      id: z.string(),
      kind: z.string(),
      title: z.string(),
      version: z.string(),
      sha256: z.string(),
      bytes: z.int(),
      file: z.string().regex(/^[\w-]+\.pack$/),
    }),
  ),
});
