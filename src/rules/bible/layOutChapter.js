/**
 * Groups each block's spans into `runs`, one for each verse in it:
 * {verse, spans, isFirst}. The verse's number goes before its first run.
 */
export const layOutChapter = blocks => {
  const seen = new Set();
  return blocks.map(({ spans, ...block }) => {
    const runs = [];
    for (const span of spans) {
      if (runs.length === 0 || runs.at(-1).verse !== span.verse) {
        runs.push({
          verse: span.verse,
          spans: [],
          isFirst: !seen.has(span.verse),
        });
        seen.add(span.verse);
      }
      runs.at(-1).spans.push(span);
    }
    return { ...block, runs };
  });
};
