import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Ring from '../../../components/common/Ring';
import Text from '../../../components/common/Text';
import { percentOf, shareOf } from '../../../rules/stats/counts.js';
import { useTallyWords } from './useTallyWords.js';

/** The share of the range's habits that were done. The ring holds its place while `habits` load. */
const Completion = ({ habits }) => {
  const { t } = useTranslation();
  const inWords = useTallyWords();

  return (
    <View className="min-h-[256px] items-center gap-3 py-2">
      <Ring size={180} progress={habits ? shareOf(habits) : 0}>
        {habits && (
          <Text variant="display" maxFontSizeMultiplier={1.4}>
            {t('common.percent', { value: percentOf(habits) ?? 0 })}
          </Text>
        )}
      </Ring>
      {habits && (
        <View>
          <Text variant="item" className="text-center">
            {habits.done > 0
              ? inWords('stats.habitsDone', habits)
              : t('stats.emptyTitle')}
          </Text>
          <Text variant="small" tone="inkSoft" className="text-center">
            {habits.done > 0
              ? t('stats.completeDays', { count: habits.completeDays })
              : t('stats.emptyText')}
          </Text>
        </View>
      )}
    </View>
  );
};

export default Completion;
