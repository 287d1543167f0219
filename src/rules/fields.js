import * as z from 'zod';
import { LIMITS } from '../constants/limits.js';
import { parseRef } from './bible/references.js';

// Fields that several records share.
export const dayField = z.iso.date();
export const momentField = z.iso.datetime({ offset: true });
export const timeField = z.iso.time({ precision: -1 });
export const refField = z.string().refine(ref => parseRef(ref) !== null);

// Fields for forms. Limits bind typing and never a merge, so records do not use
// these. A message is a translation key.
export const typedText = z
  .string()
  .max(LIMITS.textCharacters, 'errors.textTooLong');
export const typedTitle = z
  .string()
  .trim()
  .min(1, 'errors.required')
  .max(LIMITS.titleCharacters, 'errors.titleTooLong');

/** Turns a zod schema into formik's `validate`. */
export const validateWith = schema => values =>
  Object.fromEntries(
    (schema.safeParse(values).error?.issues ?? [])
      .map(issue => [issue.path[0], issue.message])
      .reverse(),
  );
