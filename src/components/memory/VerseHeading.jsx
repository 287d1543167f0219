import { faBullseye } from '@fortawesome/free-solid-svg-icons';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Chip from '../common/Chip';
import Text from '../common/Text';
import { useVersePassage } from './useVersePassage.js';
import { useVerseSource } from './useVerseSource.js';

const VerseHeading = ({ verse, goal }) => {
  const { t } = useTranslation();

  return (
    <View className="flex-row flex-wrap items-start justify-between gap-2">
      <View className="shrink">
        <Text variant="heading" level={2}>
          {useVersePassage(verse)}
        </Text>
        <Text variant="caption" tone="inkSoft">
          {useVerseSource(verse).title}
        </Text>
      </View>
      {goal && (
        <Chip
          tone="leaf"
          icon={faBullseye}
          label={t('memory.goal', { value: goal })}
        />
      )}
    </View>
  );
};

export default memo(VerseHeading);
