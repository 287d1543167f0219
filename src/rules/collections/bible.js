import * as z from 'zod';
import { LINE_SPACINGS } from '../../constants/reading.js';
import { HIGHLIGHT_COLORS, TYPE_SIZES } from '../../constants/tokens.js';
import { dayField, momentField, refField } from '../fields.js';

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

export const chapterReads = {
  kind: 'plain',
  schema: z.looseObject({ ref: refField, date: dayField }),
  keyedBy: ['ref', 'date'],
  datedBy: 'date',
};

// A null translation or commentary means the library's default.
export const readerPrefs = {
  kind: 'local',
  schema: z.looseObject({
    translation: z.string().nullable(),
    commentary: z.string().nullable(),
    place: refField,
    textSize: z.number(),
    spacing: z.enum(Object.keys(LINE_SPACINGS)),
    redLetters: z.boolean(),
    footnotes: z.boolean(),
    byVerse: z.boolean(),
  }),
  keyedBy: [],
  defaults: {
    translation: null,
    commentary: null,
    place: 'JHN.1',
    textSize: TYPE_SIZES.reading[0],
    spacing: 'normal',
    redLetters: false,
    footnotes: true,
    byVerse: false,
  },
};
