const LETTERS = 'abcdefghijklmnopqrstuvwxyz';

const groupByVerse = spans => {
  const groups = [];
  for (const span of spans) {
    if (groups.length === 0 || groups.at(-1)[0].verse !== span.verse) {
      groups.push([]);
    }
    groups.at(-1).push(span);
  }
  return groups;
};

const breakAtVerses = block =>
  block.spans.length > 1 && block.spans.every(span => span.verse)
    ? groupByVerse(block.spans).map(spans => ({ ...block, spans }))
    : block;

// A highlight ends at the last word, so the space and footnotes after it stand apart.
const splitEnding = spans => {
  if (spans.at(-1).text.slice(-1).trim()) {
    return { spans, lastNotes: [] };
  }
  const last = spans.findLastIndex(span => span.text.trim());
  return {
    spans: spans
      .slice(0, last + 1)
      .map((span, at) =>
        at === last ? { ...span, text: span.text.trimEnd() } : span,
      ),
    lastNotes: spans.slice(last + 1).filter(span => span.note),
  };
};

/**
 * A chapter's blocks as the Reader draws them. `start` and `end` count characters
 * from the top, and are the same whether or not it is set `byVerse`.
 *   rows    [{kind, level, align, start, end, runs: [{verse?, isFirst, spans, lastNotes}]}]
 *   verses  [{number, ref, start, end, footnotes: [{letter, note}]}], where `ref`
 *           is what `refOf(number)` gives
 * A number with no `ref` is a psalm's title. Its run has a `titleNumber` and no verse.
 */
export const layOutChapter = (blocks, refOf, byVerse) => {
  const verses = new Map();
  // The footnotes of a heading or a title go with the verse after it, or else the last.
  const waiting = [];
  let offset = 0;
  let noteCount = 0;

  const takeSpan = span => {
    offset += span.text.length;
    if (!span.note) {
      return span;
    }
    waiting.push({ ...span, letter: LETTERS[noteCount++ % LETTERS.length] });
    return waiting.at(-1);
  };

  const toRun = group => {
    const number = group[0].verse;
    const ref = number && !verses.has(number) && refOf(number);
    const isFirst = Boolean(ref);
    if (isFirst) {
      verses.set(number, { number, ref, start: offset, footnotes: [] });
    }
    const { spans, lastNotes } = splitEnding(group.map(takeSpan));
    const verse = verses.get(number);
    if (verse) {
      verse.end = offset;
      verse.footnotes.push(...waiting.splice(0));
    }
    const titleNumber = verse ? undefined : number;
    return { verse, titleNumber, isFirst, spans, lastNotes };
  };

  const rows = (byVerse ? blocks.flatMap(breakAtVerses) : blocks).map(
    ({ kind, level, align, spans }) => {
      const start = offset;
      const runs = groupByVerse(spans).map(toRun);
      const isTitle = runs.length > 0 && runs.every(run => run.titleNumber);
      return {
        kind: isTitle ? 'title' : kind,
        level,
        align,
        runs,
        start,
        end: offset,
      };
    },
  );
  const all = [...verses.values()];
  all.at(-1)?.footnotes.push(...waiting);
  return { rows, verses: all };
};
