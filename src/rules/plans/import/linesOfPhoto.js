const median = numbers =>
  [...numbers].sort((a, b) => a - b)[Math.floor(numbers.length / 2)];

/**
 * Puts recognised pieces of text back into the rows of the page: a phone reports
 * a table column by column. A piece is `{text, cornerPoints}`, clockwise from its
 * top left. The page may be tilted.
 */
export const linesOfPhoto = pieces => {
  const slope = median(
    pieces.map(({ cornerPoints: [a, b] }) => Math.atan2(b.y - a.y, b.x - a.x)),
  );
  const level = ({ x, y }) => ({
    x: x * Math.cos(slope) + y * Math.sin(slope),
    y: y * Math.cos(slope) - x * Math.sin(slope),
  });
  const placed = pieces
    .map(({ text, cornerPoints }) => {
      const [top, , , foot] = cornerPoints.map(level);
      return { text, x: top.x, middle: (top.y + foot.y) / 2, foot: foot.y };
    })
    .sort((a, b) => a.middle - b.middle);

  const rows = [];
  for (const piece of placed) {
    if (!(piece.middle < rows.at(-1)?.[0].foot)) {
      rows.push([]);
    }
    rows.at(-1).push(piece);
  }
  return rows
    .map(row =>
      row
        .sort((a, b) => a.x - b.x)
        .map(piece => piece.text)
        .join('\t'),
    )
    .join('\n');
};
