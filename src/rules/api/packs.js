import * as z from 'zod';

const named = { id: z.string(), kind: z.string(), title: z.string() };

export const withOptionalPass = z.object({
  pass: z
    .string()
    .regex(/^[\w-]{1,200}$/)
    .optional(),
});

export const packsReply = z.object({
  packs: z.array(
    z.looseObject({
      ...named,
      ...withOptionalPass.shape,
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
