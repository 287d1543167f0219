import { useMemo } from 'react';
import { useRecords } from '../../context/useRecords.js';
import { firstVerseOf } from '../../rules/bible/selection.js';

/** The `colors` of highlighted verses by reference, and the set of `noted` ones. */
export const useAnnotations = translation => {
  const highlights = useRecords('highlights');
  const notes = useRecords('notes');

  return {
    colors: useMemo(
      () =>
        new Map(
          highlights
            ?.filter(each => each.translation === translation)
            .map(({ ref, color }) => [ref, color]),
        ),
      [highlights, translation],
    ),
    noted: useMemo(
      () => new Set(notes?.map(note => firstVerseOf(note.ref))),
      [notes],
    ),
  };
};
