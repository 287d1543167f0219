import { useWeekStart } from '../../../context/useCalendar.js';
import {
  useDailyReading,
  useDevotional,
} from '../../../context/useDailyReading.js';
import {
  usePassages,
  useReadingTranslation,
} from '../../../context/useLibrary.js';
import { useModernTranslation } from '../../../context/useModernTranslation.js';
import { useRecords } from '../../../context/useRecords.js';
import { monthOf } from '../../../rules/days.js';
import { monthsRecalledOn } from '../../../rules/journal/entries.js';

const useArticle = (habit, today) => {
  const entry = useDailyReading(habit, today).data;
  usePassages(
    useReadingTranslation(),
    entry && (entry.passages ?? [entry.ref]),
  );
};

const useSpurgeon = (part, today) =>
  usePassages(useModernTranslation(), useDevotional(today, part).data?.refs);

const useJournal = (_, today) => {
  useWeekStart();
  useRecords('journalEntries', [monthOf(today), ...monthsRecalledOn(today)]);
};

/**
 * The habits whose screens do nothing until they are touched, and so can be made ready
 * ahead of the tap. Each has the hook that reads what its screen shows.
 */
export const QUIET_HABITS = {
  verse: useArticle,
  vocab: useArticle,
  attribute: useArticle,
  morning: useSpurgeon,
  evening: useSpurgeon,
  gratitude: useJournal,
};
