/** Matches a sticky pattern at a position. The match gains `end`, where it stops. */
export const matchAt = (pattern, text, position) => {
  pattern.lastIndex = position;
  const match = pattern.exec(text);
  if (match) {
    match.end = pattern.lastIndex;
  }
  return match;
};

export const LETTER = '[a-zà-öø-ÿ]';
export const WORD_END = `(?!${LETTER})`;

/** A template tag for a sticky, caseless pattern made of parts. */
export const sticky = (...template) =>
  new RegExp(String.raw(...template), 'iy');
