import { useEffect, useState } from 'react';
import { useLayout } from '../../../context/useLayout.js';
import { openingOffset, screenful } from '../../../rules/bible/screenful.js';

const TITLE_HEIGHT = 44;
const REST_AFTER_MS = 120;
const ROWS_AT_ONCE = 24;
const PAUSE_MS = 10;

/**
 * Starts with the screenful at the reader's verse, whose top is at `offset`, and widens
 * it until the chapter `isWhole`. The `rows` to draw are those from `first` to `end`.
 */
export const useRowsToDraw = ({ text, verseNumber }, look, room) => {
  const { rows, verses } = text;
  const { fontScale } = useLayout();
  const [opening] = useState(() => {
    const lineLength = room.width / (look.letterWidth * fontScale);
    const lineHeight = look.type.style.lineHeight * fontScale;
    const screenOf = height => ({ lines: height / lineHeight, lineLength });
    const verse = verses.findLast(({ number }) => number <= verseNumber);
    const offset =
      verse && verse !== verses[0]
        ? openingOffset(rows, verse, screenOf(room.height))
        : 0;
    const height = room.height - (offset === 0 ? TITLE_HEIGHT : 0);
    return { text, offset, ...screenful(rows, offset, screenOf(height)) };
  });

  const [reach, setReach] = useState(0);
  const shown = reach === 0 && text === opening.text ? opening.rows : rows;
  const first = Math.max(opening.first - reach, 0);
  const end = Math.min(opening.rows.length + reach, rows.length);
  const isWhole = first === 0 && shown[end - 1] === rows.at(-1);
  // A few rows at a time, since a tap waits for the rows that are being drawn.
  useEffect(() => {
    const timer = setTimeout(
      () => setReach(isWhole ? Infinity : reach + ROWS_AT_ONCE),
      reach === 0 ? REST_AFTER_MS : PAUSE_MS,
    );
    return () => clearTimeout(timer);
  }, [reach, isWhole]);

  return { offset: opening.offset, rows: shown, first, end, isWhole };
};
