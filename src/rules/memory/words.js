// A run of letters, marks or digits, with inner apostrophes or hyphens. A comma
// between groups of digits is inside the word too, as in 144,000.
const WORD =
  /[\p{L}\p{M}\p{N}]+(?:(?:['’‐‑-]|(?<=\d),(?=\d{3}))[\p{L}\p{M}\p{N}]+)*/gu;

/** Splits a text into `[{lead, word, tail}]`; joined again, they give the text. */
export const splitWords = text => {
  const matches = [...text.matchAll(WORD)];
  let lead = text.slice(0, matches[0]?.index);
  return matches.map((match, index) => {
    const next = matches[index + 1];
    const gap = text.slice(match.index + match[0].length, next?.index);
    // Marks after the last space, such as an opening quote, go with the next word.
    const cut =
      next && gap.includes(' ') ? gap.lastIndexOf(' ') + 1 : gap.length;
    const part = { lead, word: match[0], tail: gap.slice(0, cut) };
    lead = gap.slice(cut);
    return part;
  });
};

/** Only the letters and digits of a text, without case or accents. */
export const foldLetters = text =>
  text
    .normalize('NFD')
    .toLowerCase()
    .replace(/[^\p{L}\p{N}]/gu, '');

export const accuracyOf = (correct, total) =>
  total === 0 ? 0 : Math.round((correct * 100) / total);
