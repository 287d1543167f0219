import { versesOf } from '../../src/rules/bible/chapters.js';
import { buildSearchParts } from '../../src/rules/search/bibleIndex.js';

const countVerses = chapters => {
  const counts = {};
  for (const [ref, blocks] of chapters) {
    counts[ref] = Math.max(
      ...blocks.flatMap(({ spans }) => spans.map(({ verse = 0 }) => verse)),
    );
  }
  return counts;
};

/** The parts of a Bible pack, from `[chapterRef, blocks]` pairs in reading order. */
export const bibleParts = ({ language, chapters, shifts = [] }) => [
  ...chapters,
  ['numbering', { verseCounts: countVerses(chapters), shifts }],
  ...buildSearchParts(
    chapters.flatMap(([ref, blocks]) => versesOf(ref, blocks)),
    language,
  ),
];
