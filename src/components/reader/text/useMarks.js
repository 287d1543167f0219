import { useCallback } from 'react';
import { firstVerseOf, refsOverlap } from '../../../rules/bible/selection.js';

/** Gives a function from a verse to how it is marked. The passages may each be null. */
export const useMarks = ({ colors, noted, underlined, opened, spoken, dims }) =>
  useCallback(
    verse => {
      const isIn = passage =>
        Boolean(passage) && refsOverlap(passage, verse.ref);
      if (!verse) {
        return {};
      }
      const ref = firstVerseOf(verse.ref);
      const [isUnderlined, isOpened, isSpoken] = [
        underlined,
        opened,
        spoken,
      ].map(isIn);
      return {
        color: colors.get(ref),
        hasNote: noted.has(ref),
        isUnderlined,
        isOpened,
        isDimmed: dims && !isOpened && !isUnderlined && !isSpoken,
        isSpoken,
      };
    },
    [colors, noted, underlined, opened, spoken, dims],
  );
