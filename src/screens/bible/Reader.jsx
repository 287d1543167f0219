import ReaderView from '../../components/reader/ReaderView';
import { useReaderPrefs } from '../../components/reader/useReaderPrefs.js';

// Long enough for a new chapter to be drawn first.
const SAVE_AFTER_MS = 300;

/** The Bible tab, which opens where the reader left off. */
const Reader = () => {
  const [prefs, remember] = useReaderPrefs();
  const keepPlace = place =>
    setTimeout(() => remember({ place }), SAVE_AFTER_MS);
  return prefs && <ReaderView resumes start={prefs.place} onMove={keepPlace} />;
};

export default Reader;
