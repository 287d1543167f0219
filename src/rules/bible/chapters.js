// A chapter in a Bible pack is a list of blocks: {kind, level?, align?, spans}.
//   kind   paragraph, poetry (one line; `level` indents it), heading, parallel
//          (passages named under a heading), title (of a psalm) or break
//   span   {verse, text, supplied?, red?}, or a footnote {verse, text: '', note};
//          only paragraphs and poetry carry a verse

/** The plain text of each verse in a chapter: `[{ref, text}]`. */
export const versesOf = (chapterRef, blocks) => {
  const texts = new Map();
  for (const { spans } of blocks) {
    let previous = null;
    for (const { verse, text } of spans) {
      if (verse && text) {
        // A verse that runs on into another block needs a space at the join.
        const gap = verse !== previous && texts.has(verse) ? ' ' : '';
        const before = texts.get(verse) ?? '';
        texts.set(verse, (gap ? before.trimEnd() : before) + gap + text);
        previous = verse;
      }
    }
  }
  return Array.from(texts, ([verse, text]) => ({
    ref: `${chapterRef}.${verse}`,
    text: text.trim(),
  }));
};
