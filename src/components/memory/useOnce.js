import { useEffect, useRef } from 'react';

/** Calls back the first time that `condition` holds. */
export const useOnce = (condition, callback) => {
  const wasCalled = useRef(false);
  useEffect(() => {
    if (condition && !wasCalled.current) {
      wasCalled.current = true;
      callback?.();
    }
  }, [condition, callback]);
};
