import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { Dimensions } from 'react-native';
import { useLayout } from '../../context/useLayout.js';
import { splitParts, wordsInView } from '../../rules/memory/parts.js';
import RecallWord from './RecallWord';
import WordFlow from './WordFlow';

// The end of the part before stays in view, to carry the thought on.
const LEAD_IN = 3;
const PLACES = ['said', 'current', 'ahead'];

/**
 * A text recalled up to `position`. From there on its words are blanks: all of
 * them, or those in the set `hidden`. A long passage shows one part at a time.
 */
const RecallText = ({
  words,
  position,
  missed,
  hidden,
  typed,
  hasInitials,
}) => {
  const { t } = useTranslation();
  const { fontScale } = useLayout();
  const blankName = useMemo(() => t('memory.blank'), [t]);
  const parts = useMemo(
    () =>
      splitParts(
        words,
        wordsInView({ ...Dimensions.get('window'), fontScale }),
      ),
    [words, fontScale],
  );
  const { start, end } =
    parts.find(part => position < part.end) ?? parts.at(-1);
  const first = Math.max(start - LEAD_IN, 0);
  const shown = words.slice(first, end);

  return (
    <WordFlow words={shown} className="gap-x-2">
      {shown.map((word, slot) => {
        const at = first + slot;
        const initial = hasInitials ? word.word[0] : undefined;
        return (
          <RecallWord
            key={slot}
            word={word}
            place={PLACES[Math.sign(at - position) + 1]}
            isHidden={at >= position && (!hidden || hidden.has(at))}
            isMissed={missed?.includes(at)}
            name={at === position && blankName}
            inside={(at === position && typed) || initial}
          />
        );
      })}
    </WordFlow>
  );
};

export default RecallText;
