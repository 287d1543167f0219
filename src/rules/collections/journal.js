import * as z from 'zod';
import { dayField, momentField } from '../fields.js';

// `prompt` is the question as it was asked, or empty. `writtenAt` orders a day's entries.
export const journalEntries = {
  kind: 'sealed',
  schema: z.looseObject({
    date: dayField,
    prompt: z.string(),
    body: z.string(),
    photoKeys: z.array(z.string()),
    writtenAt: momentField,
  }),
  defaults: { prompt: '', body: '', photoKeys: [] },
  datedBy: 'date',
  redated: true,
  prose: ['body'],
  media: ['photoKeys'],
};
