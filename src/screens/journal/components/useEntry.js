import { useRecords } from '../../../context/useRecords.js';

/**
 * An entry, live: undefined while loading, null when there is none. Only its
 * `month` is loaded, unless it has since been moved to another.
 */
export const useEntry = ({ id, month }) => {
  const isIt = entry => entry.id === id;
  const hasMoved = useRecords('journalEntries', [month])?.some(isIt) === false;
  const entries = useRecords('journalEntries', hasMoved ? undefined : [month]);
  return entries && (entries.find(isIt) ?? null);
};
