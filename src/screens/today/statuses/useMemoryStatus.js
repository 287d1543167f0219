import { useTranslation } from 'react-i18next';
import { useToday } from '../../../context/useCalendar.js';
import { useRecords } from '../../../context/useRecords.js';
import { listDue } from '../../../rules/memory/scheduler.js';

export const useMemoryStatus = () => {
  const { t } = useTranslation();
  const today = useToday();
  const verses = useRecords('memoryVerses');
  if (!verses?.length) {
    return undefined;
  }
  const count = listDue(verses, today).length;
  return count > 0
    ? { detail: t('memory.due', { count }) }
    : { detail: t('today.nothingDue'), isNothingDue: true };
};
