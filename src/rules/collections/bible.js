import * as z from 'zod';
import { HIGHLIGHT_COLORS } from '../../constants/tokens.js';
import { momentField, refField } from '../fields.js';

export const highlights = {
  kind: 'plain',
  schema: z.looseObject({
    translation: z.string(),
    ref: refField,
    color: z.enum(HIGHLIGHT_COLORS),
  }),
  keyedBy: ['translation', 'ref'],
};

export const notes = {
  kind: 'plain',
  schema: z.looseObject({
    ref: refField,
    body: z.string(),
    updatedAt: momentField,
  }),
  defaults: { body: '' },
  prose: ['body'],
};

// A null translation means the library's default.
export const readerPrefs = {
  kind: 'local',
  schema: z.looseObject({
    translation: z.string().nullable(),
    place: refField,
  }),
  keyedBy: [],
  defaults: { translation: null, place: 'JHN.1' },
};
