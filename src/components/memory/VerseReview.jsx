import { useMutation } from '@tanstack/react-query';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { useApp } from '../../context/AppContext';
import { usePrefs } from '../../context/useRecords.js';
import { splitWords } from '../../rules/memory/words.js';
import Button from '../common/Button';
import ErrorState from '../common/ErrorState';
import MarkedVerse from './MarkedVerse';
import RecallCard from './RecallCard';
import ReviewAttempt from './ReviewAttempt';
import ReviewResult from './ReviewResult';
import VerseHeading from './VerseHeading';

/**
 * One graded review of `{id?, ref, translation, text}`, as the content of a
 * Screen. A verse without an id is not logged. `onDone` gets `{accuracy, passed}`
 * when the user leaves the result.
 */
const VerseReview = ({ verse, doneLabel, onDone }) => {
  const { t } = useTranslation();
  const { memory } = useApp();
  const prefs = usePrefs('memoryPrefs');
  const words = useMemo(() => splitWords(verse.text), [verse.text]);
  const grading = useMutation({
    mutationFn: async grade =>
      verse.id ? memory.grade(verse.id, grade) : null,
  });
  if (!prefs) {
    return null;
  }

  const goal = verse.accuracyGoal ?? prefs.accuracyGoal;
  const heading = <VerseHeading verse={verse} goal={goal} />;
  const grade = grading.variables;

  if (grading.isError) {
    return (
      <ErrorState error={grading.error} onRetry={() => grading.mutate(grade)} />
    );
  }
  if (!grading.isSuccess) {
    return (
      <ReviewAttempt
        heading={heading}
        verse={verse}
        words={words}
        firstMode={prefs.mode}
        onFinish={grading.mutate}
      />
    );
  }

  const passed = grade.accuracy >= goal;
  return (
    <>
      <ReviewResult
        words={words}
        grade={grade}
        passed={passed}
        saved={grading.data}
      />
      <Button
        label={doneLabel ?? t('common.continue')}
        onPress={() => onDone({ accuracy: grade.accuracy, passed })}
      />
      <RecallCard heading={heading}>
        <MarkedVerse words={words} missed={grade.missed} />
      </RecallCard>
      <Button
        kind="quiet"
        label={t('memory.tryAgain')}
        onPress={grading.reset}
      />
    </>
  );
};

export default VerseReview;
