import { useMemo } from 'react';
import { useRecords } from '../../../context/useRecords.js';
import { firstVerseOf, refsOverlap } from '../../../rules/bible/selection.js';

/** Gives a function from a verse to how it is marked. The passages may each be null. */
export const useMarks = (translation, { underlined, opened, spoken, dims }) => {
  const highlights = useRecords('highlights');
  const notes = useRecords('notes');
  const colors = useMemo(
    () =>
      new Map(
        highlights
          ?.filter(each => each.translation === translation)
          .map(({ ref, color }) => [ref, color]),
      ),
    [highlights, translation],
  );
  const noted = useMemo(
    () => new Set(notes?.map(note => firstVerseOf(note.ref))),
    [notes],
  );

  return useMemo(
    () => verse => {
      const isIn = passage =>
        Boolean(passage) && refsOverlap(passage, verse.ref);
      if (!verse) {
        return {};
      }
      const ref = firstVerseOf(verse.ref);
      return {
        color: colors.get(ref),
        hasNote: noted.has(ref),
        isUnderlined: isIn(underlined),
        isOpened: isIn(opened),
        isDimmed: dims && !isIn(opened),
        isSpoken: isIn(spoken),
      };
    },
    [colors, noted, underlined, opened, spoken, dims],
  );
};
