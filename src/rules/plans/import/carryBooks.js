import { bookNamed } from '../../bible/bookNames.js';
import { findRefs } from '../../bible/findRefs.js';
import { CHAPTER } from '../../bible/readCitation.js';
import { parseRef } from '../../bible/references.js';
import { matchAt, sticky } from '../../matchAt.js';
import { namesADay, readLabel } from './labels.js';

const PLACES = sticky`(${CHAPTER}\.? ?)?(\d{1,3})((?: ?[-:] ?\d{1,3}){0,3})(?=\t|$)`;
const LIST_NUMBER = sticky`\d+[.)][ \t]+`;
const AFTER_LABEL = sticky`[-:,. \t]*`;

/** Where a line's day numbers and dates end. */
const endOfLabels = text => {
  let end = matchAt(LIST_NUMBER, text, 0)?.end ?? 0;
  for (;;) {
    const label = !matchAt(PLACES, text, end) && readLabel(text, end);
    if (!namesADay(label)) {
      return end;
    }
    end = matchAt(AFTER_LABEL, text, label.end).end;
  }
};

// Where the reading above stopped. A book as a heading stops before its first chapter.
const stopOf = (above, language) => {
  if (above.heading) {
    return { book: above.heading, chapter: 0 };
  }
  const ends = findRefs(above.cell, language).map(ref => parseRef(ref).end);
  return ends.every(({ book }) => book === ends[0].book) ? ends.at(-1) : null;
};

const bookFor = (cell, above, { isSetOff, language }) => {
  const [, saysChapter, chapter, rest] = matchAt(PLACES, cell, 0) ?? [];
  const stop = chapter && above && stopOf(above, language);
  if (!stop) {
    return null;
  }
  // Bare numbers may be a date or a page, so they must go on from the reading above.
  const step = chapter - stop.chapter;
  const goesOn = step === 1 || (step === 0 && stop.verse && rest.includes(':'));
  const isReading =
    saysChapter || (goesOn && (isSetOff || (rest && above.isUnderBook)));
  return isReading ? stop.book : null;
};

/** Gives chapters with no book, as in "Day 2: 4-7", the book that stands above them. */
export const carryBooks = (texts, language) => {
  const carried = [...texts];
  const columns = [];

  texts.forEach((text, line) => {
    const labels = text.slice(0, endOfLabels(text));
    const cells = text.slice(labels.length).split('\t');
    const worded = cells.map((given, place) => {
      const above = columns[place];
      const isSetOff = place > 0 || /[-:)\t]\s*$|^\d+\. $/.test(labels);
      const book = bookFor(given.trim(), above, { isSetOff, language });
      const cell = book ? `${book} ${given.trim()}` : given;
      const heading =
        cell === text && bookNamed(cell.replace(/:$/, ''), language);
      if (book && above.heading) {
        carried[above.line] = '';
      }
      if (cell) {
        const isUnderBook = heading || (book && above.isUnderBook);
        columns[place] = { cell, line, heading, isUnderBook };
      }
      return cell;
    });
    carried[line] = labels + worded.join('\t');
  });
  return carried;
};
