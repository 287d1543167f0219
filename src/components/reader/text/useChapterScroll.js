import { useEffect, useLayoutEffect, useRef, useState } from 'react';
import { useReducedMotion } from 'react-native-reanimated';
import { useLayout } from '../../../context/useLayout.js';
import {
  openingOffset,
  screenful,
} from '../../../rules/bible/layOutChapter.js';
import { createScroller } from './chapterScroller.js';

// A letter's width, as a share of the text size.
const LETTER_WIDTH = 0.5;
const REST_AFTER_MS = 120;
const ROWS_AT_ONCE = 24;
const PAUSE_MS = 10;
const SETTLE_MS = 200;
// For this long after a touch, scrolling is the reader's own and nothing overrides it.
const HAND_MS = 3000;
// For this long after a verse is brought into view, scrolling is not the reader's.
const REVEAL_MS = 1500;
const TUCK_BELOW = 120;
const TUCK_STEP = 6;

/**
 * Draws the screenful at the reader's verse first and the other rows after it, and
 * reports the reader's scrolling: `onReadOn` by any means, and `onHandScroll` by touch or
 * wheel. Gives the `[first, end]` of the rows to draw, and the ScrollView's props.
 */
export const useChapterScroll = ({
  reading,
  look,
  frame,
  width,
  onReadOn,
  onHandScroll,
}) => {
  const { rows, verses } = reading.text;
  const { height, fontScale } = useLayout();
  const animated = !useReducedMotion();
  const [{ scroller, firstRows }] = useState(() => {
    const { fontSize, lineHeight } = look.type.style;
    const lineLength = width / (fontSize * fontScale * LETTER_WIDTH);
    const verse = verses.findLast(
      ({ number }) => number <= reading.verseNumber,
    );
    const offset =
      verse && verse !== verses[0] ? openingOffset(rows, verse, lineLength) : 0;
    return {
      scroller: createScroller(offset, animated),
      firstRows: screenful(rows, offset, {
        lineLength,
        lines: (height - frame.paddingTop) / (lineHeight * fontScale),
      }),
    };
  });

  const [reach, setReach] = useState(0);
  const first = Math.max(firstRows[0] - reach, 0);
  const end = Math.min(firstRows[1] + reach, rows.length);
  const isWhole = first === 0 && end === rows.length;
  // A few rows at a time, since a tap waits for the rows that are being drawn.
  useEffect(() => {
    const timer = setTimeout(
      () => setReach(isWhole ? Infinity : reach + ROWS_AT_ONCE),
      reach === 0 ? REST_AFTER_MS : PAUSE_MS,
    );
    return () => clearTimeout(timer);
  }, [reach, isWhole]);

  const latest = useRef({
    touchedAt: -Infinity,
    revealedAt: -Infinity,
    travel: 0,
    viewHeight: height,
  }).current;
  useEffect(() => () => clearTimeout(latest.settling), [latest]);
  useLayoutEffect(
    () => scroller.onRows(rows),
    [scroller, rows, reach, look, width],
  );

  const isInHand = () => Date.now() - latest.touchedAt < HAND_MS;
  const touch = () => {
    latest.touchedAt = Date.now();
  };

  const onScroll = ({ nativeEvent }) => {
    const distance = scroller.onScroll(nativeEvent);
    if (distance === 0) {
      return;
    }
    clearTimeout(latest.settling);
    latest.settling = setTimeout(
      () => reading.see(scroller.verseInView(verses)),
      SETTLE_MS,
    );

    if (isInHand() || Date.now() - latest.revealedAt > REVEAL_MS) {
      onReadOn();
    }

    const { contentOffset, contentSize, layoutMeasurement } = nativeEvent;
    const left =
      contentSize.height - layoutMeasurement.height - contentOffset.y;
    const isNearEnd = Math.min(contentOffset.y, left) < TUCK_BELOW;
    latest.travel = isInHand() ? latest.travel + distance : 0;
    if (Math.abs(latest.travel) > (isNearEnd ? 0 : TUCK_STEP)) {
      latest.travel = 0;
      touch();
      onHandScroll(distance > 0 && !isNearEnd);
    }
  };

  const bringIntoView = (verse, ahead) => {
    const room = latest.viewHeight - frame.paddingTop - frame.paddingBottom;
    latest.revealedAt = Date.now();
    scroller.reveal(verse, room, ahead);
  };

  return {
    isWhole,
    range: [first, end],
    rowRef: scroller.rowRef,
    reveal: verse => {
      latest.touchedAt = -Infinity;
      bringIntoView(verse);
    },
    follow: verse => isInHand() || bringIntoView(verse, true),
    props: {
      ref: scroller.viewRef,
      // Holding the place would undo any scrolling that went unreported.
      scrollEventThrottle: 1,
      onScroll,
      onContentSizeChange: scroller.onContentSizeChange,
      onScrollBeginDrag: touch,
      onTouchMove: touch,
      onWheel: touch,
      onLayout: ({ nativeEvent }) => {
        latest.viewHeight = nativeEvent.layout.height;
      },
    },
  };
};
