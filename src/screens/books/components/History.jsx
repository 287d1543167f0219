import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import Card from '../../../components/common/Card';
import MonthCalendar from '../../../components/common/MonthCalendar';
import Row from '../../../components/common/Row';
import RowGroup from '../../../components/common/RowGroup';
import SectionTitle from '../../../components/common/SectionTitle';
import { useToday } from '../../../context/useCalendar.js';
import { useFormat } from '../../../context/useFormat.js';
import { sumOf } from '../../../rules/books/progress.js';
import { monthOf } from '../../../rules/days.js';
import { isWithin } from '../../../rules/spans.js';

/** A month of the book's sessions. `onOpen` gets a `{session}` to edit or a `{date}` to log. */
const History = ({ reading: { book, sessions, finishedOn }, onOpen }) => {
  const { t } = useTranslation();
  const format = useFormat();
  const today = useToday();
  const [month, setMonth] = useState(monthOf(finishedOn ?? today));
  const shown = sessions
    .filter(({ date }) => monthOf(date) === month)
    .reverse();
  const sessionsOn = day => shown.filter(({ date }) => date === day);
  const amountOf = count =>
    count ? t(`books.amount.${book.unit}`, { count }) : undefined;

  return (
    <>
      <SectionTitle title={t('books.history')} />
      <Card large flush className="p-2">
        <MonthCalendar
          month={month}
          onMonthChange={setMonth}
          markOf={day => amountOf(sumOf(sessionsOn(day)))}
          canChoose={day =>
            sessionsOn(day).length > 0 ||
            (!finishedOn && isWithin(day, { first: book.addedOn, last: today }))
          }
          onChoose={date => onOpen({ date, session: sessionsOn(date)[0] })}
        />
      </Card>
      <RowGroup>
        {shown.length === 0 && (
          <Row tone="inkSoft" label={t('books.noSessions')} />
        )}
        {shown.map(session => (
          <Row
            key={session.id}
            label={amountOf(session.amount)}
            value={format.day(session.date)}
            onPress={() => onOpen({ session })}
          />
        ))}
      </RowGroup>
    </>
  );
};

export default History;
