import * as z from 'zod';
import { dayField, momentField, refField } from '../fields.js';

// A card with `weekdays` comes up on those days; one without takes its turn.
export const prayerCards = {
  kind: 'sealed',
  schema: z.looseObject({
    title: z.string(),
    body: z.string(),
    kind: z.enum(['person', 'topic']),
    verseRefs: z.array(refField),
    listId: z.string().nullable(),
    weekdays: z.array(z.int().min(0).max(6)),
    status: z.enum(['active', 'answered', 'archived']),
    answeredAt: momentField.nullable(),
    answeredOn: dayField.nullable(),
    answerNote: z.string(),
    prayedAt: momentField.nullable(),
    prayedCount: z.int().min(0),
    // The shared request that this card was saved from.
    requestId: z.string().nullable(),
  }),
  defaults: {
    body: '',
    kind: 'person',
    verseRefs: [],
    listId: null,
    weekdays: [],
    status: 'active',
    answeredAt: null,
    answeredOn: null,
    answerNote: '',
    prayedAt: null,
    prayedCount: 0,
    requestId: null,
  },
  prose: ['body', 'answerNote'],
  together: [
    ['status', 'answeredAt', 'answeredOn'],
    ['prayedAt', 'prayedCount'],
  ],
};

export const prayerLists = {
  kind: 'sealed',
  schema: z.looseObject({ name: z.string() }),
};

export const prayerPrefs = {
  kind: 'plain',
  schema: z.looseObject({ cardsPerDay: z.int().min(1) }),
  keyedBy: [],
  defaults: { cardsPerDay: 5 },
};
