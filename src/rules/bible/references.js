import { BOOKS, VERSE_COUNTS } from '../../constants/canon.js';

// A reference is a USFM code: a chapter (GEN.1), a verse (JHN.3.16), or a range
// with both ends in full (GEN.1-GEN.2). A point is one end: {book, chapter, verse?}.

const POINT = /^([1-3A-Z][A-Z]{2})\.([1-9]\d*)(?:\.([1-9]\d*))?$/;
const BOOK_ORDER = new Map(BOOKS.map((book, index) => [book, index]));

export const CHAPTERS = BOOKS.flatMap(book =>
  VERSE_COUNTS[book].map((_, index) => `${book}.${index + 1}`),
);

const parsePoint = text => {
  const [, book, chapter, verse] = POINT.exec(text) ?? [];
  if (!BOOK_ORDER.has(book)) {
    return null;
  }
  return { book, chapter: Number(chapter), verse: verse && Number(verse) };
};

const formatPoint = ({ book, chapter, verse }) =>
  verse ? `${book}.${chapter}.${verse}` : `${book}.${chapter}`;

const comparePoints = (a, b) =>
  BOOK_ORDER.get(a.book) - BOOK_ORDER.get(b.book) ||
  a.chapter - b.chapter ||
  (a.verse ?? 0) - (b.verse ?? 0);

/** Gives `{start, end}`, or null when the text is not shaped like a reference. */
export const parseRef = ref => {
  const ends = ref.split('-').map(parsePoint);
  const [start, end = start] = ends;
  return ends.length <= 2 && start && end ? { start, end } : null;
};

export const formatRef = (start, end = start) => {
  const [first, last] = [formatPoint(start), formatPoint(end)];
  return first === last ? first : `${first}-${last}`;
};

export const compareRefs = (a, b) =>
  comparePoints(parseRef(a).start, parseRef(b).start);

export const countVerses = ({ book, chapter }) =>
  VERSE_COUNTS[book][chapter - 1] ?? 0;

/** Whether the reference names real text where `count(point)` gives a chapter's verses. */
export const existsIn = (count, ref) => {
  const { start, end } = parseRef(ref) ?? {};
  return Boolean(
    start &&
    !start.verse === !end.verse &&
    comparePoints(start, end) <= 0 &&
    [start, end].every(point => (point.verse ?? 1) <= count(point)),
  );
};

/** Whether the reference names real text in English numbering. */
export const refExists = ref => existsIn(countVerses, ref);

const chapterAt = ({ book, chapter }) => `${book}.${chapter}`;

/** The chapter in which the reference starts. */
export const chapterOf = ref => chapterAt(parseRef(ref).start);

export const chaptersIn = ref => {
  const { start, end } = parseRef(ref);
  return CHAPTERS.slice(
    CHAPTERS.indexOf(chapterAt(start)),
    CHAPTERS.indexOf(chapterAt(end)) + 1,
  );
};

export const refContains = (ref, verseRef) => {
  const { start, end } = parseRef(ref);
  const point = parsePoint(verseRef);
  return (
    comparePoints(start, point) <= 0 &&
    comparePoints(point, { ...end, verse: end.verse ?? Infinity }) <= 0
  );
};

/** Every verse of the reference, in English numbering. */
export const versesIn = ref => {
  const { start, end } = parseRef(ref);
  return chaptersIn(ref).flatMap((chapter, index, all) => {
    const first = (index === 0 && start.verse) || 1;
    const last =
      (index === all.length - 1 && end.verse) ||
      countVerses(parsePoint(chapter));
    return Array.from(
      { length: last - first + 1 },
      (_, step) => `${chapter}.${first + step}`,
    );
  });
};
