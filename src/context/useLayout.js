import { createContext, useContext } from 'react';
import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { LAYOUT, MOST_TEXT_SCALE } from '../constants/tokens.js';
import { PAGE_TEXT_SCALE } from './pageTextScale';

export const UnderTabsContext = createContext(false);
export const UnderPlayerContext = createContext(false);

/** The live window's size class, and how far content must stay from each edge. */
export const useLayout = () => {
  const { width, height, fontScale: phoneScale } = useWindowDimensions();
  const fontScale = Math.min(phoneScale * PAGE_TEXT_SCALE, MOST_TEXT_SCALE);
  const insets = useSafeAreaInsets();
  const isUnderTabs = useContext(UnderTabsContext);
  const isUnderPlayer = useContext(UnderPlayerContext);
  const isTablet = width >= LAYOUT.tabletFrom;
  const isWide = width >= LAYOUT.wideFrom;
  const tabBarBottom = Math.max(insets.bottom - 10, 12);
  const floor =
    isUnderTabs && !isWide ? tabBarBottom + LAYOUT.tabBarHeight : insets.bottom;

  return {
    width,
    height,
    fontScale,
    isTablet,
    isWide,
    // A phone on its side.
    isShort: height < LAYOUT.shortUnder && width > height,
    // Large text on a phone: what stands side by side must stack.
    isCramped: width / fontScale < LAYOUT.crampedUnder,
    gutter: isTablet ? 24 : 16,
    tabBarBottom,
    clearance: {
      ...insets,
      left: insets.left + (isUnderTabs && isWide ? LAYOUT.railWidth + 16 : 0),
      bottom: floor + (isUnderPlayer ? LAYOUT.playerHeight + 8 : 0),
    },
  };
};
