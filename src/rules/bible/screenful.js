// Which of a chapter's rows, as `layOutChapter` gives them, are on screen when it opens.

// The part of a line that is left beside poetry's indent.
const POETRY_SHARE = 0.9;
// The space around any other row, in lines.
const ROW_GAP = 0.3;
// Letters may be narrower than reckoned.
const SPARE_LINES = 1;
// Lines hold unequal numbers of letters, so a place that is reckoned in letters can be
// off by this share of the text above it, up to a screenful.
const UNEVENNESS = 0.07;

export const rowIndexAt = (rows, offset) => {
  const index = rows.findIndex(row => row.end > offset);
  return index < 0 ? rows.length - 1 : index;
};

/** Where to open for a verse: at the headings just above it, or a little early within a paragraph. */
export const openingOffset = (rows, verse, { lines, lineLength }) => {
  let index = rowIndexAt(rows, verse.start);
  const depth = verse.start - rows[index].start;
  if (depth > 0) {
    const lead = lineLength + UNEVENNESS * Math.min(depth, lines * lineLength);
    return verse.start - Math.min(lead, depth);
  }
  while (index > 0 && !rows[index - 1].runs.some(run => run.verse)) {
    index--;
  }
  return rows[index].start;
};

/** A row in two parts, of which the second `goesOn` from the verse that starts in run `at`. */
const splitRow = (row, at) => {
  const { start } = row.runs[at].verse;
  return [
    { ...row, runs: row.runs.slice(0, at), end: start },
    { ...row, runs: row.runs.slice(at), start, goesOn: true },
  ];
};

/**
 * The rows for opening at a verse. A paragraph is laid out from its start, so one that
 * starts over a screen above the view gets a line break at the view's top.
 */
export const breakAbove = (rows, verse, { lines, lineLength }) => {
  const screenLength = lines * lineLength;
  const top = Math.min(verse.start, rows.at(-1).end - screenLength);
  const row = rows[rowIndexAt(rows, top)];
  const at = row.runs.findLastIndex(
    run => run.isFirst && run.verse.start <= top,
  );
  return at > 0 && top - row.start > screenLength
    ? rows.flatMap(each => (each === row ? splitRow(row, at) : each))
    : rows;
};

const dropVersesFrom = (row, limit) => {
  const at = row.runs.findIndex(
    (run, index) => index > 0 && run.isFirst && run.verse.start >= limit,
  );
  return at > 0 ? splitRow(row, at)[0] : row;
};

/**
 * The `rows` down to the foot of a screen of so many `lines` from `offset`, and the `first`
 * that shows. The last is cut short, since a paragraph can be ten screens long.
 */
export const screenful = (rows, offset, { lines, lineLength }) => {
  const lengthIn = row =>
    lineLength * (row.kind === 'poetry' ? POETRY_SHARE : 1);
  const linesOf = (row, from = row.start) =>
    Math.ceil((row.end - from) / lengthIn(row)) +
    (row.kind === 'poetry' ? 0 : ROW_GAP);

  let first = rowIndexAt(rows, offset);
  let end = first + 1;
  let left = lines - linesOf(rows[first], offset);
  while (left > 0 && end < rows.length) {
    left -= linesOf(rows[end++]);
  }
  const last = rows[end - 1];
  const limit = last.end + (left + SPARE_LINES) * lengthIn(last);
  // Near the chapter's end, the text above fills the screen.
  left -= (offset - rows[first].start) / lineLength;
  while (left > 0 && first > 0) {
    left -= linesOf(rows[--first]);
  }
  return {
    first,
    rows: [...rows.slice(0, end - 1), dropVersesFrom(last, limit)],
  };
};
