import { usePassage, useReadingTranslation } from '../../context/useLibrary.js';
import { parseRef } from '../../rules/bible/references.js';
import { useNumbering } from '../reader/useNumbering.js';
import { useUsualTranslation } from './useUsualTranslation.js';

/**
 * A passage's `verses` and the `translation` that they are from: the one `given`, or
 * else the reader's own if it has the book.
 */
export const useQuotation = (passage, given) => {
  const own = useReadingTranslation();
  const usual = useUsualTranslation();
  const counts = useNumbering(given ? null : own).data?.verseCounts;
  const lacksBook = counts && !counts[`${parseRef(passage).start.book}.1`];
  const translation = given ?? (lacksBook ? usual : own);
  const { data: verses, error } = usePassage(translation, passage);
  return { translation, verses, error };
};
