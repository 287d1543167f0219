import { useRef } from 'react';

const distanceTo = (index, list) =>
  Math.abs(
    list.getFirstItemOffset() +
      list.getLayout(index)?.y -
      list.getAbsoluteLastScrollOffset(),
  );

/**
 * Props that open a FlashList at a row. Its own initialScrollIndex misses when rows
 * differ in height.
 */
export const useOpenAtRow = index => {
  const ref = useRef(null);
  const jump = () => ref.current?.scrollToIndex({ index, animated: false });
  const open = async () => {
    await jump();
    // A jump that misses gets the rows nearby measured, so that a second is exact.
    if (ref.current && distanceTo(index, ref.current) > 1) {
      jump();
    }
  };
  return { ref, onLoad: () => index > 0 && open() };
};
