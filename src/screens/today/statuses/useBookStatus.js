import { useTranslation } from 'react-i18next';
import { useSchedule } from '../../../context/useBooks.js';

export const useBookStatus = () => {
  const { t } = useTranslation();
  const schedule = useSchedule();
  if (!schedule?.length) {
    return undefined;
  }
  const waiting = schedule.filter(({ leftToday }) => leftToday > 0);
  if (waiting.length === 0) {
    return { detail: t('today.nothingDue'), isNothingDue: true };
  }
  const [{ book, leftToday }] = waiting;
  return {
    detail:
      waiting.length > 1
        ? t('books.due', { count: waiting.length })
        : `${t(`books.amount.${book.unit}`, { count: leftToday })} · ${book.title}`,
  };
};
