import { useRef } from 'react';

const ROWS_BELOW = 12;
const RETRY_MS = 20;

/** Props that open a FlatList at a row. It can reach only rows that it has measured. */
export const useOpenAtRow = index => {
  const ref = useRef(null);
  const hasOpened = useRef(false);
  const jump = () => ref.current?.scrollToIndex({ index, animated: false });

  const onLayout = () => {
    if (!hasOpened.current && index > 0) {
      jump();
    }
    hasOpened.current = true;
  };

  return {
    ref,
    onLayout,
    onScrollToIndexFailed: () => setTimeout(jump, RETRY_MS),
    ...(index > 0 && { initialNumToRender: index + ROWS_BELOW }),
  };
};
