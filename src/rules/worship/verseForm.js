import * as z from 'zod';
import { findRefs } from '../bible/findRefs.js';
import { versesIn } from '../bible/references.js';
import { typedTitle } from '../fields.js';

const MOST_VERSES = 8;

/** `memoryVerse` goes in as typed and comes out as a reference. */
export const verseForm = language =>
  z.object({
    memoryVerse: typedTitle
      .transform(text => findRefs(text, language))
      .pipe(
        z
          .array(z.string())
          .length(1, 'worship.errors.verse')
          .refine(
            refs => refs.flatMap(versesIn).length <= MOST_VERSES,
            'worship.errors.longVerse',
          ),
      )
      .transform(([ref]) => ref),
  });
