import { faCalendarCheck } from '@fortawesome/free-solid-svg-icons';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import Button from '../../../components/common/Button';
import Chip from '../../../components/common/Chip';
import Grid from '../../../components/common/Grid';
import { ROUTES } from '../../../constants/routes.js';
import { useLayout } from '../../../context/useLayout.js';
import { percentOf } from '../../../rules/stats/counts.js';
import BookCard from './BookCard';
import DueSummary from './DueSummary';
import NoBooks from './NoBooks';

const ReadingNow = ({ schedule }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { isTablet } = useLayout();
  const open = schedule.filter(({ finishedOn }) => !finishedOn);

  if (open.length === 0) {
    return <NoBooks />;
  }
  return (
    <>
      <DueSummary schedule={schedule}>
        <Button
          compact
          kind="white"
          icon={faCalendarCheck}
          label={t('books.scheduled')}
          className="max-w-full self-start"
          onPress={() => navigation.navigate(ROUTES.scheduledReading)}
        />
      </DueSummary>
      <Grid columns={isTablet ? 2 : 1}>
        {open.map(({ book, position }) => (
          <BookCard
            key={book.id}
            book={book}
            note={t(`books.progress.${book.unit}`, {
              done: position,
              count: book.total,
            })}
            trailing={
              <Chip
                tone="leaf"
                label={t('common.percent', {
                  value: percentOf({ done: position, possible: book.total }),
                })}
              />
            }
          />
        ))}
      </Grid>
    </>
  );
};

export default ReadingNow;
