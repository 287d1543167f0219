import * as z from 'zod';
import { dayField, momentField } from '../fields.js';

export const plans = {
  kind: 'plain',
  schema: z.looseObject({
    title: z.string(),
    type: z.enum(['traditional', 'chronological', 'custom', 'creed']),
    createdOn: dayField,
    // Days fall on these weekdays (Sunday is 0), from the start date on.
    startDate: dayField,
    weekdays: z.array(z.int().min(0).max(6)).min(1).max(7),
    // Unread days before this index are left out: the reader began later, or skipped.
    startAt: z.int().min(0),
    finishedOn: dayField.nullable(),
    role: z.enum(['owner', 'member']).nullable(),
    shareCode: z.string().nullable(),
    shareUrl: z.string().nullable(),
    showsProgress: z.boolean(),
  }),
  defaults: {
    weekdays: [0, 1, 2, 3, 4, 5, 6],
    startAt: 0,
    finishedOn: null,
    role: null,
    shareCode: null,
    shareUrl: null,
    showsProgress: false,
  },
  together: [['role', 'shareCode', 'shareUrl']],
};

// Days are filed under the month in which their plan was made, which never
// changes. So Today loads the days of running plans and leaves the rest on disk.
export const planDays = {
  kind: 'plain',
  schema: z.looseObject({
    planId: z.string(),
    createdOn: dayField,
    dayIndex: z.int().min(0),
    // Bible references or, in a creed plan, unit references. A day whose
    // readings were spread over later days has none.
    refs: z.array(z.string()),
    // How many of an unfinished day's chapters have been read.
    stepsRead: z.int().min(0),
    doneAt: momentField.nullable(),
    doneOn: dayField.nullable(),
  }),
  keyedBy: ['planId', 'dayIndex'],
  datedBy: 'createdOn',
  defaults: { stepsRead: 0, doneAt: null, doneOn: null },
  together: [['doneAt', 'doneOn']],
};
