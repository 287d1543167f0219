import * as z from 'zod';
import { LIMITS } from '../../constants/limits.js';

export const bookQuery = z.object({
  q: z.string().trim().max(LIMITS.titleCharacters).default(''),
});

export const bookSearchReply = z.object({
  books: z.array(
    z.object({
      title: z.string(),
      author: z.string(),
      isbn: z.string().optional(),
      pages: z.int().optional(),
    }),
  ),
  catalog: z.enum(['notAsked', 'answered', 'unreachable']),
});
