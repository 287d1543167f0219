import {
  chapterOf,
  chaptersIn,
  countVerses,
  formatRef,
  parseRef,
} from '../bible/references.js';

/** A range with verses at both ends, or as chapters where it holds them whole. */
export const spanRef = (start, end) => {
  const first = start.verse ?? 1;
  const last = end.verse ?? countVerses(end);
  const isWhole = first === 1 && last === countVerses(end);
  return formatRef(
    { ...start, verse: isWhole ? undefined : first },
    { ...end, verse: isWhole ? undefined : last },
  );
};

/** Cuts references at chapter ends, so that each lies within one chapter. */
export const splitByChapter = refs =>
  refs.flatMap(ref => {
    const { start, end } = parseRef(ref);
    return chaptersIn(ref).map((chapter, index, all) => {
      const whole = parseRef(chapter).start;
      return spanRef(
        index === 0 ? start : whole,
        index === all.length - 1 ? end : whole,
      );
    });
  });

/** The chapters whose last verse these references reach. */
export const chaptersFinishedBy = refs =>
  splitByChapter(refs)
    .filter(ref => {
      const { end } = parseRef(ref);
      return !(end.verse < countVerses(end));
    })
    .map(chapterOf);

/**
 * The pages that a translation needs to show these references: `[{ref, index}]`,
 * where `index` counts English chapters. English Joel 2 is two chapters in Hebrew.
 */
export const readingSteps = (refs, numbering) =>
  splitByChapter(refs).flatMap((ref, index) => {
    const { start, end } = parseRef(numbering?.toOwn(ref) ?? ref);
    if (start.chapter === end.chapter) {
      return { ref, index };
    }
    const lastOf = ({ book, chapter }) =>
      numbering.verseCounts[`${book}.${chapter}`];
    return [
      [start, start.verse ?? 1, lastOf(start)],
      [end, 1, end.verse ?? lastOf(end)],
    ].map(([point, first, last]) => ({
      ref: numbering.toEnglish(
        formatRef({ ...point, verse: first }, { ...point, verse: last }),
      ),
      index,
    }));
  });

const follows = (end, start) => {
  const last = end.verse ?? countVerses(end);
  const [chapter, verse] =
    last === countVerses(end) ? [end.chapter + 1, 1] : [end.chapter, last + 1];
  return (
    start.book === end.book &&
    start.chapter === chapter &&
    (start.verse ?? 1) === verse
  );
};

/** Joins neighbours that run on within a book. */
export const joinPassages = refs => {
  const spans = [];
  for (const { start, end } of refs.map(parseRef)) {
    const last = spans.at(-1);
    if (last && follows(last.end, start)) {
      last.end = end;
    } else {
      spans.push({ start, end });
    }
  }
  return spans.map(({ start, end }) => spanRef(start, end));
};
