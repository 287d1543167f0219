import { useTranslation } from 'react-i18next';
import Header from '../../../components/common/Header';
import Pending from '../../../components/common/Pending';
import Screen from '../../../components/common/Screen';
import { useFormat } from '../../../context/useFormat.js';
import { useDailyReading } from '../../../context/useDailyReading.js';
import DateButton from './DateButton';
import EnglishNote from './EnglishNote';
import FinishButton from './FinishButton';
import { useReadingDate } from './useReadingDate.js';

/** The frame of one of our own daily readings. `children(entry)` draws the day's entry. */
const DailyArticle = ({ habit, children }) => {
  const { t } = useTranslation();
  const format = useFormat();
  const [date, setDate] = useReadingDate();
  const { data: entry, error, refetch } = useDailyReading(habit, date);

  return (
    <Screen
      key={date}
      column="reading"
      header={
        <Header
          overline={format.day(date, 'full')}
          title={t(`habits.names.${habit}`)}
        >
          <DateButton date={date} onChange={setDate} />
        </Header>
      }
    >
      {(error || !entry) && (
        <Pending error={error} onRetry={refetch} rows={8} height={24} />
      )}
      {entry && (
        <>
          {children(entry)}
          <EnglishNote />
          <FinishButton habit={habit} />
        </>
      )}
    </Screen>
  );
};

export default DailyArticle;
