import { joinSpans } from './tidyChapter.js';

const WORD = /[^\s—]+[\s—]*|[\s—]+/g;

const countLetters = text => text.replace(/[^\p{L}\p{N}]/gu, '').length;

// For each verse, whether each of its letters is red.
const listColours = blocks => {
  const colours = {};
  for (const { verse, text, red } of blocks.flatMap(({ spans }) => spans)) {
    (colours[verse] ??= []).push(...Array(countLetters(text)).fill(red));
  }
  return colours;
};

const paintChapter = (blocks, colours) => {
  const passed = {};
  const paint = span => {
    const letters = span.verse && !span.note && colours[span.verse];
    if (!letters || !letters.includes(true)) {
      return span;
    }
    return span.text.match(WORD).map(text => {
      const before = passed[span.verse] ?? 0;
      const count = countLetters(text);
      passed[span.verse] = before + count;
      // A lone quotation mark goes with the word before it.
      const place = count > 0 ? before : Math.max(before - 1, 0);
      return {
        ...span,
        text,
        red: letters[Math.min(place, letters.length - 1)],
      };
    });
  };
  return blocks.map(block => ({
    ...block,
    spans: joinSpans(block.spans.flatMap(paint)),
  }));
};

/**
 * Marks the words of Jesus as another edition of the same text has them. The two
 * differ in spacing and punctuation, so places are counted in letters.
 */
export const copyRedLetters = (chapters, markedChapters) => {
  const marked = new Map(markedChapters);
  return chapters.map(([ref, blocks]) => [
    ref,
    marked.has(ref)
      ? paintChapter(blocks, listColours(marked.get(ref)))
      : blocks,
  ]);
};
