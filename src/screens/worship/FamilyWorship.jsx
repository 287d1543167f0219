import { faCalendarDays } from '@fortawesome/free-solid-svg-icons';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import WeekStrip from '../../components/WeekStrip';
import Header from '../../components/common/Header';
import IconButton from '../../components/common/IconButton';
import Pending from '../../components/common/Pending';
import Screen from '../../components/common/Screen';
import { ROUTES } from '../../constants/routes.js';
import { useApp } from '../../context/AppContext';
import { useToast } from '../../context/ToastContext';
import { useToday } from '../../context/useCalendar.js';
import { usePrefs, useRecords } from '../../context/useRecords.js';
import { shiftDay } from '../../rules/days.js';
import { monthsIn } from '../../rules/spans.js';
import DayLog from './components/DayLog';
import Invitation from './components/Invitation';
import OrderRows from './components/OrderRows';
import Schedule from './components/Schedule';
import { useOrder } from './components/useOrder.js';

const FamilyWorship = () => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const toast = useToast();
  const { worship } = useApp();
  const today = useToday();
  const prefs = usePrefs('worshipPrefs');
  const logs = useRecords(
    'worshipLogs',
    monthsIn({ first: shiftDay(today, -3), last: today }),
  );
  const query = useOrder(prefs);
  const [pastDay, setPastDay] = useState(null);
  const isHeldOn = day => logs.some(log => log.date === day);
  const choose = fields => worship.choose(fields).catch(toast.error);

  return (
    <Screen
      column="list"
      header={
        <Header title={t('worship.title')}>
          <IconButton
            icon={faCalendarDays}
            label={t('worship.history')}
            onPress={() => navigation.navigate(ROUTES.worshipHistory)}
          />
        </Header>
      }
    >
      {query.data && prefs && logs ? (
        <>
          <WeekStrip
            middle={today}
            chosen={pastDay ?? today}
            isComplete={isHeldOn}
            canChoose={day => day <= today}
            onChoose={day => setPastDay(day === today ? null : day)}
          />
          {pastDay ? (
            <DayLog day={pastDay} logs={logs} />
          ) : (
            <Invitation
              passage={query.data.passage}
              weekdays={prefs.weekdays}
              isHeld={isHeldOn(today)}
            />
          )}
          <OrderRows prefs={prefs} order={query.data} onChoose={choose} />
          <Schedule prefs={prefs} onChoose={choose} />
        </>
      ) : (
        <Pending error={query.error} onRetry={query.refetch} />
      )}
    </Screen>
  );
};

export default FamilyWorship;
