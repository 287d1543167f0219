import * as z from 'zod';
import { dayField, momentField, refField } from '../fields.js';
import { GOALS, PATTERNS, REVIEW_MODES } from '../memory/scheduler.js';

const routine = {
  pattern: z.enum(PATTERNS),
  accuracyGoal: z.int().min(GOALS.min).max(GOALS.max),
};
const DEFAULT_ROUTINE = { pattern: 'gradual', accuracyGoal: 80 };

export const memoryVerses = {
  kind: 'plain',
  schema: z.looseObject({
    ref: refField,
    translation: z.string(),
    text: z.string(),
    ...routine,
    interval: z.int().min(0),
    ease: z.number(),
    dueDate: dayField,
    mastered: z.boolean(),
    recordingKey: z.string().nullable(),
    recordingMs: z.int().nullable(),
    collections: z.array(z.string()),
    // How often each word was missed, by its position in the text.
    misses: z.record(z.string(), z.int()),
  }),
  keyedBy: ['translation', 'ref'],
  defaults: {
    ...DEFAULT_ROUTINE,
    interval: 0,
    ease: 2.5,
    mastered: false,
    recordingKey: null,
    recordingMs: null,
    collections: [],
    misses: {},
  },
  media: ['recordingKey'],
  together: [
    ['interval', 'ease', 'dueDate', 'mastered'],
    ['recordingKey', 'recordingMs'],
  ],
};

export const reviewLogs = {
  kind: 'plain',
  schema: z.looseObject({
    verseId: z.string(),
    mode: z.enum(REVIEW_MODES),
    accuracy: z.int().min(0).max(100),
    // Whether this was the attempt that moved the verse's schedule.
    wasDue: z.boolean(),
    date: dayField,
    reviewedAt: momentField,
  }),
  datedBy: 'date',
  defaults: { wasDue: true },
};

// What a new verse starts with, and the mode that was last used.
export const memoryPrefs = {
  kind: 'plain',
  schema: z.looseObject({ ...routine, mode: z.enum(REVIEW_MODES) }),
  keyedBy: [],
  defaults: { ...DEFAULT_ROUTINE, mode: 'firstLetter' },
};
