import { useTranslation } from 'react-i18next';
import { useToday } from '../../context/useCalendar.js';
import { useFormat } from '../../context/useFormat.js';
import { shiftDay } from '../../rules/days.js';
import { isDue } from '../../rules/memory/scheduler.js';

/** Gives a function that says when a verse is due. */
export const useDueLabel = () => {
  const { t } = useTranslation();
  const format = useFormat();
  const today = useToday();

  return verse => {
    const { dueDate } = verse;
    if (isDue(verse, today)) {
      return t('memory.dueToday');
    }
    const style = dueDate.startsWith(today.slice(0, 4)) ? 'short' : 'withYear';
    return dueDate === shiftDay(today, 1)
      ? t('memory.dueTomorrow')
      : t('memory.dueOn', { date: format.day(dueDate, style) });
  };
};
