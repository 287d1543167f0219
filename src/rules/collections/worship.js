import * as z from 'zod';
import { dayField, momentField, refField, timeField } from '../fields.js';

// The family's place, which is apart from the user's own plans and reviews.
export const worshipPrefs = {
  kind: 'plain',
  schema: z.looseObject({
    nextVerse: refField,
    // A creed's id or "none". It and the songbook are null until chosen.
    catechism: z.string().nullable(),
    songbook: z.string().nullable(),
    // The next question of each catechism and song of each songbook, by its id.
    places: z.record(z.string(), z.string()),
    // A song picked by hand for the next worship, which is sung in any season.
    pickedSong: z.string().nullish(),
    memoryVerse: refField,
    cardIds: z.array(z.string()),
    weekdays: z.array(z.int().min(0).max(6)),
    reminderTime: timeField.nullable(),
  }),
  keyedBy: [],
  defaults: {
    nextVerse: 'MRK.1.1',
    catechism: null,
    songbook: null,
    places: {},
    memoryVerse: 'PSA.119.105',
    cardIds: [],
    weekdays: [0, 1, 2, 3, 4, 5, 6],
    reminderTime: null,
  },
};

export const worshipLogs = {
  kind: 'plain',
  schema: z.looseObject({
    date: dayField,
    passage: refField,
    doneAt: momentField,
    question: z.string().nullable(),
    // A psalm from the Bible has no title: its reference names it.
    song: z.looseObject({ ref: z.string(), title: z.string().nullable() }),
  }),
  keyedBy: ['date', 'passage'],
  datedBy: 'date',
};
