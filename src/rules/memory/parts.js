import { clamp } from '../clamp.js';

// As many words as can be learned, or played with, in one go.
const BITE_WORDS = 26;
// In points: what a review's frame and the keyboard take, and an average word.
const FRAME = { width: 72, height: 560 };
const WORD = { width: 56, height: 38 };

/** How many words of a review stay in view above the keyboard. */
export const wordsInView = ({ width, height, fontScale }) => {
  const room = (width - FRAME.width) * (height - FRAME.height);
  const count = Math.floor(room / (WORD.width * WORD.height * fontScale ** 2));
  return clamp(count, 10, 36);
};

const pauseAfter = ({ tail }) =>
  [/[.?!׃]/, /[;:·]/, /[,—–]/, /^/].findIndex(marks => marks.test(tail));

/** Cuts a passage at its strongest pauses into `[{start, end}]` of at most `size` words. */
export const splitParts = (words, size) => {
  const least = Math.ceil(size / 3);
  const parts = [];
  let start = 0;
  while (words.length - start > size) {
    const last = Math.min(start + size, words.length - least);
    let end = last;
    for (let cut = last; cut >= start + least; cut -= 1) {
      if (pauseAfter(words[cut - 1]) < pauseAfter(words[end - 1])) {
        end = cut;
      }
    }
    parts.push({ start, end });
    start = end;
  }
  return [...parts, { start, end: words.length }];
};

export const splitBites = words =>
  splitParts(words, BITE_WORDS).map(({ start, end }) =>
    words.slice(start, end),
  );
