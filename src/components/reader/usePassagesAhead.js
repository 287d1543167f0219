import {
  useInstalledPacks,
  useReadingTranslation,
} from '../../context/useLibrary.js';
import { usePrefs } from '../../context/useRecords.js';
import { chapterOf } from '../../rules/bible/references.js';
import { useChapterLoader } from './useChapterLoader.js';
import { useNumbering } from './useNumbering.js';

/** Readies the Reader's text for these English references, so that a tap on one draws it at once. */
export const usePassagesAhead = passages => {
  const translation = useReadingTranslation();
  const numbering = useNumbering(translation).data;
  useChapterLoader({
    translation,
    version: useInstalledPacks()[translation]?.version,
    numbering,
    byVerse: Boolean(usePrefs('readerPrefs')?.byVerse),
    likely: passages.map(ref => numbering && chapterOf(numbering.toOwn(ref))),
  });
};
