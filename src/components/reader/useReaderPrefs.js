import { useApp } from '../../context/AppContext';
import { useToast } from '../../context/ToastContext';
import { usePrefs } from '../../context/useRecords.js';

/** The reading preferences, and the function that changes some of them. */
export const useReaderPrefs = () => {
  const { bible } = useApp();
  const toast = useToast();
  return [
    usePrefs('readerPrefs'),
    changes => bible.remember(changes).catch(toast.error),
  ];
};
