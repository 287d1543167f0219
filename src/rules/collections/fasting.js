import * as z from 'zod';
import { momentField, refField } from '../fields.js';

export const FAST_KINDS = [
  'meal',
  'daylight',
  'fullDay',
  'weekly',
  'partial',
  'media',
  'custom',
];

export const fasts = {
  kind: 'sealed',
  schema: z.looseObject({
    kind: z.enum(FAST_KINDS),
    startsAt: momentField,
    endsAt: momentField,
    // Set once the user finishes it; before `endsAt` if they ended early.
    endedAt: momentField.nullable(),
    purpose: z.string(),
    givingUp: z.string(),
    verseRefs: z.array(refField),
    cardIds: z.array(z.string()),
    reminds: z.boolean(),
    reflection: z.string(),
  }),
  defaults: {
    endedAt: null,
    purpose: '',
    givingUp: '',
    verseRefs: [],
    cardIds: [],
    reminds: true,
    reflection: '',
  },
  prose: ['purpose', 'reflection'],
  together: [['startsAt', 'endsAt']],
};
