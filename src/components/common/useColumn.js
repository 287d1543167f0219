import { LAYOUT } from '../../constants/tokens.js';
import { useLayout } from '../../context/useLayout.js';

const WIDTHS = {
  page: LAYOUT.pageWidth,
  reading: LAYOUT.readingWidth,
  list: LAYOUT.readingWidth,
  form: LAYOUT.formWidth,
};

/**
 * The padding that centres a screen's column, `sides`, and with the space that
 * keeps scrolling content clear of the bars, `content`. A list that scrolls by
 * itself takes `content` as its contentContainerStyle.
 */
export const useColumn = (kind = 'page') => {
  const { width, gutter, clearance } = useLayout();
  const room = width - clearance.left - clearance.right;
  const least = kind === 'form' || kind === 'reading' ? 24 : gutter;
  const margin = Math.max(least, (room - WIDTHS[kind]) / 2);
  const sides = {
    paddingLeft: clearance.left + margin,
    paddingRight: clearance.right + margin,
  };

  return {
    sides,
    content: { ...sides, paddingTop: 8, paddingBottom: clearance.bottom + 16 },
  };
};
