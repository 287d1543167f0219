import { DEVOTIONAL_PACK, READINGS_PACK } from '../stores/readings.js';
import { useApp } from './AppContext';
import { useInstalledPacks, usePackQuery } from './useLibrary.js';

const READERS = { verse: 'verseOn', vocab: 'wordOn', attribute: 'attributeOn' };

/** The query for a date's entry in the series that feeds this habit. */
export const useDailyReading = (habit, date) => {
  const { readings } = useApp();
  return usePackQuery(READINGS_PACK, [habit, date], () =>
    readings[READERS[habit]](date),
  );
};

/** The query for Spurgeon's reading, which waits until its pack is installed. */
export const useDevotional = (date, part) => {
  const { readings } = useApp();
  return usePackQuery(
    DEVOTIONAL_PACK,
    [date, part],
    () => readings.devotionalOn(date, part),
    { enabled: Boolean(useInstalledPacks()[DEVOTIONAL_PACK]) },
  );
};
