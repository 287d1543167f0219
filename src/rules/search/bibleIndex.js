import { buildIndex } from './buildIndex.js';

/** The index of a Bible's verses, `[{ref, text}]`, grouped by book. */
export const buildSearchParts = (verses, language) =>
  buildIndex(
    verses.map(({ ref, text }) => ({ key: ref, text, group: ref.slice(0, 3) })),
    language,
  );
