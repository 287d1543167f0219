import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import ChoiceTile from '../../../components/memory/ChoiceTile';
import Instruction from '../../../components/memory/Instruction';
import RecallCard from '../../../components/memory/RecallCard';
import RecallText from '../../../components/memory/RecallText';
import VerseHeading from '../../../components/memory/VerseHeading';
import { useOnce } from '../../../components/memory/useOnce.js';
import { shuffle } from '../../../rules/memory/choices.js';
import { tileFits } from '../../../rules/memory/games.js';

const WordOrder = ({ verse, words, onSolved }) => {
  const { t } = useTranslation();
  const [tiles] = useState(() =>
    shuffle(words, Math.random).map(({ word }) => word),
  );
  const [used, setUsed] = useState([]);
  const [wrong, setWrong] = useState(null);
  const isSolved = used.length === words.length;
  useOnce(isSolved, onSolved);

  const place = slot => {
    const fits = tileFits(tiles[slot], words[used.length]);
    setWrong(fits ? null : slot);
    setUsed(fits ? [...used, slot] : used);
  };

  return (
    <>
      <RecallCard heading={<VerseHeading verse={verse} />}>
        <RecallText words={words} position={used.length} />
      </RecallCard>
      <Instruction
        title={t(
          isSolved ? 'memory.games.solved' : 'memory.games.wordOrder.text',
        )}
      />
      {!isSolved && (
        <View
          role="group"
          aria-label={t('memory.choices')}
          className="flex-row flex-wrap justify-center gap-2"
        >
          {/* A used tile keeps its place, so that none moves under the thumb. */}
          {tiles.map((tile, slot) => (
            <ChoiceTile
              key={slot}
              label={tile}
              variant="scripture"
              verdict={slot === wrong && 'wrong'}
              disabled={used.includes(slot)}
              onPress={() => place(slot)}
            />
          ))}
        </View>
      )}
    </>
  );
};

export default WordOrder;
