import { chapterOf } from '../../rules/bible/references.js';
import { useChapterLoader } from './useChapterLoader.js';
import { useReadingSource } from './useReadingSource.js';

/** Readies the Reader's text for these English references, so that a tap on one draws it at once. */
export const usePassagesAhead = passages => {
  const source = useReadingSource();
  const { numbering } = source;
  useChapterLoader({
    ...source,
    likely: passages.map(ref => numbering && chapterOf(numbering.toOwn(ref))),
  });
};
