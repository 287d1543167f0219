import { useCallback, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { BOOKS } from '../../../constants/canon.js';
import { useNumbering } from '../../../components/reader/useNumbering.js';
import { useReadingTranslation } from '../../../context/useLibrary.js';
import { passageToOpen } from '../../../rules/search/passageToOpen.js';
import { isTooLong } from '../../../rules/search/query.js';
import { findBooks, findTypedRefs } from '../../../rules/search/typedRefs.js';
import { foldWord } from '../../../rules/search/words.js';

const FEWEST_LETTERS = 3;

/**
 * Finds the references in what was typed, or the books whose names start so. Each `ref`
 * is read in the numbering of the open translation; `passage` is the same in English's.
 */
export const useTypedRefs = () => {
  const {
    t,
    i18n: { language },
  } = useTranslation();
  const numbering = useNumbering(useReadingTranslation()).data;
  const names = useMemo(
    () => BOOKS.map(book => foldWord(t(`canon.${book}`), language)),
    [t, language],
  );

  return useCallback(
    text => {
      if (text.trim().length < FEWEST_LETTERS || isTooLong(text)) {
        return [];
      }
      const refs = /\D\d/.test(text.trim())
        ? findTypedRefs(text, language, numbering?.verseCounts)
        : findBooks(text.trim(), language, names).map(book => `${book}.1`);
      return refs.map(ref => ({
        ref,
        passage: numbering ? passageToOpen(ref, numbering) : ref,
      }));
    },
    [language, names, numbering],
  );
};
