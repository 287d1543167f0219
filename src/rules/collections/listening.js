import * as z from 'zod';
import { RADIO_MAX_REPEATS, SKIPS, SPEED } from '../../constants/listening.js';
import { clamp } from '../clamp.js';

const clampSpeed = speed =>
  clamp(Math.round(speed / SPEED.step) * SPEED.step, SPEED.min, SPEED.max);

export const audioPrefs = {
  kind: 'plain',
  schema: z.looseObject({
    speed: z.number().overwrite(clampSpeed),
    skip: z.enum(SKIPS),
  }),
  keyedBy: [],
  defaults: { speed: 1, skip: 'verse' },
};

export const radioPrefs = {
  kind: 'local',
  schema: z.looseObject({
    playlist: z.enum(['due', 'all', 'collection']),
    collection: z.string().nullable(),
    // `device`, `mine` or a narration's id. Null takes the first narration there is.
    voice: z.string().nullable(),
    // Null makes each pause as long as its verse.
    pauseSeconds: z.int().positive().nullable(),
    repeats: z.int().min(1).max(RADIO_MAX_REPEATS),
    loop: z.boolean(),
  }),
  keyedBy: [],
  defaults: {
    playlist: 'all',
    collection: null,
    voice: null,
    pauseSeconds: null,
    repeats: 1,
    loop: true,
  },
};
