import {
  chapterOf,
  chaptersIn,
  refExists,
  versesIn,
} from '../../src/rules/bible/references.js';
import { refsOverlap } from '../../src/rules/bible/selection.js';

// How much a long citation thins out over its verses, and how much a short passage is preferred.
const SPREAD = 0.3;
const BREVITY = 0.2;

/**
 * The passages on which the library agrees most, best first and one to a chapter.
 * Each of `witnesses`, `{refs, weight}`, backs every verse that it cites, and
 * backs each less the more it cites.
 */
export const rankPassages = (witnesses, taken, renownOf) => {
  const support = new Map();
  const candidates = new Map();
  for (const { refs, weight } of witnesses) {
    const passages = refs.filter(
      ref => refExists(ref) && chaptersIn(ref).length === 1,
    );
    const share = weight / Math.sqrt(passages.length);
    for (const ref of new Set(passages)) {
      const verses = versesIn(ref);
      candidates.set(ref, verses);
      verses.forEach(verse =>
        support.set(
          verse,
          share / verses.length ** SPREAD + (support.get(verse) ?? 0),
        ),
      );
    }
  }

  const scored = Array.from(candidates, ([ref, verses]) => ({
    ref,
    score:
      Math.hypot(...verses.map(verse => support.get(verse) * renownOf(verse))) /
      verses.length ** BREVITY,
  })).sort((a, b) => b.score - a.score);

  const byChapter = new Map();
  for (const { ref, score } of scored) {
    if (
      !byChapter.has(chapterOf(ref)) &&
      !taken.some(other => refsOverlap(other, ref))
    ) {
      byChapter.set(chapterOf(ref), { ref, score });
    }
  }
  const ranked = [...byChapter.values()];
  return ranked
    .filter(({ score }) => score > ranked[0].score / 4)
    .map(({ ref }) => ref);
};
