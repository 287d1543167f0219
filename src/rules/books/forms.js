import * as z from 'zod';
import { BOOK_UNITS, LONGEST_BOOK, RHYTHMS } from '../../constants/books.js';
import { LIMITS } from '../../constants/limits.js';
import { dayField, typedTitle } from '../fields.js';
import { looksLikeIsbn, readIsbn } from './isbn.js';
import { sumOf } from './progress.js';

const typedLine = z
  .string()
  .trim()
  .max(LIMITS.titleCharacters, 'errors.titleTooLong');

// Thousands may be grouped, as in "1,200" or "1 200".
const typedCount = (least, message) =>
  z
    .string()
    .trim()
    .regex(/^(\d*|[1-9]\d{0,2}([\s,.]\d{3})+)$/, message)
    .transform(text => Number(text.replace(/\D/g, '')))
    .pipe(
      z
        .number('books.errors.tooLarge')
        .min(least, message)
        .max(LONGEST_BOOK, 'books.errors.tooLarge'),
    );

const typedAmount = typedCount(1, 'books.errors.amount');

const refuse = (context, message, path = []) => {
  context.issues.push({ code: 'custom', input: context.value, message, path });
  return z.NEVER;
};

const toIsbn = (text, context) => {
  const { isbn, fault } = readIsbn(text);
  return isbn ?? refuse(context, fault);
};

/** `query` comes out as what it says of the book: `{isbn}` or `{title}`. */
export const searchForm = z.object({
  query: typedLine.transform((text, context) =>
    looksLikeIsbn(text) ? { isbn: toIsbn(text, context) } : { title: text },
  ),
});

export const bookForm = z
  .object({
    title: typedTitle,
    author: typedLine,
    isbn: typedLine.transform((text, context) =>
      text ? toIsbn(text, context) : null,
    ),
    unit: z.enum(BOOK_UNITS),
    total: typedAmount,
    headStart: typedCount(0, 'books.errors.headStart'),
    rhythm: z.enum(RHYTHMS),
    targetPerPeriod: typedAmount,
  })
  .transform((book, context) =>
    book.headStart < book.total
      ? book
      : refuse(context, 'books.errors.headStart', ['headStart']),
  );

/** Where the reader is, leaving out the session being edited. */
export const placeWithout = ({ book, sessions }, edited) =>
  book.headStart + sumOf(sessions) - (edited?.amount ?? 0);

/** Reads a `number` as an amount or as a place, as `mode` says, and gives `{amount, date}`. */
export const sessionForm = (reading, edited) => {
  const place = placeWithout(reading, edited);
  const room = Math.max(reading.book.total - place, edited?.amount ?? 0);
  return z
    .object({
      mode: z.enum(['amount', 'place']),
      number: typedAmount,
      date: dayField,
    })
    .transform(({ mode, number, date }, context) => {
      const amount = mode === 'place' ? number - place : number;
      if (amount < 1) {
        return refuse(context, 'books.errors.notFurther', ['number']);
      }
      return amount > room
        ? refuse(context, 'books.errors.pastEnd', ['number'])
        : { amount, date };
    });
};
