import { fadeOut } from './choices.js';
import { splitBites } from './parts.js';

/**
 * The steps that teach a passage: `[{kind, part?, words, hidden?}]`. Each part is
 * read, faded twice and recalled. Then several parts are recalled as a whole, and
 * last comes the reference. `hidden` lists positions; without it, all are hidden.
 */
export const planLearning = (words, random) => {
  const bites = splitBites(words);
  const steps = bites.flatMap((bite, part) => {
    const [some, most] = fadeOut(bite, 3, random);
    return [
      { kind: 'read' },
      { kind: 'fade', hidden: some },
      { kind: 'fade', hidden: most },
      { kind: 'recall' },
    ].map(step => ({ ...step, part, words: bite }));
  });
  return [
    ...steps,
    ...(bites.length > 1 ? [{ kind: 'whole', words }] : []),
    { kind: 'reference', words: bites[0] },
  ];
};
