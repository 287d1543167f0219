import { useTranslation } from 'react-i18next';
import Grid from '../../components/common/Grid';
import Header from '../../components/common/Header';
import Screen from '../../components/common/Screen';
import Skeleton from '../../components/common/Skeleton';
import { useSchedule } from '../../context/useBooks.js';
import { useLayout } from '../../context/useLayout.js';
import AddButton from './components/AddButton';
import DueSummary from './components/DueSummary';
import NoBooks from './components/NoBooks';
import ScheduledBook from './components/ScheduledBook';

const ScheduledReading = () => {
  const { t } = useTranslation();
  const { isTablet } = useLayout();
  const schedule = useSchedule();

  return (
    <Screen
      column="list"
      header={
        <Header title={t('books.scheduled')}>
          <AddButton />
        </Header>
      }
    >
      {!schedule && <Skeleton />}
      {schedule?.length === 0 && <NoBooks />}
      {schedule?.length > 0 && (
        <>
          <DueSummary schedule={schedule} />
          <Grid columns={isTablet ? 2 : 1} gap={12}>
            {schedule.map(reading => (
              <ScheduledBook key={reading.book.id} reading={reading} />
            ))}
          </Grid>
        </>
      )}
    </Screen>
  );
};

export default ScheduledReading;
