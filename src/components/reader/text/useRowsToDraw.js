import { useEffect, useState } from 'react';
import { useLayout } from '../../../context/useLayout.js';
import {
  breakAbove,
  openingOffset,
  screenful,
} from '../../../rules/bible/screenful.js';

const TITLE_HEIGHT = 44;
const REST_AFTER_MS = 120;
const ROWS_AT_ONCE = 24;
const PAUSE_MS = 10;

const planOpening = ({ text, verseNumber }, look, room, fontScale) => {
  const screenOf = height => ({
    lines: height / (look.type.style.lineHeight * fontScale),
    lineLength: room.width / (look.letterWidth * fontScale),
  });
  const screen = screenOf(room.height);
  const verse = text.verses.findLast(
    ({ number }, at) => at > 0 && number <= verseNumber,
  );
  const all = verse ? breakAbove(text.rows, verse, screen) : text.rows;
  const offset = verse ? openingOffset(all, verse, screen) : 0;
  const shown = offset > 0 ? screen : screenOf(room.height - TITLE_HEIGHT);
  return { text, all, offset, ...screenful(all, offset, shown) };
};

/**
 * Starts with the screenful at the reader's verse, whose top is at `offset`, and widens
 * it until the chapter `isWhole`. The `rows` to draw are those from `first` to `end`.
 */
export const useRowsToDraw = (reading, look, { width, top }) => {
  const { height, fontScale } = useLayout();
  const [opening] = useState(() =>
    planOpening(reading, look, { width, height: height - top }, fontScale),
  );
  const [reach, setReach] = useState(0);

  const isAsOpened = reading.text === opening.text;
  const all = isAsOpened ? opening.all : reading.text.rows;
  const rows = isAsOpened && reach === 0 ? opening.rows : all;
  const first = Math.max(opening.first - reach, 0);
  const end = Math.min(opening.rows.length + reach, all.length);
  const hasEnd = rows[end - 1] === all.at(-1);
  const isWhole = first === 0 && hasEnd;
  // A few rows at a time, since a tap waits for the rows that are being drawn.
  useEffect(() => {
    const timer = setTimeout(
      () => setReach(isWhole ? Infinity : reach + ROWS_AT_ONCE),
      reach === 0 ? REST_AFTER_MS : PAUSE_MS,
    );
    return () => clearTimeout(timer);
  }, [reach, isWhole]);

  return { offset: opening.offset, rows, first, end, hasEnd, isWhole };
};
