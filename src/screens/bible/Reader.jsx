import ReaderView from '../../components/reader/ReaderView';
import { useReaderPrefs } from '../../components/reader/useReaderPrefs.js';

/** The Bible tab, which opens where the reader left off. */
const Reader = () => {
  const [prefs, remember] = useReaderPrefs();
  return (
    prefs && (
      <ReaderView
        resumes
        start={prefs.place}
        onMove={place => remember({ place })}
      />
    )
  );
};

export default Reader;
