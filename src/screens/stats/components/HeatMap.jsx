import { faCalendarDays } from '@fortawesome/free-solid-svg-icons';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Skeleton from '../../../components/common/Skeleton';
import Text from '../../../components/common/Text';
import { useFormat } from '../../../context/useFormat.js';
import { monthOf, shiftMonth } from '../../../rules/days.js';
import { countMonths, percentOf } from '../../../rules/stats/counts.js';
import ChartCard from './ChartCard';
import HeatStrip from './HeatStrip';
import { useJudgedDays } from './useJudgedDays.js';
import { useTallyWords } from './useTallyWords.js';

/** The twelve months up to `last`, a row for each. */
const HeatMap = ({ last }) => {
  const { t } = useTranslation();
  const inWords = useTallyWords();
  const format = useFormat();
  const days = useJudgedDays(`${shiftMonth(monthOf(last), -11)}-01`, last);
  if (!days) {
    return <Skeleton rows={1} height={320} />;
  }
  const months = countMonths(days);
  const isEmpty = months.every(({ done }) => done === 0);
  const count = days.filter(({ isComplete }) => isComplete).length;

  return (
    <ChartCard
      icon={faCalendarDays}
      title={t('stats.heatMap.title')}
      summary={
        isEmpty ? t('stats.heatMap.empty') : t('stats.completeDays', { count })
      }
    >
      <View role="list" aria-label={t('stats.heatMap.title')}>
        {months.map(row => (
          <View
            key={row.month}
            accessible
            role="listitem"
            aria-label={`${format.day(`${row.month}-01`, 'month')}: ${inWords('stats.habitsDone', row)}, ${t('stats.completeDays', { count: row.completeDays })}`}
            className="flex-row items-center"
          >
            <Text
              variant="caption"
              tone="inkSoft"
              numberOfLines={1}
              maxFontSizeMultiplier={1.1}
              className="w-9"
            >
              {format.day(`${row.month}-01`, 'shortMonth')}
            </Text>
            <View className="flex-1">
              <HeatStrip heats={row.heats} length={31} />
            </View>
            <Text
              variant="tab"
              maxFontSizeMultiplier={1.1}
              className="w-10 text-right"
            >
              {row.possible > 0
                ? t('common.percent', { value: percentOf(row) })
                : '–'}
            </Text>
          </View>
        ))}
      </View>
      <View
        aria-hidden
        className="flex-row flex-wrap items-center justify-end gap-2"
      >
        <Text variant="caption" tone="inkSoft">
          {t('stats.heatMap.none')}
        </Text>
        <View className="w-12">
          <HeatStrip heats={['none', 'some', 'most', 'all']} />
        </View>
        <Text variant="caption" tone="inkSoft">
          {t('stats.heatMap.all')}
        </Text>
      </View>
    </ChartCard>
  );
};

export default HeatMap;
