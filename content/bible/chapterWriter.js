import { tidyChapter } from './tidyChapter.js';

const HOLDS_VERSES = ['paragraph', 'poetry'];

/** Collects a Bible's text, in reading order, into chapters of blocks. */
export const createChapterWriter = () => {
  const chapters = new Map();
  let blocks = [];
  let verse;

  const startBlock = shape => blocks.push({ ...shape, spans: [] });

  const add = span => {
    const block = blocks.at(-1);
    const isVerseText = HOLDS_VERSES.includes(block?.kind);
    block?.spans.push({ verse: isVerseText ? verse : undefined, ...span });
  };

  return {
    startBlock,

    startChapter: ref => {
      if (chapters.has(ref)) {
        throw new Error(`the text has ${ref} twice`);
      }
      blocks = [];
      verse = undefined;
      chapters.set(ref, blocks);
    },

    startVerse: number => {
      verse = number;
      if (!HOLDS_VERSES.includes(blocks.at(-1)?.kind)) {
        startBlock({ kind: 'paragraph' });
      }
    },

    write: (text, style) => add({ text, ...style }),

    addNote: note => add({ text: '', note: note.replace(/\s+/g, ' ').trim() }),

    finish: () => Array.from(chapters, ([ref, all]) => [ref, tidyChapter(all)]),
  };
};
