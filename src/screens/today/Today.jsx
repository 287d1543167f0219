import { useState } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';
import WeekStrip from '../../components/WeekStrip';
import SyncStatus from '../../components/account/SyncStatus';
import Later from '../../components/common/Later';
import Screen from '../../components/common/Screen';
import LockBanner from '../../components/focus/LockBanner';
import { useApp } from '../../context/AppContext';
import { useLayout } from '../../context/useLayout.js';
import DaySummary from './components/DaySummary';
import Greeting from './components/Greeting';
import HabitList from './components/HabitList';
import ReadAhead from './components/ReadAhead';
import { useHabitPreload } from './components/useHabitPreload.js';

const READ_AHEAD_AFTER_MS = 700;

const Today = () => {
  const { habits } = useApp();
  const { isWide } = useLayout();
  const { today, recentDays, chosen } = useStore(habits);
  const [pastDate, setPastDate] = useState(null);
  const dayOn = date => recentDays.find(each => each.date === date);
  const day = dayOn(pastDate) ?? dayOn(today);
  // Choosing the strip's first day slides it back to the others that can be ticked.
  const midWeek = recentDays[3].date;
  useHabitPreload();

  return (
    <Screen header={<Greeting />}>
      <View className={isWide ? 'flex-row items-start gap-6' : 'gap-2'}>
        <View className={`gap-3 ${isWide ? 'w-[400px] pt-3' : ''}`}>
          <WeekStrip
            middle={day.date <= midWeek ? midWeek : today}
            chosen={day.date}
            isComplete={date => Boolean(dayOn(date)?.isComplete)}
            canChoose={date => Boolean(dayOn(date))}
            onChoose={date => setPastDate(date === today ? null : date)}
          />
          <DaySummary day={day} isToday={day.date === today} />
          <LockBanner />
          <SyncStatus onlyRefusals />
        </View>
        <View className={`gap-3 ${isWide ? 'flex-1' : ''}`}>
          <HabitList day={day} isToday={day.date === today} />
        </View>
      </View>
      <Later ms={READ_AHEAD_AFTER_MS}>
        {chosen.map(({ kind }) => (
          <ReadAhead key={kind} kind={kind} />
        ))}
      </Later>
    </Screen>
  );
};

export default Today;
