import * as z from 'zod';
import { LIMITS } from '../../constants/limits.js';
import { describeRef } from '../bible/describeRef.js';
import { findRefs } from '../bible/findRefs.js';
import { chaptersIn } from '../bible/references.js';
import { typedText, typedTitle } from '../fields.js';

const VERSES_CHARACTERS = 500;

// Each part must add a passage, so that a slip is pointed out and not dropped. It
// is read with the parts before it, since "Psalm 23; 91" names its book once.
const readVerses = (text, language) => {
  const parts = text
    .split(/[;\n]|,(?=\s*\d?\s*[^\d\s,;:.–-])/)
    .filter(part => part.trim());
  let refs = [];
  for (let count = 1; count <= parts.length; count += 1) {
    const found = findRefs(parts.slice(0, count).join(';'), language);
    if (found.length <= refs.length) {
      return null;
    }
    refs = found;
  }
  return [...new Set(refs)];
};

/** References as the editor shows them. "Jude 1" alone would read back as the whole book. */
export const writeVerses = (refs, t) =>
  refs
    .map(ref =>
      describeRef(ref, t).replace(/ 1$/, ref.endsWith('.1.1') ? ' 1:1' : ' 1'),
    )
    .join('; ');

const fitOnCard = refs =>
  refs.length <= LIMITS.versesPerCard &&
  refs.every(ref => chaptersIn(ref).length === 1);

/** The card editor's rules. `verseRefs` goes in as typed and comes out as references. */
export const cardForm = language =>
  z.looseObject({
    title: typedTitle,
    body: typedText.trim(),
    verseRefs: z
      .string()
      .max(VERSES_CHARACTERS, 'prayer.errors.longPassage')
      .transform(text => readVerses(text, language))
      .pipe(
        z
          .array(z.string(), 'prayer.errors.verses')
          .refine(fitOnCard, 'prayer.errors.longPassage'),
      ),
  });
