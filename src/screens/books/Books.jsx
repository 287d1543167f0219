import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import Header from '../../components/common/Header';
import Screen from '../../components/common/Screen';
import Segments from '../../components/common/Segments';
import Skeleton from '../../components/common/Skeleton';
import { useApp } from '../../context/AppContext';
import { useToast } from '../../context/ToastContext';
import { useSchedule } from '../../context/useBooks.js';
import AddButton from './components/AddButton';
import ReadingNow from './components/ReadingNow';
import Shelf from './components/Shelf';

const VIEWS = ['reading', 'finished'];

const Books = () => {
  const { t } = useTranslation();
  const { books } = useApp();
  const toast = useToast();
  const [view, setView] = useState(VIEWS[0]);
  const schedule = useSchedule();

  // Two devices may each log a part of the last pages, so that neither shelves the book.
  useEffect(() => {
    schedule
      ?.filter(({ book, finishedOn }) => finishedOn && !book.finishedOn)
      .forEach(({ book }) => books.reshelve(book.id).catch(toast.error));
  }, [books, schedule, toast]);

  return (
    <Screen
      column="list"
      header={
        <Header title={t('books.title')}>
          <AddButton />
        </Header>
      }
    >
      <Segments
        label={t('books.title')}
        options={VIEWS.map(value => ({
          value,
          label: t(`books.views.${value}`),
        }))}
        value={view}
        onChange={setView}
      />
      {!schedule && <Skeleton />}
      {schedule &&
        (view === 'reading' ? <ReadingNow schedule={schedule} /> : <Shelf />)}
    </Screen>
  );
};

export default Books;
