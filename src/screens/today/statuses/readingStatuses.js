import { useToday } from '../../../context/useCalendar.js';
import { useDailyReading } from '../../../context/useDailyReading.js';
import { useFormat } from '../../../context/useFormat.js';

const useTodaysEntry = habit => useDailyReading(habit, useToday()).data;

export const useVerseStatus = () => {
  const format = useFormat();
  const entry = useTodaysEntry('verse');
  return entry && { detail: format.ref(entry.ref) };
};

export const useWordStatus = () => ({ detail: useTodaysEntry('vocab')?.word });

export const useAttributeStatus = () => ({
  detail: useTodaysEntry('attribute')?.title,
});
