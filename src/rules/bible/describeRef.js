import { VERSE_COUNTS } from '../../constants/canon.js';
import { parseRef } from './references.js';

const numbers = ({ book, chapter, verse }) => {
  if (VERSE_COUNTS[book].length === 1) {
    return verse ?? '';
  }
  return verse ? `${chapter}:${verse}` : chapter;
};

/** A reference as people write it, such as "John 3:16–18". */
export const writeRef = (ref, titleOf) => {
  const { start, end } = parseRef(ref);
  const oneBook = start.book === end.book;
  const oneChapter = oneBook && start.chapter === end.chapter;
  const inFull = point => {
    const onePsalm = point.book === 'PSA' && (oneChapter || !oneBook);
    const name = titleOf(onePsalm ? 'onePsalm' : point.book);
    return `${name} ${numbers(point)}`.trim();
  };

  if (!oneChapter) {
    return `${inFull(start)}–${oneBook ? numbers(end) : inFull(end)}`;
  }
  return start.verse === end.verse
    ? inFull(start)
    : `${inFull(start)}–${end.verse}`;
};

/** `writeRef` in the language of `t`. */
export const describeRef = (ref, t) =>
  writeRef(ref, book => t(`canon.${book}`));
