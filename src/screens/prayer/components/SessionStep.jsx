import {
  faChevronLeft,
  faChevronRight,
} from '@fortawesome/free-solid-svg-icons';
import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import BackButton from '../../../components/common/BackButton';
import Button from '../../../components/common/Button';
import ErrorBanner from '../../../components/common/ErrorBanner';
import IconButton from '../../../components/common/IconButton';
import Screen from '../../../components/common/Screen';
import StepHeader from '../../../components/common/StepHeader';
import Text from '../../../components/common/Text';
import PrayerStep from '../../../components/prayer/PrayerStep';
import { useLayout } from '../../../context/useLayout.js';
import AnswerSheet from './AnswerSheet';

const SessionStep = ({ card, step, steps, onNext, onBack }) => {
  const { t } = useTranslation();
  const { isCramped } = useLayout();
  const [isAnswering, setIsAnswering] = useState(false);
  const next = useMutation({ mutationFn: onNext });
  const amen = () => next.mutate({ isPrayed: true });

  // Under large text the footer is one row, to leave room for the card.
  const amenButton = (
    <Button label={t('prayer.amen')} busy={next.isPending} onPress={amen} />
  );
  const answerButton = (
    <Button
      kind="quiet"
      label={t('prayer.markAnswered')}
      onPress={() => setIsAnswering(true)}
    />
  );

  return (
    <Screen
      column="list"
      header={
        <StepHeader leading={<BackButton closes />} step={step} steps={steps} />
      }
      footer={
        <>
          {!isCramped && amenButton}
          <View className="flex-row items-center">
            <IconButton
              kind="bare"
              icon={faChevronLeft}
              label={t('prayer.previous')}
              disabled={step === 1}
              onPress={onBack}
            />
            <View className="flex-1">
              {isCramped ? amenButton : answerButton}
            </View>
            <IconButton
              kind="bare"
              icon={faChevronRight}
              label={t('prayer.skip')}
              onPress={() => next.mutate({ isPrayed: false })}
            />
          </View>
        </>
      }
    >
      <ErrorBanner error={next.error} />
      <PrayerStep card={card} />
      <Text variant="small" tone="inkSoft" className="text-center">
        {t('prayer.guidedHint')}
      </Text>
      {isCramped && answerButton}
      {isAnswering && (
        <AnswerSheet
          card={card}
          onSaved={amen}
          onClose={() => setIsAnswering(false)}
        />
      )}
    </Screen>
  );
};

export default SessionStep;
