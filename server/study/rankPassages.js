import {
  chapterOf,
  chaptersIn,
  refExists,
  versesIn,
} from '../../src/rules/bible/references.js';
import { refsOverlap } from '../../src/rules/bible/selection.js';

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
    passages.forEach(ref =>
      candidates.set(ref, Math.max(share, candidates.get(ref) ?? 0)),
    );
    for (const verse of new Set(passages.flatMap(versesIn))) {
      support.set(verse, share + (support.get(verse) ?? 0));
    }
  }

  // A passage is as good as its best verse, less a little for its length.
  const scoreOf = (verses, share) =>
    Math.max(
      ...verses.map(verse => (share + support.get(verse)) * renownOf(verse)),
    ) /
    verses.length ** 0.15;
  const scored = Array.from(candidates, ([ref, share]) => ({
    ref,
    score: scoreOf(versesIn(ref), share),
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
