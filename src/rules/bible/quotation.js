import { describeRef } from './describeRef.js';
import { formatRef, parseRef, versesIn } from './references.js';

// `verses` is what a translation has of a passage: [{ref, text, ownRef?, joins?}].

export const joinVerses = verses => verses.map(verse => verse.text).join(' ');

/** The verses that were asked for by number and that the translation leaves out. */
export const omittedVerses = (passage, verses) => {
  if (!parseRef(passage).start.verse) {
    return [];
  }
  const present = new Set(
    verses.flatMap(({ ref, joins = [] }) => [ref, ...joins]),
  );
  return versesIn(passage).filter(ref => !present.has(ref));
};

/** The reference, then the translation's own numbers where they differ: "Psalm 51:1 (51:3)". */
export const citePassage = (passage, verses, t) => {
  const cited = describeRef(passage, t);
  if (!verses?.some(verse => verse.ownRef)) {
    return cited;
  }
  const [first, last] = [verses[0], verses.at(-1)].map(({ ref, ownRef }) =>
    parseRef(ownRef ?? ref),
  );
  const own = describeRef(formatRef(first.start, last.end), t);
  return own === cited ? cited : `${cited} (${own.split(' ').at(-1)})`;
};
