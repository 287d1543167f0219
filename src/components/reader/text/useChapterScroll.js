import { useEffect, useLayoutEffect, useRef, useState } from 'react';
import { useReducedMotion } from 'react-native-reanimated';
import { useLayout } from '../../../context/useLayout.js';
import { createScroller } from './chapterScroller.js';

const SETTLE_MS = 200;
// For this long after a touch, scrolling is the reader's own and nothing overrides it.
const HAND_MS = 3000;
// For this long after a verse is brought into view, scrolling is not the reader's.
const REVEAL_MS = 1500;
const TUCK_BELOW = 120;
const TUCK_STEP = 6;

/**
 * Holds the reader's place as more rows are `drawn`, and reports the reader's scrolling:
 * `onReadOn` by any means, and `onHandScroll` by touch or wheel. Gives the ScrollView's props.
 */
export const useChapterScroll = ({
  reading,
  drawn: { offset, rows, first, end },
  look,
  frame,
  width,
  onReadOn,
  onHandScroll,
}) => {
  const { verses } = reading.text;
  const { height } = useLayout();
  const animated = !useReducedMotion();
  const [scroller] = useState(() => createScroller(offset, animated));

  const latest = useRef({
    touchedAt: -Infinity,
    revealedAt: -Infinity,
    travel: 0,
    viewHeight: height,
  }).current;
  useEffect(() => () => clearTimeout(latest.settling), [latest]);
  useLayoutEffect(
    () => scroller.onRows(rows),
    [scroller, rows, first, end, look, width],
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
