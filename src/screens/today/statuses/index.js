// For each habit kind, a hook that tells its card how the day's work stands:
// {detail, progress?, isNothingDue?}, or undefined while the module has no content.
export { useBookStatus as book } from './useBookStatus.js';
export { useMemoryStatus as memory } from './useMemoryStatus.js';
export { usePrayerStatus as prayer } from './usePrayerStatus.js';
export {
  useAttributeStatus as attribute,
  useVerseStatus as verse,
  useWordStatus as vocab,
} from './readingStatuses.js';
export {
  useCreedStatus as creed,
  usePlanStatus as plan,
} from './usePlanStatus.js';
