import * as z from 'zod';
import { HABIT_KINDS } from '../../constants/habits.js';
import { dayField, momentField, timeField } from '../fields.js';

const habitKind = z.enum(HABIT_KINDS);

export const habitConfigs = {
  kind: 'plain',
  schema: z.looseObject({
    kind: habitKind,
    enabled: z.boolean(),
    order: z.int(),
    reminderTime: timeField.nullable(),
  }),
  keyedBy: ['kind'],
  defaults: { enabled: false, order: 0, reminderTime: null },
};

// Each switch is dated, so a past day is judged by the habits enabled then.
export const habitSwitches = {
  kind: 'plain',
  schema: z.looseObject({ habitKind, date: dayField, enabled: z.boolean() }),
  keyedBy: ['habitKind', 'date'],
};

export const habitLogs = {
  kind: 'plain',
  schema: z.looseObject({
    habitKind,
    date: dayField,
    completedAt: momentField,
  }),
  keyedBy: ['habitKind', 'date'],
  datedBy: 'date',
};

// `weekStart` counts from Sunday as 0; null follows the device's locale.
export const calendarPrefs = {
  kind: 'plain',
  schema: z.looseObject({ weekStart: z.int().min(0).max(6).nullable() }),
  keyedBy: [],
  defaults: { weekStart: null },
};
