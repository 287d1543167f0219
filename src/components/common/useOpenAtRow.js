import { useRef } from 'react';

/**
 * Props that open a FlashList at a row. Its own initialScrollIndex misses when rows
 * differ in height.
 */
export const useOpenAtRow = index => {
  const ref = useRef(null);
  const jump = async () =>
    ref.current?.scrollToIndex({ index, animated: false });
  // The first jump gets the rows nearby measured, so that the second is exact.
  return { ref, onLoad: () => index > 0 && jump().then(jump) };
};
