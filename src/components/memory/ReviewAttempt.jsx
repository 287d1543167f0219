import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useApp } from '../../context/AppContext';
import { useToast } from '../../context/ToastContext';
import { REVIEW_MODES } from '../../rules/memory/scheduler.js';
import Segments from '../common/Segments';
import Text from '../common/Text';
import ChoiceRecall from './ChoiceRecall';
import SpokenRecall from './SpokenRecall';
import TypedRecall from './TypedRecall';
import { useSpeechSupport } from './useSpeechSupport.js';
import { useVerseSource } from './useVerseSource.js';

const RECALLS = {
  firstLetter: TypedRecall,
  full: TypedRecall,
  missingWord: ChoiceRecall,
  speak: SpokenRecall,
};

/** The mode picker, and the verse to recall in the chosen mode. */
const ReviewAttempt = ({ heading, verse, words, firstMode, onFinish }) => {
  const { t } = useTranslation();
  const toast = useToast();
  const { memory } = useApp();
  const speech = useSpeechSupport(useVerseSource(verse).language);
  const [chosen, setChosen] = useState(firstMode);
  // A new mode starts afresh, which would wipe out a miss.
  const [hasMissed, setHasMissed] = useState(false);
  const isOff = value => value === 'speak' && speech.isOff;
  const mode = isOff(chosen) ? 'firstLetter' : chosen;
  const Recall = RECALLS[mode];

  const choose = value => {
    setChosen(value);
    memory.setPrefs({ mode: value }).catch(toast.error);
  };

  return (
    <>
      <Segments
        label={t('memory.mode')}
        options={REVIEW_MODES.map(value => ({
          value,
          label: t(`memory.modes.${value}`),
          disabled: isOff(value) || (hasMissed && value !== mode),
        }))}
        value={mode}
        onChange={choose}
      />
      <Recall
        key={mode}
        heading={heading}
        verse={verse}
        words={words}
        mode={mode}
        speech={speech}
        onMiss={() => setHasMissed(true)}
        onFinish={grade => onFinish({ ...grade, mode })}
      />
      {speech.isOff && (
        <Text
          variant="caption"
          tone="inkSoft"
          className="mt-2 px-4 text-center"
        >
          {t(`memory.speech.${speech.status}`)}
        </Text>
      )}
    </>
  );
};

export default ReviewAttempt;
