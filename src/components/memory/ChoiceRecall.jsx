import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { choicesFor, pickBlanks } from '../../rules/memory/choices.js';
import { gradeOf } from '../../rules/memory/words.js';
import Grid from '../common/Grid';
import ChoiceTile from './ChoiceTile';
import Instruction from './Instruction';
import RecallCard from './RecallCard';
import RecallText from './RecallText';
import WordCount from './WordCount';
import { useOnce } from './useOnce.js';
import { useVocabulary } from './useVocabulary.js';

/** Recall by choosing each missing word. `blanks` are their positions; by default, one word in four. */
const ChoiceRecall = ({
  heading,
  verse,
  words,
  blanks: given,
  onMiss,
  onFinish,
}) => {
  const { t } = useTranslation();
  const vocabulary = useVocabulary(verse);
  const [blanks] = useState(
    () => given ?? pickBlanks(words, verse.misses, Math.random),
  );
  const hidden = useMemo(() => new Set(blanks), [blanks]);
  const [{ filled, missed }, setProgress] = useState({ filled: 0, missed: [] });
  const position = blanks[filled] ?? words.length;
  const isOver = filled === blanks.length;
  useOnce(missed.length > 0, onMiss);
  useOnce(isOver, () => onFinish(gradeOf(missed, blanks.length)));

  const choices = useMemo(
    () =>
      vocabulary && !isOver
        ? choicesFor(words, position, vocabulary, Math.random)
        : [],
    [words, position, vocabulary, isOver],
  );

  const choose = choice =>
    setProgress({
      filled: filled + 1,
      missed: choice === words[position].word ? missed : [...missed, position],
    });

  return (
    <>
      <RecallCard
        heading={heading}
        count={
          <WordCount
            position={filled}
            total={blanks.length}
            missed={missed.length}
          />
        }
      >
        <RecallText
          words={words}
          position={position}
          missed={missed}
          hidden={hidden}
        />
      </RecallCard>
      {!isOver && <Instruction title={t('memory.prompts.missingWord')} />}
      <View role="group" aria-label={t('memory.choices')}>
        <Grid columns={2}>
          {choices.map((choice, slot) => (
            <ChoiceTile
              key={slot}
              label={choice}
              onPress={() => choose(choice)}
            />
          ))}
        </Grid>
      </View>
    </>
  );
};

export default ChoiceRecall;
