import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { LINE_SPACINGS } from '../../../constants/reading.js';
import { PAGE_TEXT_SCALE } from '../../../context/pageTextScale';
import { usePrefs } from '../../../context/useRecords.js';
import { scriptProps } from '../../scripture/scripts.js';
import { setPoetry } from './setPoetry';

/** How the reader likes this translation set. `type` is the props of a line of it. */
export const useLook = ({ language, direction } = {}) => {
  const { t } = useTranslation();
  const { textSize, spacing, redLetters, footnotes } = usePrefs('readerPrefs');

  return useMemo(() => {
    const look = {
      type: scriptProps(language, [
        textSize,
        textSize * LINE_SPACINGS[spacing],
      ]),
      titleType: scriptProps(language, [textSize * 0.85, textSize * 1.3]),
      smallType: {
        fontSize: Math.max(12, Math.round(textSize * 0.62)) * PAGE_TEXT_SCALE,
      },
      isRtl: direction === 'rtl',
      redLetters,
      footnotes,
      // Handed down, since a hook in each of a chapter's numbers is slow.
      t,
    };
    return { ...look, poetry: setPoetry(look) };
  }, [language, direction, textSize, spacing, redLetters, footnotes, t]);
};
