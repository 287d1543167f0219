import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { usePrefs } from '../../../context/useRecords.js';
import { setType } from './setType';

// Every chapter needs the same few, and filling a string in is slow.
const verseNames = {};

/** How the reader likes this translation set. `type` is the props of a line of it. */
export const useLook = ({ language, direction } = {}) => {
  const { t, i18n } = useTranslation();
  const { textSize, spacing, redLetters, footnotes } = usePrefs('readerPrefs');
  const isRtl = direction === 'rtl';

  return useMemo(
    () => ({
      ...setType({ language, isRtl, textSize, spacing }),
      isRtl,
      redLetters,
      footnotes,
      // Handed down, since a hook in each of a chapter's numbers is slow.
      t,
      nameVerse: number =>
        (verseNames[i18n.language + number] ??= i18n.t('bible.verse', {
          number,
        })),
    }),
    [language, isRtl, textSize, spacing, redLetters, footnotes, t, i18n],
  );
};
