import { VERSE_COUNTS } from '../../constants/canon.js';
import { LETTER, WORD_END, matchAt, sticky } from '../matchAt.js';
import { bookNamed } from './bookNames.js';
import { CHAPTERS, countVerses, existsIn, formatRef } from './references.js';

// A citation is one book name with the numbers after it: "Gen 12:1-9; 15".

const LONGEST_RUN_ON = 25;

const AND = `(?:and|y|e|och)${WORD_END}`;
const THROUGH = `(?:to|through|thru|al?|hasta|till)${WORD_END}`;
export const CHAPTER = `(?:chapters?|chaps?|chs?|cap[ií]tulos?|caps?|kapitel|kap)${WORD_END}`;
const VERSE = `(?:verses?|vers[ií]culos?|verserna|vers|vv?|vs)${WORD_END}`;
const WORD = `(?!${AND}|${THROUGH}|${CHAPTER}|${VERSE})${LETTER}{1,24}${WORD_END}`;
// A number that is part of a date or counts something: "3/1", "40 days".
const NOT_A_PLACE = String.raw`(?!\d|/\d|-\d+-\d{4}|\.\d+\.\d{4}|(?:st|nd|rd|th)${WORD_END}| ?(?:days|years|weeks|times|min(?:s|utes|utos|uter)?|d[ií]as|años|dagar|år)${WORD_END})`;

const NAME = sticky`(?:([1-5])(?:st|nd|rd|:[ae]|\.?[ºª°]|(?:e?r[ao]|er|d[ao]|[ao])(?=\.? \D))?\.?[ -]?(?:de )?)?((?:(?:i{1,3}|st?)\. ?|(?:i{1,3}|first|second|third)-)?${WORD}(?: (?:according to|${WORD})){0,5})`;
const BEFORE_NUMBERS = sticky`\.?(?: ?${CHAPTER}\.?)?(?:"?[,;\t]"?(?=[\d:-]+(?:[",;\t]|$))|:? ?)(?=\d)`;
const NUMBER = sticky`(?!\d{4}-\d+-)(\d+)${NOT_A_PLACE}(?:[a-d]${WORD_END})?`;
const VERSE_MARK = sticky` ?: ?(?=\d)|\.(?=\d)|,? ?${VERSE}\.? ?(?=\d)`;
const VERSE_COMMA = sticky`,(?=\d)|, (?=(\d+)-)`;
const RANGE = sticky` ?- ?| ${THROUGH} `;
const END = sticky`(?:(?:the |el )?(?:end|fin|final)|slut(?:et)?)${WORD_END}`;
const ONWARD = sticky` ?(?:ff|ss)${WORD_END}\.?`;
const LIST = sticky` ?(?:(;)|(?:, )?${AND}|[,&+]) ?|\.(?=\d)`;
const LOWER_CASE_WORD = / [a-zà-öø-ÿ]{2}/y;
const JOINS_ON = sticky` ${AND}`;

/** Makes the many dashes and spaces that people type into one of each. */
export const tidyText = text =>
  text
    .normalize('NFC')
    .replace(/[\u00ad\u200b-\u200f\ufeff]/g, '')
    .replace(/[-\u2010-\u2015\u2212]+/g, '-')
    .replace(/[^\S\t]+/g, ' ');

/** Spanish and Swedish may put a comma where English has a colon. */
export const styleOf = (text, language, verseCounts) => ({
  language,
  verseCounts,
  hasVerseComma: language !== 'en' && !/\d:\d/.test(text),
});

const readName = (text, position, { language }) => {
  const match = matchAt(NAME, text, position);
  if (!match) {
    return null;
  }
  const [, number = '', words] = match;
  const book = bookNamed(number + words.replace('-', ' '), language);
  return book && { book, end: match.end };
};

const hasOneChapter = book => VERSE_COUNTS[book].length === 1;

// "3" or "3:16" as {first, second?, end}.
const readNumbers = (text, position, style, isVerse) => {
  const first = matchAt(NUMBER, text, position);
  if (!first) {
    return null;
  }
  const alone = { first: Number(first[1]), end: first.end };
  let mark = matchAt(VERSE_MARK, text, first.end);
  if (style.hasVerseComma) {
    // "Mt 5, 1-12" has verses, and "Sal 42, 43-44" has chapters.
    const comma = matchAt(VERSE_COMMA, text, first.end);
    if (comma && !(Number(comma[1]) > alone.first)) {
      mark = comma;
    } else if (isVerse && mark?.[0] === '.' && /\d,\d/.test(text)) {
      return alone;
    }
  }
  const second = mark && matchAt(NUMBER, text, mark.end);
  // "Sal 3,1 Juan 2" starts another book, and "Juan 1,1-Juan 2,3" is a range.
  const startsName = () =>
    mark[0][0] === ',' &&
    text[second.end] !== '-' &&
    readName(text, mark.end, style);
  return second && !startsName()
    ? { ...alone, second: Number(second[1]), end: second.end }
    : alone;
};

// A lone number is a verse after a verse, and in a book of one chapter.
const toPoint = (book, { first, second }, before) => {
  if (second !== undefined) {
    return { book, chapter: first, verse: second };
  }
  if (before?.verse !== undefined) {
    return { book, chapter: before.chapter, verse: first };
  }
  return hasOneChapter(book) && first !== 1
    ? { book, chapter: 1, verse: first }
    : { book, chapter: first };
};

const lastChapterOf = book => ({ book, chapter: VERSE_COUNTS[book].length });

// A style may have the `verseCounts` of a translation that numbers in its own way.
const lastVerseOf = (point, { verseCounts }) =>
  verseCounts?.[`${point.book}.${point.chapter}`] ?? countVerses(point);

const endOf = (point, style) =>
  point.verse
    ? { ...point, verse: lastVerseOf(point, style) }
    : lastChapterOf(point.book);

const readFirstPoint = (text, { book, end }, style) => {
  const gap = matchAt(BEFORE_NUMBERS, text, end);
  const numbers = gap && readNumbers(text, gap.end, style);
  return numbers && { point: toPoint(book, numbers), end: numbers.end };
};

// "Genesis 49 - Exodus 2" is one reading, and "Genesis 1 - Matthew 1" is two.
const runsOn = (start, end) => {
  const [first, last] = [start, end].map(({ book, chapter }) =>
    CHAPTERS.indexOf(`${book}.${chapter}`),
  );
  return (
    start.book === end.book || (last > first && last - first < LONGEST_RUN_ON)
  );
};

const readRangeEnd = (text, { point: start, end: position }, style) => {
  const dash = matchAt(RANGE, text, position);
  const open = dash
    ? matchAt(END, text, dash.end)
    : start.verse && matchAt(ONWARD, text, position);
  if (open || !dash) {
    return open ? { point: endOf(start, style), end: open.end } : null;
  }
  const name = readName(text, dash.end, style);
  if (name) {
    const to = readFirstPoint(text, name, style);
    return to && (dash[0] !== ' - ' || runsOn(start, to.point)) ? to : null;
  }
  const numbers = readNumbers(text, dash.end, style, start.verse);
  // In "Matthew 10 - 12 apostles are sent" the number belongs to the theme.
  const isTheme =
    numbers &&
    dash[0] === ' - ' &&
    matchAt(LOWER_CASE_WORD, text, numbers.end) &&
    !matchAt(JOINS_ON, text, numbers.end) &&
    !readName(text, numbers.end + 1, style);
  return numbers && !isTheme
    ? { point: toPoint(start.book, numbers, start), end: numbers.end }
    : null;
};

// Null for a passage that the Bible lacks: it is never trimmed to fit.
const toRef = (start, end, style) => {
  if (start.verse === 0 || end.verse === 0) {
    return null;
  }
  const ref =
    start.verse || end.verse
      ? formatRef(
          { ...start, verse: start.verse ?? 1 },
          { ...end, verse: end.verse ?? lastVerseOf(end, style) },
        )
      : formatRef(start, end);
  const count = point =>
    Math.max(lastVerseOf(point, style), countVerses(point));
  return existsIn(count, ref) ? ref : null;
};

const readWholeBooks = (text, name, style) => {
  const dash = matchAt(RANGE, text, name.end);
  const other = dash && readName(text, dash.end, style);
  const last = other && !readFirstPoint(text, other, style) ? other : name;
  const ref = toRef(
    { book: name.book, chapter: 1 },
    lastChapterOf(last.book),
    style,
  );
  return { book: name.book, refs: [ref], end: last.end, isBare: true };
};

const readNextPoint = (text, { point, end }, style) => {
  const gap = matchAt(LIST, text, end);
  if (!gap || readName(text, gap.end, style)) {
    return null;
  }
  const before = gap[1] ? undefined : point;
  const numbers = readNumbers(text, gap.end, style, before?.verse);
  return (
    numbers && { point: toPoint(point.book, numbers, before), end: numbers.end }
  );
};

/**
 * The citation that starts exactly at `position` of a tidied text, as
 * `{book, refs, end, isBare}`, or null. A passage that does not exist is a null
 * in `refs`. `isBare` marks a book named with no numbers.
 */
export const readCitation = (text, position, style) => {
  const name = readName(text, position, style);
  let from = name && readFirstPoint(text, name, style);
  if (!from) {
    return name && readWholeBooks(text, name, style);
  }
  const refs = [];
  let to;
  while (from) {
    to = readRangeEnd(text, from, style) ?? from;
    refs.push(toRef(from.point, to.point, style));
    from = readNextPoint(text, to, style);
  }
  return { book: name.book, refs, end: to.end, isBare: false };
};
