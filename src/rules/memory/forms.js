import * as z from 'zod';
import { typedText, typedTitle } from '../fields.js';
import { foldLetters } from './words.js';

export const collectionForm = z.object({ name: typedTitle });

export const wordingForm = z.object({
  text: typedText.trim().refine(foldLetters, 'errors.required'),
});
