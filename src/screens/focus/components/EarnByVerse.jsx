import { useState } from 'react';
import Screen from '../../../components/common/Screen';
import VerseReview from '../../../components/memory/VerseReview';
import { useRecords } from '../../../context/useRecords.js';
import { soonestFirst } from '../../../rules/memory/scheduler.js';
import FirstVerse from './FirstVerse';

const OneVerse = ({ verses, onDone }) => {
  // Fixed at the start, since its grade changes which verse is due soonest.
  const [verse, setVerse] = useState(() => soonestFirst(verses)[0]);
  return verse ? (
    <VerseReview verse={verse} onDone={onDone} />
  ) : (
    <FirstVerse onReady={setVerse} />
  );
};

/** One review of the verse that is due soonest. Any score earns the break. */
const EarnByVerse = ({ header, onDone }) => {
  const verses = useRecords('memoryVerses');
  return (
    <Screen column="reading" header={header}>
      {verses && <OneVerse verses={verses} onDone={onDone} />}
    </Screen>
  );
};

export default EarnByVerse;
