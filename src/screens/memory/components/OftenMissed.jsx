import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Chip from '../../../components/common/Chip';
import Text from '../../../components/common/Text';
import { withoutPoints } from '../../../components/memory/scriptStyle.js';
import { mostMissed } from '../../../rules/memory/misses.js';

const OftenMissed = ({ verse }) => {
  const { t } = useTranslation();
  const words = useMemo(() => mostMissed(verse), [verse]);

  return (
    words.length > 0 && (
      <View className="mb-2 gap-2 px-1">
        <Text variant="overline" tone="inkSoft" level={2}>
          {t('memory.oftenMissed')}
        </Text>
        <View className="flex-row flex-wrap gap-2">
          {words.map(({ word, count }) => (
            <Chip
              key={word}
              large
              tone="amber"
              label={`${withoutPoints(word)} ×${count}`}
              name={t('memory.missedTimes', { word, count })}
            />
          ))}
        </View>
      </View>
    )
  );
};

export default OftenMissed;
