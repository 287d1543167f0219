import * as z from 'zod';

export const mediaKey = z.object({ key: z.uuid() });

export const mediaListReply = z.object({
  files: z.array(mediaKey.extend({ isDeleted: z.boolean() })),
});
