import { faChevronLeft } from '@fortawesome/free-solid-svg-icons';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import BackButton from '../../../components/common/BackButton';
import Button from '../../../components/common/Button';
import IconButton from '../../../components/common/IconButton';
import Text from '../../../components/common/Text';
import ReaderView from '../../../components/reader/ReaderView';
import { useNumbering } from '../../../components/reader/useNumbering.js';
import { useApp } from '../../../context/AppContext';
import { useToast } from '../../../context/ToastContext';
import { useFormat } from '../../../context/useFormat.js';
import { useReadingTranslation } from '../../../context/useLibrary.js';
import { readingSteps } from '../../../rules/plans/passages.js';

/** Steps through a day's passages in the Reader, and keeps the place between visits. */
const BibleReading = ({ plan, day, finish }) => {
  const { t } = useTranslation();
  const format = useFormat();
  const toast = useToast();
  const { plans } = useApp();
  const translation = useReadingTranslation();
  const { data: numbering } = useNumbering(translation);
  const steps = useMemo(
    () => readingSteps(day.refs, numbering),
    [day.refs, numbering],
  );
  const [wanted, setWanted] = useState({ index: day.stepsRead });

  // Another translation may cut the same chapter into other steps.
  const ofChapter = steps.filter(({ index }) => index === wanted.index);
  const step =
    ofChapter.find(({ ref }) => ref === wanted.ref) ?? ofChapter[0] ?? steps[0];
  const place = steps.indexOf(step);
  const next = steps[place + 1];

  const goOn = () => {
    setWanted(next);
    if (!day.doneAt) {
      plans
        .saveDays(plan, [{ dayIndex: day.dayIndex, stepsRead: next.index }])
        .catch(toast.error);
    }
  };

  const footer = (
    <>
      <Text
        variant="caption"
        tone="inkSoft"
        aria-live="polite"
        className="pb-1 text-center"
      >
        {format.ref(step.ref)} ·{' '}
        {t('common.step', { step: place + 1, steps: steps.length })}
      </Text>
      <View className="flex-row items-center gap-2">
        {place > 0 && (
          <IconButton
            icon={faChevronLeft}
            label={t('plans.reading.previous')}
            onPress={() => setWanted(steps[place - 1])}
          />
        )}
        <View className="flex-1">
          {next ? (
            <Button
              label={t('plans.reading.next', { passage: format.ref(next.ref) })}
              onPress={goOn}
            />
          ) : (
            finish
          )}
        </View>
      </View>
    </>
  );

  return (
    <ReaderView
      key={`${step.index} ${step.ref}`}
      start={step.ref}
      leading={<BackButton />}
      footer={footer}
    />
  );
};

export default BibleReading;
