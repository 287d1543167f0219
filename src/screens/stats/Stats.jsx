import { startTransition, useEffect, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Header from '../../components/common/Header';
import Screen from '../../components/common/Screen';
import { useLayout } from '../../context/useLayout.js';
import { countHabits } from '../../rules/stats/counts.js';
import Accuracy from './components/Accuracy';
import AnsweredPrayers from './components/AnsweredPrayers';
import BibleRead from './components/BibleRead';
import ByHabit from './components/ByHabit';
import ByWeekday from './components/ByWeekday';
import Completion from './components/Completion';
import HeatMap from './components/HeatMap';
import Mastery from './components/Mastery';
import RangePicker from './components/RangePicker';
import Streaks from './components/Streaks';
import { useJudgedDays } from './components/useJudgedDays.js';
import { useRange } from './components/useRange.js';

const Stats = () => {
  const { t } = useTranslation();
  const { isWide } = useLayout();
  const [range, setPlace] = useRange();
  const days = useJudgedDays(range.span?.first, range.last);
  const habits = useMemo(() => days && countHabits(days), [days]);
  // The charts below wait for the ring, so that the top of the screen comes first.
  const [hasCharts, setHasCharts] = useState(false);
  useEffect(() => {
    if (habits) {
      startTransition(() => setHasCharts(true));
    }
  }, [habits]);
  const column = isWide ? 'flex-1 gap-3' : 'gap-3';

  return (
    <Screen
      column={isWide ? 'page' : 'list'}
      header={<Header title={t('stats.title')} />}
    >
      <View className={isWide ? 'flex-row gap-6' : 'gap-3'}>
        <View className={column}>
          <RangePicker range={range} onChange={setPlace} />
          <Completion habits={habits} />
          <Streaks />
          {hasCharts && habits && (
            <>
              <ByHabit habits={habits} />
              <ByWeekday habits={habits} weekStart={range.weekStart} />
            </>
          )}
        </View>
        <View className={column}>
          {hasCharts && (
            <>
              <HeatMap last={range.last} />
              <BibleRead
                range={range}
                onAllTime={() => setPlace({ kind: 'all' })}
              />
              <Mastery />
              <Accuracy range={range} />
              <AnsweredPrayers span={range.span} />
            </>
          )}
        </View>
      </View>
    </Screen>
  );
};

export default Stats;
