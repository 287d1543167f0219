import { READINGS_PACK } from '../stores/readings.js';
import { useApp } from './AppContext';
import { usePackQuery } from './useLibrary.js';

const READERS = { verse: 'verseOn', vocab: 'wordOn', attribute: 'attributeOn' };

/** The query for a date's entry in the series that feeds this habit. */
export const useDailyReading = (habit, date) => {
  const { readings } = useApp();
  return usePackQuery(READINGS_PACK, [habit, date], () =>
    readings[READERS[habit]](date),
  );
};
