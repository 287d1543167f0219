import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import ChoiceTile from '../../../components/memory/ChoiceTile';
import Instruction from '../../../components/memory/Instruction';
import RecallCard from '../../../components/memory/RecallCard';
import VerseHeading from '../../../components/memory/VerseHeading';
import VerseText from '../../../components/memory/VerseText';
import WordFlow from '../../../components/memory/WordFlow';
import { useVocabulary } from '../../../components/memory/useVocabulary.js';
import { plantWrongWord } from '../../../rules/memory/games.js';
import { joinWords, printWord } from '../../../rules/memory/words.js';
import { useGuesses } from './useGuesses.js';

const WrongWord = ({ verse, words, onSolved }) => {
  const { t } = useTranslation();
  const vocabulary = useVocabulary(verse);
  const puzzle = useMemo(
    () => vocabulary && plantWrongWord(words, vocabulary, Math.random),
    [words, vocabulary],
  );
  const { isSolved, tileFor } = useGuesses(puzzle?.position, onSolved);
  if (!puzzle) {
    return null;
  }

  return (
    <>
      <RecallCard heading={<VerseHeading verse={verse} />}>
        {/* The true wording is what the user sees last. */}
        {isSolved ? (
          <VerseText text={joinWords(words)} />
        ) : (
          <WordFlow
            words={words}
            role="group"
            aria-label={t('memory.choices')}
            className="gap-1.5"
          >
            {puzzle.words.map((word, position) => (
              <ChoiceTile
                key={position}
                label={printWord(word)}
                {...tileFor(position)}
              />
            ))}
          </WordFlow>
        )}
      </RecallCard>
      <Instruction
        title={t(
          isSolved ? 'memory.games.solved' : 'memory.games.wrongWord.text',
        )}
        text={
          isSolved &&
          t('memory.games.wrongWord.answer', {
            right: words[puzzle.position].word,
            wrong: puzzle.words[puzzle.position].word,
          })
        }
      />
    </>
  );
};

export default WrongWord;
