import { LAYOUT } from '../../constants/tokens.js';
import { useLayout } from '../../context/useLayout.js';

/** Whether a list and its detail both fit, at the size that text has. */
export const useCanSplit = () => {
  const { width, fontScale, isWide, isShort } = useLayout();
  return isWide && !isShort && width / fontScale >= LAYOUT.wideFrom;
};
