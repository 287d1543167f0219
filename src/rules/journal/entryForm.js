import * as z from 'zod';
import { dayField, typedText } from '../fields.js';

export const entryForm = z
  .object({
    date: dayField,
    prompt: z.string(),
    body: typedText.trim(),
    photoKeys: z.array(z.string()),
  })
  .refine(({ body, photoKeys }) => body !== '' || photoKeys.length > 0, {
    path: ['body'],
    error: 'journal.errors.empty',
  });
