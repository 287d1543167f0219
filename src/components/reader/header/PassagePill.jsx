import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useReadAhead } from '../../../context/useLibrary.js';
import { countVerses, parseRef } from '../../../rules/bible/references.js';
import MenuPill from '../../common/MenuPill';
import QuickClosing from '../../common/QuickClosing';
import ChapterPicker from './ChapterPicker';

// Unpacking such a chapter would be felt after the tap.
const isLong = ref => countVerses(parseRef(ref).start) > 60;

/** The picker, with the chapters that it lists read ahead of the tap. */
const ReadyPicker = ({
  reading: { translation, chapter, chapters, go, load },
  onClose,
}) => {
  const [listed, setListed] = useState([]);
  useReadAhead(
    useCallback(
      (library, signal) =>
        listed.length > 0
          ? library.readyChapters(translation, listed, signal)
          : null,
      [translation, listed],
    ),
  );

  const readAhead = refs => {
    setListed(refs);
    refs.filter(isLong).forEach(load);
  };

  return (
    <ChapterPicker
      chapter={chapter}
      chapters={chapters}
      onList={readAhead}
      // The sheet goes in the same frame as the new chapter comes.
      onPick={ref => go(ref, onClose)}
      onClose={onClose}
    />
  );
};

/** Shows the open chapter by its name, `passage`, and picks another. */
const PassagePill = ({ passage, reading, tight }) => {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const [, book, number] = /^(.+?)(?: (\d+))?$/.exec(passage);

  return (
    <>
      <MenuPill
        label={book}
        suffix={number}
        name={t('bible.pickPassage', { passage })}
        tight={tight}
        onPress={() => setIsOpen(true)}
      />
      <QuickClosing>
        {isOpen && (
          <ReadyPicker reading={reading} onClose={() => setIsOpen(false)} />
        )}
      </QuickClosing>
    </>
  );
};

export default PassagePill;
