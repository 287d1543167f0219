import { useState } from 'react';
import { useToday } from '../../context/useCalendar.js';
import { useRecords } from '../../context/useRecords.js';
import { nextRound } from '../../rules/memory/scheduler.js';
import ReviewStep from './components/ReviewStep';
import RoundEnd from './components/RoundEnd';

const Rounds = ({ verses, id }) => {
  const today = useToday();
  // A round is fixed when it starts, though each grade changes what is due.
  const [round, setRound] = useState(() =>
    id ? verses.filter(verse => verse.id === id) : nextRound(verses, today),
  );
  const [index, setIndex] = useState(0);

  const startRound = () => {
    setRound(nextRound(verses, today));
    setIndex(0);
  };

  return index < round.length ? (
    <ReviewStep
      key={round[index].id}
      verse={round[index]}
      step={index + 1}
      steps={round.length}
      onNext={() => setIndex(index + 1)}
    />
  ) : (
    <RoundEnd verses={verses} onContinue={startRound} />
  );
};

/** Reviews the due verses in rounds, or the one verse that `id` names. */
const Review = ({ route }) => {
  const verses = useRecords('memoryVerses');
  return verses && <Rounds verses={verses} id={route.params?.id} />;
};

export default Review;
