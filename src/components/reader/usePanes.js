import { useState } from 'react';
import { LAYOUT } from '../../constants/tokens.js';
import { useLayout } from '../../context/useLayout.js';
import { useHinge } from '../common/useHinge.js';

const DRAWER_SHARE = 0.58;

/**
 * How the text and the study pane share the window: side by side where there is
 * room or a hinge, and otherwise with the pane as a drawer.
 */
export const usePanes = startsOpen => {
  const { width, height, isWide, isShort, clearance } = useLayout();
  const hinge = useHinge();
  const [wish, setIsStudying] = useState(startsOpen || null);

  const isSplit = hinge?.orientation === 'vertical';
  const hasSide = hinge ? isSplit : width >= 2 * LAYOUT.sidePaneWidth;
  const isStudying = wish ?? (hasSide && (isSplit || (isWide && !isShort)));
  const isBeside = hasSide && isStudying;

  const gap = isSplit ? hinge.width : 0;
  const paneWidth = isSplit
    ? width - hinge.x - gap
    : LAYOUT.sidePaneWidth + clearance.right;
  // The text keeps off a hinge even while the pane is shut.
  const right = isBeside || isSplit ? paneWidth + gap : clearance.right;

  return {
    isStudying,
    setIsStudying,
    isBeside,
    isDrawer: isStudying && !hasSide,
    textFrame: {
      marginLeft: clearance.left,
      width: width - clearance.left - right,
    },
    paneFrame: {
      marginLeft: gap,
      width: paneWidth,
      paddingLeft: isSplit ? 16 : 0,
      paddingRight: clearance.right + 16,
      paddingBottom: clearance.bottom + 16,
    },
    drawerHeight:
      hinge && !isSplit
        ? height - hinge.y - hinge.height
        : height * DRAWER_SHARE,
  };
};
