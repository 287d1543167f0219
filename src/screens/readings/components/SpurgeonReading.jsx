import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Button from '../../../components/common/Button';
import FeatureCard from '../../../components/common/FeatureCard';
import Pending from '../../../components/common/Pending';
import Text from '../../../components/common/Text';
import Scripture from '../../../components/scripture/Scripture';
import { useDevotional } from '../../../context/useDailyReading.js';
import { useModernTranslation } from '../../../context/useModernTranslation.js';
import EnglishNote from './EnglishNote';
import FinishButton from './FinishButton';
import ListenButton from './ListenButton';

const SpurgeonReading = ({ date, part }) => {
  const { t } = useTranslation();
  const translation = useModernTranslation();
  const [isOriginal, setIsOriginal] = useState(false);
  const { data: reading, error, refetch } = useDevotional(date, part);

  if (!reading) {
    return <Pending error={error} onRetry={refetch} rows={10} height={24} />;
  }
  return (
    <>
      <FeatureCard className="gap-4">
        {reading.refs.map(ref => (
          <Scripture
            key={ref}
            passage={ref}
            translation={isOriginal ? 'kjv' : translation}
            variant="scripture"
            onGrove
          />
        ))}
      </FeatureCard>
      <View className="flex-row flex-wrap justify-between">
        <ListenButton date={date} part={part} />
        <Button
          kind="quiet"
          compact
          label={t(
            isOriginal ? 'readings.showUpdated' : 'readings.showOriginal',
          )}
          onPress={() => setIsOriginal(!isOriginal)}
          className="-mr-4"
        />
      </View>
      {reading.paragraphs.map(({ kind, text, original = text }) => (
        <Text
          key={text}
          lang="en"
          variant={kind === 'poetry' ? 'quotation' : 'reading'}
          className={kind === 'poetry' ? 'pl-4' : ''}
        >
          {isOriginal ? original : text}
        </Text>
      ))}
      <Text variant="caption" tone="inkSoft">
        {t('readings.spurgeon')}
      </Text>
      <EnglishNote />
      <FinishButton habit={part} />
    </>
  );
};

export default SpurgeonReading;
