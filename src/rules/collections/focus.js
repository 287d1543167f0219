import * as z from 'zod';
import { BREAK_MINUTES } from '../../constants/focus.js';
import { momentField, timeField } from '../fields.js';

// Local, because the system's tokens in `targets` mean nothing on another device.
export const blockRules = {
  kind: 'local',
  schema: z.looseObject({
    enabled: z.boolean(),
    targets: z.array(z.string()),
    domains: z.array(z.string()),
    schedule: z
      .object({
        days: z.array(z.int().min(0).max(6)),
        start: timeField,
        end: timeField,
      })
      .nullable(),
    breakMinutes: z.int().min(BREAK_MINUTES.min).max(BREAK_MINUTES.max),
    earnMethod: z.enum(['prayer', 'verse']),
  }),
  keyedBy: [],
  unexported: true,
  defaults: {
    enabled: false,
    targets: [],
    domains: [],
    schedule: null,
    breakMinutes: 5,
    earnMethod: 'prayer',
  },
};

// One record: a new grant replaces the last, so no clock change can revive two.
export const breakGrants = {
  kind: 'local',
  schema: z.looseObject({ grantedAt: momentField, expiresAt: momentField }),
  keyedBy: [],
  unexported: true,
};
