import * as z from 'zod';
import { BOOK_UNITS, RHYTHMS } from '../../constants/books.js';
import { dayField, momentField } from '../fields.js';

const goal = { rhythm: z.enum(RHYTHMS), targetPerPeriod: z.int().min(1) };

export const books = {
  kind: 'plain',
  schema: z.looseObject({
    title: z.string(),
    author: z.string(),
    isbn: z.string().nullable(),
    unit: z.enum(BOOK_UNITS),
    total: z.int().min(1),
    // Read before the book was added, and so part of no period.
    headStart: z.int().min(0),
    ...goal,
    // Oldest first, so that a past period is judged by the goal it had.
    earlierGoals: z.array(z.looseObject({ ...goal, until: dayField })),
    addedOn: dayField,
    // Kept here so that the shelf and Today need no finished book's sessions.
    finishedOn: dayField.nullable(),
    isMarkedFinished: z.boolean(),
  }),
  defaults: {
    author: '',
    isbn: null,
    unit: 'pages',
    headStart: 0,
    rhythm: 'weekly',
    earlierGoals: [],
    finishedOn: null,
    isMarkedFinished: false,
  },
  together: [
    ['rhythm', 'targetPerPeriod'],
    ['finishedOn', 'isMarkedFinished'],
  ],
};

export const bookSessions = {
  kind: 'plain',
  schema: z.looseObject({
    bookId: z.string(),
    amount: z.int().min(1),
    date: dayField,
    loggedAt: momentField,
  }),
  datedBy: 'date',
  redated: true,
};
