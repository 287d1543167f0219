import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import Card from '../../components/common/Card';
import Header from '../../components/common/Header';
import MonthCalendar from '../../components/common/MonthCalendar';
import Screen from '../../components/common/Screen';
import Text from '../../components/common/Text';
import { useToday } from '../../context/useCalendar.js';
import { useRecords } from '../../context/useRecords.js';
import { monthOf } from '../../rules/days.js';
import DayLog from './components/DayLog';

const WorshipHistory = () => {
  const { t } = useTranslation();
  const today = useToday();
  const [month, setMonth] = useState(monthOf(today));
  const [chosen, setChosen] = useState(null);
  const logs = useRecords('worshipLogs', [month]);
  const days = [...new Set(logs?.map(log => log.date))].sort();
  const day = days.includes(chosen) ? chosen : days.at(-1);

  return (
    <Screen
      column="list"
      header={
        <Header overline={t('worship.title')} title={t('worship.history')} />
      }
    >
      <Card large flush className="px-2 py-3">
        <MonthCalendar
          month={month}
          onMonthChange={setMonth}
          chosen={day}
          markOf={each => days.includes(each) && t('worship.title')}
          canChoose={each => days.includes(each)}
          onChoose={setChosen}
        />
      </Card>
      {day && <DayLog day={day} logs={logs} />}
      {logs && !day && (
        <Text tone="inkSoft" className="p-4 text-center">
          {t('worship.emptyMonth')}
        </Text>
      )}
    </Screen>
  );
};

export default WorshipHistory;
