import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Grid from '../../../components/common/Grid';
import ChoiceTile from '../../../components/memory/ChoiceTile';
import Instruction from '../../../components/memory/Instruction';
import RecallCard from '../../../components/memory/RecallCard';
import VerseText from '../../../components/memory/VerseText';
import { useVerseNames } from '../../../components/scripture/useVerseNames.js';
import { useRecords } from '../../../context/useRecords.js';
import { referenceChoices } from '../../../rules/memory/games.js';
import { joinWords } from '../../../rules/memory/words.js';
import { useGuesses } from './useGuesses.js';

const MatchReference = ({ verse, words, onSolved }) => {
  const { t } = useTranslation();
  const nameOf = useVerseNames([verse]);
  const verses = useRecords('memoryVerses');
  const [refs] = useState(() =>
    referenceChoices(
      verse.ref,
      verses.map(({ ref }) => ref),
      Math.random,
    ),
  );
  const { isSolved, tileFor } = useGuesses(verse.ref, onSolved);

  return (
    <>
      <RecallCard>
        <VerseText text={joinWords(words)} />
      </RecallCard>
      <Instruction
        title={t(
          isSolved ? 'memory.games.solved' : 'memory.games.matchReference.text',
        )}
      />
      <View role="group" aria-label={t('memory.choices')}>
        <Grid columns={2}>
          {refs.map(ref => (
            <ChoiceTile
              key={ref}
              label={nameOf({ ...verse, ref })}
              variant="item"
              {...tileFor(ref)}
            />
          ))}
        </Grid>
      </View>
    </>
  );
};

export default MatchReference;
