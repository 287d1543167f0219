import { useEffect, useState } from 'react';

/** The value as of the last frame on screen, for work that should not hold a frame up. */
export const usePainted = (value, initial = value) => {
  const [painted, setPainted] = useState(initial);
  useEffect(() => {
    let timer;
    const frame = requestAnimationFrame(() => {
      timer = setTimeout(() => setPainted(value));
    });
    return () => {
      cancelAnimationFrame(frame);
      clearTimeout(timer);
    };
  }, [value]);
  return painted;
};
