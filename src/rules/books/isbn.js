const LABEL = /^\s*isbn(?:[- ]?1[03](?=[:\s]))?:?/i;

const digitsOf = text =>
  text
    .replace(LABEL, '')
    .replace(/[\s\u200e\u200f\u2010-\u2015-]/g, '')
    .toUpperCase();

const weigh = (digits, weightAt) =>
  [...digits].reduce(
    (sum, digit, index) =>
      sum + (digit === 'X' ? 10 : Number(digit)) * weightAt(index),
    0,
  );

/** Whether a search is meant as an ISBN. A title such as "1689" is not. */
export const looksLikeIsbn = text =>
  LABEL.test(text) || /^\d{8,}X?$/.test(digitsOf(text));

/** Gives `{isbn}` without hyphens, or `{fault}`, the key of a message. */
export const readIsbn = text => {
  const isbn = digitsOf(text);
  if (!/^(\d{9}[\dX]|97[89]\d{10})$/.test(isbn)) {
    return { fault: 'books.errors.isbnShape' };
  }
  const remainder =
    isbn.length === 10
      ? weigh(isbn, index => 10 - index) % 11
      : weigh(isbn, index => (index % 2 ? 3 : 1)) % 10;
  return remainder === 0 ? { isbn } : { fault: 'books.errors.isbnCheck' };
};
