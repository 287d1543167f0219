// A run of letters, marks or digits, with inner apostrophes or hyphens. A comma
// between groups of digits is inside the word too, as in 144,000.
const WORD =
  /[\p{L}\p{N}](?:[\p{L}\p{M}\p{N}\p{Cf}]|['’‐‑-](?=[\p{L}\p{N}])|(?<=\d),(?=\d{3}))*/gu;

// Ligatures, and the forms that Greek and Hebrew letters take at a word's end.
const PLAIN_FORMS = {
  æ: 'ae',
  œ: 'oe',
  ς: 'σ',
  ך: 'כ',
  ם: 'מ',
  ן: 'נ',
  ף: 'פ',
  ץ: 'צ',
};

/** Only the letters and digits of a text, without case or accents. */
export const foldLetters = text =>
  /^[ -~]*$/.test(text)
    ? text.toLowerCase().replace(/[^a-z0-9]/g, '')
    : text
        .normalize('NFD')
        .toLowerCase()
        .replace(/[^\p{Ll}\p{Lo}\p{N}]/gu, '')
        .replace(/[æœςךםןףץ]/g, letter => PLAIN_FORMS[letter]);

/**
 * Splits a text into `[{lead, word, tail, letters}]`. Joined again, the first
 * three give the text; `letters` is the word folded.
 */
export const splitWords = text => {
  const found = Array.from(text.matchAll(WORD), match => ({
    word: match[0],
    at: match.index,
    letters: foldLetters(match[0]),
  })).filter(({ letters }) => letters);
  let lead = text.slice(0, found[0]?.at);
  return found.map(({ word, at, letters }, index) => {
    const next = found[index + 1];
    const gap = text.slice(at + word.length, next?.at);
    // Marks after the last space, such as an opening quote, go with the next word.
    const cut = next && /\s/.test(gap) ? gap.search(/\s\S*$/) + 1 : gap.length;
    const part = { lead, word, tail: gap.slice(0, cut), letters };
    lead = gap.slice(cut);
    return part;
  });
};

/** A word as it is printed, with its punctuation. */
export const printWord = ({ lead, word, tail }) => (lead + word + tail).trim();

export const joinWords = words =>
  words
    .map(({ lead, word, tail }) => lead + word + tail)
    .join('')
    .trim();

const accuracyOf = (correct, total) =>
  total === 0 ? 0 : Math.round((correct * 100) / total);

/** What every mode ends in: `{accuracy, missed}`, with the positions of the missed words. */
export const gradeOf = (missed, total) => ({
  accuracy: accuracyOf(total - missed.length, total),
  missed,
});
