import { readCitation, styleOf } from '../../bible/readCitation.js';
import { LETTER, matchAt, sticky } from '../../matchAt.js';
import { namesADay, readLabel } from './labels.js';

const MARKS = sticky`(?:(?!${LETTER})\D|\b(?:and|y|e|och)(?= ))+`;
const NUMBER = sticky`\d+(?:st|nd|rd|th)?`;
const LIST_NUMBER = sticky`\d+(?:(\.) ?|[ -])`;
const WORD = sticky`${LETTER}+`;
const READING_FOLLOWS = sticky`:?[ \t]\w`;
const NUMBERS_FOLLOW = sticky`[ :]?\d`;
const MARCH_OR_MARK = sticky`mar\.?[ -]?\d+(?!\d|[:-]\d{1,3}(?!\d| ?${LETTER}))`;
const LAST_LISTED_NUMBER = /[,;] ?(\d\d?)$/;

/**
 * Cuts a repaired line into `{kind, before, ...}`: citations, labels, numbers and
 * words, where `before` is the punctuation in front. Two things that one line
 * cannot tell are given for the whole text: `isNumbered` (lines open with a day
 * number, so "2 John 2" is day 2) and `hasMarch` ("Mar 3" is a date).
 */
export const tokenize = (
  text,
  { language, isNumbered, hasMarch, verseCounts },
) => {
  const style = styleOf(text, language, verseCounts);
  const tokens = [];
  const seen = new Set();

  const readListNumber = position => {
    const number = matchAt(LIST_NUMBER, text, position);
    const isExpected = number?.[1]
      ? tokens.length === 0
      : isNumbered && !seen.has('number') && !seen.has('citation');
    return number && isExpected && readCitation(text, number.end, style)
      ? { kind: 'number', end: matchAt(NUMBER, text, position).end }
      : null;
  };

  // After a date it is Mark, unless it opens a second column of days.
  const readMarch = position => {
    const date =
      hasMarch &&
      matchAt(MARCH_OR_MARK, text, position) &&
      readLabel(text, position);
    const opensColumn = () =>
      seen.has('citation') && matchAt(READING_FOLLOWS, text, date.end);
    return date && (!seen.has('date') || opensColumn()) ? date : null;
  };

  // In "Gen 1,13 Jan 2027" the 13 opens a date, and is no chapter.
  const readUpToDate = position => {
    const citation = readCitation(text, position, style);
    const last =
      citation && LAST_LISTED_NUMBER.exec(text.slice(position, citation.end));
    const date = last && readLabel(text, citation.end - last[1].length);
    return date?.value && !matchAt(NUMBERS_FOLLOW, text, date.end)
      ? readCitation(text.slice(0, position + last.index), position, style)
      : citation;
  };

  const readToken = position => {
    const early = readMarch(position) ?? readListNumber(position);
    if (early) {
      return early;
    }
    const citation = readUpToDate(position);
    // "Jue" alone is Thursday, and "Jue 4" is Judges.
    const label = (!citation || citation.isBare) && readLabel(text, position);
    if (label || citation) {
      return label || { kind: 'citation', ...citation };
    }
    const number = matchAt(NUMBER, text, position);
    return number
      ? { kind: 'number', end: number.end }
      : { kind: 'word', end: matchAt(WORD, text, position).end };
  };

  for (let position = 0; ; position = tokens.at(-1).end) {
    const marks = matchAt(MARKS, text, position);
    const start = marks?.end ?? position;
    if (start >= text.length) {
      return tokens;
    }
    const token = readToken(start);
    if (namesADay(token) && seen.has('citation')) {
      seen.clear();
    }
    seen.add(token.kind);
    token.before = marks?.[0].replaceAll(' ', '') ?? '';
    token.text = text.slice(start, token.end);
    tokens.push(token);
  }
};
