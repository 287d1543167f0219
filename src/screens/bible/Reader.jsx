import { useApp } from '../../context/AppContext';
import { useToast } from '../../context/ToastContext';
import { usePrefs } from '../../context/useRecords.js';
import ReaderView from '../../components/reader/ReaderView';

/** The Bible tab, which opens where the reader left off. */
const Reader = () => {
  const { bible } = useApp();
  const toast = useToast();
  const prefs = usePrefs('readerPrefs');

  return (
    prefs && (
      <ReaderView
        start={prefs.place}
        onMove={place => bible.remember({ place }).catch(toast.error)}
      />
    )
  );
};

export default Reader;
