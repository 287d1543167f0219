import { readCitation, styleOf } from '../../src/rules/bible/readCitation.js';

// A lone digit belongs to the name after it: "4 John" is not John.
const WORD_START = /(?<![\p{L}\d]|(?:^|[ (])\d )[\p{L}\d]/gu;

/**
 * The citations in a tidied text, as `[{start, end, refs}]`; a passage that does
 * not exist is a null in `refs`. In prose "John" is a man and "is 3" is not
 * Isaiah, so a citation needs a number, and a verse or a name of some length.
 */
export const locateCitations = (text, language) => {
  const styles = [...new Set([language, 'en'])].map(each =>
    styleOf(text, each),
  );
  const found = [];
  for (const { index: start } of text.matchAll(WORD_START)) {
    const citation =
      start >= (found.at(-1)?.end ?? 0) &&
      styles
        .map(style => readCitation(text, start, style))
        .find(each => each && !each.isBare);
    if (
      citation &&
      !/^\p{Ll}{1,3} [^:]*$|^(Is|Am) [^:]*$/u.test(
        text.slice(start, citation.end),
      )
    ) {
      found.push({ start, end: citation.end, refs: citation.refs });
    }
  }
  return found;
};

export const withoutCitations = (text, citations) =>
  citations.reduceRight(
    (rest, { start, end }) => rest.slice(0, start) + rest.slice(end),
    text,
  );
