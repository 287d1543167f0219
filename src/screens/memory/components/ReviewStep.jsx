import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import BackButton from '../../../components/common/BackButton';
import Button from '../../../components/common/Button';
import ErrorState from '../../../components/common/ErrorState';
import Screen from '../../../components/common/Screen';
import StepHeader from '../../../components/common/StepHeader';
import { useApp } from '../../../context/AppContext';
import FirstLetterCard from './FirstLetterCard';
import ReviewResult from './ReviewResult';

/** One verse of a round: recall it, then see how it went. */
const ReviewStep = ({ verse, step, steps, onNext }) => {
  const { t } = useTranslation();
  const { memory } = useApp();
  const grading = useMutation({
    mutationFn: accuracy =>
      memory.grade(verse.id, { mode: 'firstLetter', accuracy }),
  });

  return (
    <Screen
      column="list"
      header={
        <StepHeader leading={<BackButton closes />} step={step} steps={steps} />
      }
      footer={
        grading.isSuccess && (
          <Button
            label={t(step < steps ? 'memory.nextVerse' : 'memory.finish')}
            onPress={onNext}
          />
        )
      }
    >
      {grading.isError && (
        <ErrorState
          error={grading.error}
          onRetry={() => grading.mutate(grading.variables)}
        />
      )}
      {grading.isSuccess && (
        <ReviewResult
          verse={grading.data ?? verse}
          accuracy={grading.variables}
        />
      )}
      <FirstLetterCard verse={verse} onFinish={grading.mutate} />
    </Screen>
  );
};

export default ReviewStep;
