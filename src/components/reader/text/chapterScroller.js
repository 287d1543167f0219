import { rowIndexAt } from '../../../rules/bible/screenful.js';

// The verse in view is the one this far under the header.
const READING_LINE = 36;
const SLACK = 2;

/**
 * Scrolls a chapter by its text rather than by pixels. It pins the character at
 * the top, so the place holds when rows arrive, fonts load or the text reflows.
 */
export const createScroller = (firstOffset, animated) => {
  const elements = new Map();
  const heights = new WeakMap();
  const state = {
    rows: [],
    view: null,
    pinned: firstOffset,
    // How far the top is from that character, when it lies in a space with no text.
    gap: 0,
    y: 0,
    contentHeight: 0,
  };

  const rowAt = offset => state.rows[rowIndexAt(state.rows, offset)];

  const depthIn = (row, offset) =>
    (heights.get(row) * (offset - row.start)) / (row.end - row.start || 1);

  const yOf = offset => {
    const row = rowAt(offset);
    const element = elements.get(row);
    if (offset <= 0 || !element) {
      return 0;
    }
    heights.set(row, element.offsetHeight);
    return element.offsetTop + depthIn(row, offset);
  };

  const offsetAt = y => {
    const row = state.rows.findLast(each => elements.get(each)?.offsetTop <= y);
    if (!row) {
      return 0;
    }
    const { offsetTop, offsetHeight } = elements.get(row);
    return (
      row.start +
      (row.end - row.start) * Math.min((y - offsetTop) / offsetHeight, 1)
    );
  };

  const placeY = () => yOf(state.pinned) + state.gap;

  const holdPlace = () => {
    const y = placeY();
    if (y > 0 && Math.abs(y - state.y) > SLACK) {
      state.view.scrollTo({ y, animated: false });
      // The new size is reported late, and the reader may scroll before that.
      state.contentHeight = state.view.scrollHeight;
    }
  };

  return {
    viewRef: view => {
      state.view = view;
    },

    rowRef: row => element => {
      elements.set(row, element);
      return () => elements.delete(row);
    },

    onRows: rows => {
      const was = rowAt(state.pinned);
      state.rows = rows;
      const row = rowAt(state.pinned);
      // A paragraph that only grows at its end moves none of its lines.
      const hasGrown = row.start === was?.start && row.end > was.end;
      if (hasGrown && heights.has(was) && elements.has(row)) {
        heights.set(row, elements.get(row).offsetHeight);
        state.gap += depthIn(was, state.pinned) - depthIn(row, state.pinned);
      }
      holdPlace();
    },

    onContentSizeChange: (width, height) => {
      state.contentHeight = height;
      holdPlace();
    },

    /** Gives how far the reader moved; 0 when the scroll only held the place. */
    onScroll: ({ contentOffset, contentSize, layoutMeasurement }) => {
      // iOS bounces past the top.
      const y = Math.max(contentOffset.y, 0);
      const place = placeY();
      const held = Math.min(
        place,
        contentSize.height - layoutMeasurement.height,
      );
      // Rows that arrive below the place leave it where it was.
      const isReflowing =
        Math.abs(contentSize.height - state.contentHeight) > SLACK &&
        Math.abs(place - state.y) > SLACK;
      state.y = y;
      if (isReflowing || Math.abs(y - held) <= SLACK) {
        return 0;
      }
      state.pinned = offsetAt(y);
      state.gap = y - yOf(state.pinned);
      return y - held;
    },

    /** The verse being read; none at the chapter's top. */
    verseInView: verses => {
      const offset = offsetAt(placeY() + READING_LINE);
      return state.pinned > 0
        ? verses.find(verse => verse.end > offset)
        : undefined;
    },

    /**
     * Brings a verse into the `room` that the bars leave. It moves as little as it
     * can, or so as to leave most of the room `ahead` of the verse.
     */
    reveal: ({ start, end }, room, ahead) => {
      const top = yOf(start) - READING_LINE;
      const bottom = yOf(end - 1) + READING_LINE / 2;
      if (top + READING_LINE < state.y || bottom > state.y + room) {
        const y = ahead || top < state.y ? top : Math.min(top, bottom - room);
        state.view.scrollTo({ y: Math.max(y, 0), animated });
      }
    },
  };
};
