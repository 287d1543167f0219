const CLOSING_MARK = /^[,.;:?!”’)\]]/;
const SPACE_BEFORE_STOP = /(?<!\.) (?=[,;:?!]|\.(?! ?\.))/g;

const hasSameStyle = (a, b) =>
  !a.note &&
  !b.note &&
  a.verse === b.verse &&
  a.supplied === b.supplied &&
  a.red === b.red;

export const joinSpans = spans => {
  const joined = [];
  for (const span of spans.filter(({ text, note }) => text || note)) {
    if (joined.length > 0 && hasSameStyle(joined.at(-1), span)) {
      joined.at(-1).text += span.text;
    } else {
      joined.push({ ...span });
    }
  }
  return joined;
};

// Leaves one space between words and none at a block's ends, and closes the gap
// between a word and its footnote.
const tidySpaces = spans => {
  let previous;
  let isAfterNote = false;
  for (const span of spans) {
    span.text = span.text
      .replace(/[ \t\r\n]+/g, ' ')
      .replace(SPACE_BEFORE_STOP, '');
    if (isAfterNote && (span.text[0] === ' ' || CLOSING_MARK.test(span.text))) {
      previous.text = previous.text.trimEnd();
    } else if (!previous || previous.text.endsWith(' ')) {
      span.text = span.text.trimStart();
    }
    isAfterNote =
      Boolean(span.note && previous) && previous.verse === span.verse;
    previous = span.text ? span : previous;
  }
  for (const span of spans.toReversed()) {
    span.text = span.text.trimEnd();
    if (span.text) {
      break;
    }
  }
  return joinSpans(spans);
};

/** Drops what a reader would not see: empty blocks, stray spaces, wordless verses. */
export const tidyChapter = blocks => {
  // Some texts leave "[]" or "***" where they omit a verse.
  const worded = new Set(
    blocks
      .flatMap(({ spans }) => spans)
      .filter(({ text }) => /\p{L}/u.test(text))
      .map(({ verse }) => verse),
  );
  const isKept = ({ verse, note }) => !verse || note || worded.has(verse);

  return blocks
    .map(block => ({
      ...block,
      spans: tidySpaces(joinSpans(block.spans.filter(isKept))),
    }))
    .filter(({ kind, spans }) => kind === 'break' || spans.length > 0)
    .filter(
      // Other blocks bring their own margins.
      ({ kind }, index, all) =>
        kind !== 'break' ||
        (all[index - 1]?.kind === 'poetry' &&
          all[index + 1]?.kind === 'poetry'),
    );
};
