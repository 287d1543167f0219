import { compareRefs, formatRef, parseRef, refContains } from './references.js';

export const firstVerseOf = ref => {
  const { start } = parseRef(ref);
  return formatRef({ ...start, verse: start.verse ?? 1 });
};

export const refsOverlap = (a, b) =>
  refContains(a, firstVerseOf(b)) || refContains(b, firstVerseOf(a));

/** The first of a chapter's `verses`, `[{ref}]`, that lies in a passage. */
export const verseWithin = (passage, verses) => {
  const first = firstVerseOf(passage);
  return (
    verses.find(({ ref }) => ref === first) ??
    verses.find(({ ref }) => refsOverlap(passage, ref))
  );
};

const span = (first, last) =>
  formatRef(parseRef(first).start, parseRef(last).end);

/**
 * The selected range after a tap on one of a chapter's `refs`. A tap outside the
 * range stretches it; a tap inside lets go of that verse and those beyond it.
 */
export const afterTap = (selection, tapped, refs) => {
  const all = [...new Set(refs)];
  const held = selection ? all.filter(ref => refsOverlap(selection, ref)) : [];
  const at = held.indexOf(tapped);
  let next = [...held, tapped].sort(compareRefs);
  if (at >= 0) {
    next = at === 0 ? held.slice(1) : held.slice(0, at);
  }
  return next.length > 0 ? span(next[0], next.at(-1)) : null;
};

/** Highlights in the Bible's order, with neighbours of one colour joined into ranges. */
export const joinHighlights = highlights => {
  const ranges = [];
  const latest = new Map();
  const sorted = [...highlights].sort((a, b) => compareRefs(a.ref, b.ref));
  for (const { id, translation, ref, color } of sorted) {
    const range = latest.get(translation);
    const end = range?.color === color && parseRef(range.ref).end;
    if (end && formatRef({ ...end, verse: end.verse + 1 }) === ref) {
      range.ref = span(range.ref, ref);
    } else {
      ranges.push({ id, translation, ref, color });
      latest.set(translation, ranges.at(-1));
    }
  }
  return ranges;
};
