// As many words as stay in view above a phone's keyboard.
export const SCREEN_WORDS = 36;
// As many as can be learned, or played with, in one go.
export const BITE_WORDS = 26;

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
