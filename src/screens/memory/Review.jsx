import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import StepScreen from '../../components/common/StepScreen';
import VerseReview from '../../components/memory/VerseReview';
import { useToday } from '../../context/useCalendar.js';
import { useRecords } from '../../context/useRecords.js';
import { useWalk } from '../../context/useWalk.js';
import { listDue, nextRound } from '../../rules/memory/scheduler.js';
import { versesOn } from '../../rules/memory/verseList.js';
import LearnFirst from './components/LearnFirst';
import RoundEnd from './components/RoundEnd';

const Rounds = ({ verses, id }) => {
  const { t } = useTranslation();
  const today = useToday();
  const { walkOn } = useWalk('memory');
  // A round is fixed when it starts, though each grade changes what is due.
  const [round, setRound] = useState(() =>
    id ? verses.filter(verse => verse.id === id) : nextRound(verses, today),
  );
  const [index, setIndex] = useState(0);
  const verse = round[index];

  const startRound = () => {
    setRound(nextRound(verses, today));
    setIndex(0);
  };

  const advance = () => setIndex(index + 1);
  const isLastDue = !round[index + 1] && listDue(verses, today).length === 0;

  if (!verse) {
    return <RoundEnd verses={verses} onContinue={startRound} />;
  }
  return (
    <StepScreen step={index + 1} steps={round.length}>
      <VerseReview
        key={verse.id}
        verse={verse}
        doneLabel={t(round[index + 1] ? 'memory.nextVerse' : 'memory.finish')}
        onDone={() => (isLastDue ? walkOn(advance) : advance())}
      />
      <LearnFirst id={verse.id} />
    </StepScreen>
  );
};

/** Reviews the due verses in rounds: all, those of a `collection`, or the one that `id` names. */
const Review = ({ route }) => {
  const { id, collection } = route.params ?? {};
  const verses = useRecords('memoryVerses');
  return (
    verses && (
      <Rounds
        // The first verses can be added from here, and then a round begins.
        key={verses.length > 0}
        verses={versesOn(verses, { collection })}
        id={id}
      />
    )
  );
};

export default Review;
