import {
  CHAPTERS,
  chapterOf,
  countVerses,
  formatRef,
  parseRef,
} from '../bible/references.js';

// About two minutes aloud.
const IDEAL_VERSES = 12;
const MOST_VERSES = 22;
// How many verses too long or too short a reading may be for the sake of each stop.
const WORTH = { chapter: 22, heading: 18, paragraph: 12 };

/** The verses after which a chapter's blocks begin a section or a paragraph. */
const findStops = blocks => {
  const stops = new Map();
  let last = 0;
  let stop = null;
  for (const { kind, spans } of blocks) {
    const verses = spans.map(span => span.verse).filter(Boolean);
    if (kind === 'heading') {
      stop = 'heading';
    } else if (kind !== 'poetry') {
      stop ??= 'paragraph';
    }
    if (verses.length > 0) {
      if (stop && verses[0] > last) {
        stops.set(verses[0] - 1, stop);
      }
      [last, stop] = [verses.at(-1), null];
    }
  }
  return stops;
};

/** A reading that starts at a verse and ends at a natural stop among its chapter's `blocks`. */
export const readingFrom = (verseRef, blocks) => {
  const { start } = parseRef(verseRef);
  const lastVerse = countVerses(start);
  const stops = findStops(blocks).set(lastVerse, 'chapter');
  const merit = verse =>
    (WORTH[stops.get(verse)] ?? 0) -
    Math.abs(verse - start.verse + 1 - IDEAL_VERSES);

  const furthest = Math.min(lastVerse, start.verse + MOST_VERSES - 1);
  let best = start.verse;
  for (let verse = start.verse; verse <= furthest; verse += 1) {
    best = merit(verse) >= merit(best) ? verse : best;
  }
  return formatRef(start, { ...start, verse: best });
};

/** The verse after a reading. A book leads to the next, and Revelation to Genesis. */
export const verseAfter = reading => {
  const { end } = parseRef(reading);
  if (end.verse < countVerses(end)) {
    return formatRef({ ...end, verse: end.verse + 1 });
  }
  return `${CHAPTERS[CHAPTERS.indexOf(chapterOf(reading)) + 1] ?? CHAPTERS[0]}.1`;
};
