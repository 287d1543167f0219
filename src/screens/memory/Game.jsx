import { faPuzzlePiece } from '@fortawesome/free-solid-svg-icons';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import Button from '../../components/common/Button';
import Header from '../../components/common/Header';
import Screen from '../../components/common/Screen';
import StepScreen from '../../components/common/StepScreen';
import { useRecords } from '../../context/useRecords.js';
import { shuffle } from '../../rules/memory/choices.js';
import { GAME_VERSES, pickBite } from '../../rules/memory/games.js';
import Finish from './components/Finish';
import NoVerses from './components/NoVerses';
import { GAMES } from './games/index.js';

// A game is dealt a verse's words without its id, so it has nothing to log.
const deal = (verses, { verseCount = GAME_VERSES, expand = turn => turn }) =>
  shuffle(verses, Math.random)
    .slice(0, verseCount)
    .flatMap(({ ref, translation, text }) =>
      expand({
        verse: { ref, translation, text },
        words: pickBite(text, Math.random),
      }),
    );

const Play = ({ game, verses }) => {
  const { t } = useTranslation();
  const [turns, setTurns] = useState(() => deal(verses, game));
  const [index, setIndex] = useState(0);
  const [isSolved, setIsSolved] = useState(false);

  const goTo = next => {
    setIndex(next);
    setIsSolved(false);
  };

  if (index === turns.length) {
    return (
      <Finish
        icon={faPuzzlePiece}
        title={t('memory.games.done')}
        text={t('memory.games.doneText')}
      >
        <Button
          label={t('memory.games.playAgain')}
          onPress={() => {
            setTurns(deal(verses, game));
            goTo(0);
          }}
        />
      </Finish>
    );
  }
  return (
    <StepScreen
      step={index + 1}
      steps={turns.length}
      footer={
        isSolved && (
          <Button
            label={t('common.continue')}
            onPress={() => goTo(index + 1)}
          />
        )
      }
    >
      <game.Turn
        key={index}
        {...turns[index]}
        onSolved={() => setIsSolved(true)}
      />
    </StepScreen>
  );
};

const Game = ({ route }) => {
  const { t } = useTranslation();
  const { game, id } = route.params ?? {};
  const verses = useRecords('memoryVerses')?.filter(
    verse => !id || verse.id === id,
  );

  if (verses?.length === 0) {
    return (
      <Screen column="form" header={<Header title={t('memory.games.title')} />}>
        <NoVerses />
      </Screen>
    );
  }
  return (
    verses && <Play game={GAMES[game] ?? GAMES.wordOrder} verses={verses} />
  );
};

export default Game;
