import { useMemo, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  enterWord,
  gradeTyping,
  isFinished,
  readField,
  revealWord,
  startTyping,
} from '../../rules/memory/typing.js';
import Instruction from './Instruction';
import KeyCatcher from './KeyCatcher';
import RecallCard from './RecallCard';
import RecallText from './RecallText';
import ShowWordButton from './ShowWordButton';
import WordCount from './WordCount';
import { useOnce } from './useOnce.js';

/** Recall by typing: `mode` is firstLetter or full. */
const TypedRecall = ({
  heading,
  words,
  mode,
  hidden,
  hasInitials,
  onMiss,
  onFinish,
}) => {
  const { t } = useTranslation();
  const [attempt, setAttempt] = useState(() => startTyping(words, mode));
  const { cursor, missed } = attempt;
  const input = useRef(null);
  useOnce(missed.length > 0, onMiss);
  useOnce(isFinished(attempt), () => onFinish(gradeTyping(attempt)));

  // These keep their identity, so that a keystroke redraws only the words.
  const { prompt, tip, read, enter, reveal } = useMemo(
    () => ({
      prompt: t(`memory.prompts.${mode}`),
      tip: t('memory.nearbyCounts'),
      read: text => setAttempt(soFar => readField(soFar, text)),
      enter: () => setAttempt(enterWord),
      reveal: () => {
        input.current.focus();
        setAttempt(revealWord);
      },
    }),
    [mode, t],
  );

  return (
    <>
      <RecallCard
        heading={heading}
        count={
          <WordCount
            position={cursor.position}
            total={words.length}
            missed={missed.length}
          />
        }
        action={!isFinished(attempt) && <ShowWordButton onPress={reveal} />}
      >
        <RecallText
          words={words}
          position={cursor.position}
          typed={cursor.typed}
          missed={missed}
          hidden={hidden}
          hasInitials={hasInitials}
        />
        <KeyCatcher
          input={input}
          label={prompt}
          onText={read}
          onSubmitEditing={enter}
        />
      </RecallCard>
      <Instruction title={prompt} text={tip} />
    </>
  );
};

export default TypedRecall;
