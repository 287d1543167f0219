import { useTranslation } from 'react-i18next';
import { useToday } from '../../../context/useCalendar.js';
import { useFormat } from '../../../context/useFormat.js';
import { shiftDay } from '../../../rules/days.js';
import { isDue } from '../../../rules/memory/scheduler.js';

export const useDueLabel = verse => {
  const { t } = useTranslation();
  const format = useFormat();
  const today = useToday();
  if (isDue(verse, today)) {
    return t('memory.dueToday');
  }
  return verse.dueDate === shiftDay(today, 1)
    ? t('memory.dueTomorrow')
    : t('memory.dueOn', { date: format.day(verse.dueDate) });
};
