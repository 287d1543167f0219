import { faBook } from '@fortawesome/free-solid-svg-icons';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import ChipGroup from '../../../components/common/ChipGroup';
import EmptyState from '../../../components/common/EmptyState';
import Grid from '../../../components/common/Grid';
import SectionTitle from '../../../components/common/SectionTitle';
import { useFormat } from '../../../context/useFormat.js';
import { useLayout } from '../../../context/useLayout.js';
import { useRecords } from '../../../context/useRecords.js';
import BookCard from './BookCard';

const yearOf = ({ finishedOn }) => finishedOn.slice(0, 4);

/** Finished books, a year at a time, the latest first. */
const Shelf = () => {
  const { t } = useTranslation();
  const format = useFormat();
  const { isTablet } = useLayout();
  const [chosenYear, setYear] = useState(null);
  const finished = useRecords('books')
    .filter(({ finishedOn }) => finishedOn)
    .sort((a, b) => (a.finishedOn < b.finishedOn ? 1 : -1));
  const years = [...new Set(finished.map(yearOf))];
  const year = years.includes(chosenYear) ? chosenYear : years[0];
  const shown = finished.filter(book => yearOf(book) === year);

  if (!year) {
    return (
      <EmptyState
        icon={faBook}
        title={t('books.shelfEmptyTitle')}
        text={t('books.shelfEmptyText')}
      />
    );
  }
  return (
    <>
      {years.length > 1 && (
        <ChipGroup
          label={t('books.year')}
          options={years.map(value => ({ value, label: value }))}
          value={year}
          onChange={setYear}
        />
      )}
      <SectionTitle
        title={t('books.finishedIn', { count: shown.length, year })}
      />
      <Grid columns={isTablet ? 2 : 1}>
        {shown.map(book => (
          <BookCard
            key={book.id}
            book={book}
            note={t('books.finishedOn', { date: format.day(book.finishedOn) })}
          />
        ))}
      </Grid>
    </>
  );
};

export default Shelf;
