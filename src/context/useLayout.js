import { createContext, useContext } from 'react';
import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { LAYOUT } from '../constants/tokens.js';

export const UnderTabsContext = createContext(false);
export const UnderPlayerContext = createContext(false);

/** The live window's size class, and how far content must stay from each edge. */
export const useLayout = () => {
  const { width, height } = useWindowDimensions();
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
    isTablet,
    isWide,
    gutter: isTablet ? 24 : 16,
    tabBarBottom,
    clearance: {
      ...insets,
      left: insets.left + (isUnderTabs && isWide ? LAYOUT.railWidth + 16 : 0),
      bottom: floor + (isUnderPlayer ? LAYOUT.playerHeight + 8 : 0),
    },
  };
};
