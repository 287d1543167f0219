import { getWeekStartByLocale } from 'weekstart';
import { useStore } from 'zustand';
import { useApp } from './AppContext';
import { usePrefs } from './useRecords.js';

/** Today's date, which changes at midnight. */
export const useToday = () => useStore(useApp().clock, state => state.today);

/** The week's first day, counted from Sunday as 0. */
export const useWeekStart = () => {
  const { device } = useApp();
  return (
    usePrefs('calendarPrefs')?.weekStart ??
    getWeekStartByLocale(device.getLocale())
  );
};
