// Apostrophes, hyphens and the Hebrew maqaf part words, so "lord" finds "LORD’s".
const WORD = /(?:(?!\u02bc)[\p{L}\p{N}\p{M}]|\u200c|\u200d)+/gu;
const MARKS = /\p{M}|\u200c|\u200d/gu;
const BEYOND_ASCII = /[^a-z0-9]/gu;

const OWN_LETTERS = { sv: 'åäö' };
// Letters that change shape at a word's end, which would defeat a prefix.
const FINAL_FORMS = { ς: 'σ', ך: 'כ', ם: 'מ', ן: 'נ', ף: 'פ', ץ: 'צ' };

const bareLetter = letter =>
  FINAL_FORMS[letter] ?? letter.normalize('NFD').replace(MARKS, '');

/** A word as it is indexed: without case, accents or points. */
export const foldWord = (word, language) =>
  word
    .toLowerCase()
    .normalize('NFC')
    .replace(BEYOND_ASCII, letter =>
      OWN_LETTERS[language]?.includes(letter) ? letter : bareLetter(letter),
    );

export const splitWords = text => text.match(WORD) ?? [];

/** Each word with its place in the text: `[{word, start, end}]`. */
export const locateWords = (text, language) =>
  Array.from(text.matchAll(WORD), ({ 0: word, index }) => ({
    word: foldWord(word, language),
    start: index,
    end: index + word.length,
  }));
