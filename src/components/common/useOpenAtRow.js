import { useRef } from 'react';

/** Props that open a FlashList at a row. Its own initialScrollIndex misses when rows differ in height. */
export const useOpenAtRow = index => {
  const ref = useRef(null);
  return {
    ref,
    onLoad: () =>
      index > 0 && ref.current?.scrollToIndex({ index, animated: false }),
  };
};
