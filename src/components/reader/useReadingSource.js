import {
  useInstalledPacks,
  useReadingTranslation,
} from '../../context/useLibrary.js';
import { usePrefs } from '../../context/useRecords.js';
import { useNumbering } from './useNumbering.js';

/** The translation being read and how its chapters are set, as `useChapterLoader` takes them. */
export const useReadingSource = () => {
  const translation = useReadingTranslation();
  const numberingQuery = useNumbering(translation);
  return {
    translation,
    pack: useInstalledPacks()[translation],
    numberingQuery,
    numbering: numberingQuery.data,
    byVerse: Boolean(usePrefs('readerPrefs')?.byVerse),
  };
};
