import { useMemo } from 'react';
import { useRecords } from '../../context/useRecords.js';

/** The prayer cards with these ids, less any that were deleted or are still locked. */
export const useLinkedCards = ids => {
  const cards = useRecords('prayerCards');
  return useMemo(
    () => ids.flatMap(id => cards?.find(card => card.id === id) ?? []),
    [cards, ids],
  );
};
