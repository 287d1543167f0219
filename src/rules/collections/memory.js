import * as z from 'zod';
import { dayField, momentField, refField } from '../fields.js';

export const memoryVerses = {
  kind: 'plain',
  schema: z.looseObject({
    ref: refField,
    translation: z.string(),
    text: z.string(),
    pattern: z.enum(['daily', 'weekly', 'everyFewDays', 'gradual']),
    accuracyGoal: z.int().min(50).max(100),
    interval: z.int().min(0),
    ease: z.number(),
    dueDate: dayField,
    mastered: z.boolean(),
    recordingKey: z.string().nullable(),
  }),
  keyedBy: ['translation', 'ref'],
  defaults: {
    pattern: 'gradual',
    accuracyGoal: 80,
    interval: 0,
    ease: 2.5,
    mastered: false,
    recordingKey: null,
  },
  together: [['interval', 'ease', 'dueDate', 'mastered']],
};

export const reviewLogs = {
  kind: 'plain',
  schema: z.looseObject({
    verseId: z.string(),
    mode: z.enum(['firstLetter', 'full', 'missingWord', 'speak']),
    accuracy: z.int().min(0).max(100),
    date: dayField,
    reviewedAt: momentField,
  }),
  datedBy: 'date',
};
