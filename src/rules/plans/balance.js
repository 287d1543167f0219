import { CHAPTER_WORDS } from '../../constants/chapterWords.js';
import { countVerses, parseRef } from '../bible/references.js';
import { clamp } from '../clamp.js';
import { sumBy } from '../lists.js';
import { joinPassages, spanRef, splitByChapter } from './passages.js';

const WORDS_A_MINUTE = 200;

// A part of a chapter is taken to have its share of the chapter's words.
const measure = ref => {
  const { start, end } = parseRef(ref);
  const first = start.verse ?? 1;
  const verses = (end.verse ?? countVerses(end)) - first + 1;
  const whole = CHAPTER_WORDS[start.book][start.chapter - 1];
  return { start, first, verses, words: (whole * verses) / countVerses(start) };
};

export const countWords = refs =>
  sumBy(splitByChapter(refs), ref => measure(ref).words);

/** About how long each of `dayCount` days takes to read. */
export const minutesFor = (refs, dayCount = 1) =>
  Math.max(Math.round(countWords(refs) / dayCount / WORDS_A_MINUTE), 1);

/** Divides items, in order, into at most `count` runs of about equal weight. */
export const shareOut = (items, count, weigh = () => 1) => {
  const weights = items.map(item => weigh(item));
  const runs = [];
  let weightLeft = sumBy(weights);
  let from = 0;
  for (let left = Math.min(count, items.length); left > 0; left -= 1) {
    let to = from + 1;
    let weight = weights[from];
    while (
      to <= items.length - left &&
      weight + weights[to] / 2 <= weightLeft / left
    ) {
      weight += weights[to];
      to += 1;
    }
    runs.push(items.slice(from, to));
    weightLeft -= weight;
    from = to;
  }
  return runs;
};

const cut = ({ start, first, verses }, wanted) => {
  const pieces = clamp(wanted, 1, verses);
  const verseAt = piece => first + Math.round((verses * piece) / pieces);
  return Array.from({ length: pieces }, (_, piece) =>
    spanRef(
      { ...start, verse: verseAt(piece) },
      { ...start, verse: verseAt(piece + 1) - 1 },
    ),
  );
};

/**
 * Divides passages into days of about the same number of words. A chapter is cut
 * only where it is much longer than a day, or there are too few to go round.
 */
export const balanceDays = (refs, dayCount) => {
  const chapters = splitByChapter(refs).map(measure);
  const perDay = sumBy(chapters, ({ words }) => words) / dayCount;
  const cutAll = round =>
    chapters.flatMap(chapter => cut(chapter, round(chapter.words / perDay)));
  const pieces = cutAll(Math.round);
  return shareOut(
    pieces.length >= dayCount ? pieces : cutAll(Math.ceil),
    dayCount,
    ref => measure(ref).words,
  ).map(joinPassages);
};
