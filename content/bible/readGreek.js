import { OSIS_BOOKS, fromOsis } from './osis.js';

// These point into a critical apparatus that the pack does not hold.
const APPARATUS_SIGNS = /[⸀-⸅]\d?/g;

/** The verses of the SBL Greek New Testament, as `{ref, pieces}`. */
export const readGreek = files =>
  [...OSIS_BOOKS.keys()].flatMap(name =>
    Array.from(
      String(files.get(`data/sblgnt/text/${name}.txt`) ?? '').matchAll(
        /^\w+ (\d+):(\d+)\t(.*)/gm,
      ),
      ([, chapter, verse, text]) => ({
        ref: `${fromOsis(name)}.${chapter}.${verse}`,
        pieces: [{ text: text.replace(APPARATUS_SIGNS, '') }],
      }),
    ),
  );
