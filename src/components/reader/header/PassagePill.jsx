import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../../context/useFormat.js';
import MenuPill from '../../common/MenuPill';
import QuickClosing from '../../common/QuickClosing';
import ChapterPicker from './ChapterPicker';

/** Shows the open chapter, and picks another. */
const PassagePill = ({ reading }) => {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const passage = useFormat().ref(reading.chapter);
  const [, book, number] = /^(.+?)(?: (\d+))?$/.exec(passage);

  return (
    <>
      <MenuPill
        label={book}
        suffix={number}
        name={t('bible.pickPassage', { passage })}
        onPress={() => setIsOpen(true)}
      />
      <QuickClosing>
        {isOpen && (
          <ChapterPicker reading={reading} onClose={() => setIsOpen(false)} />
        )}
      </QuickClosing>
    </>
  );
};

export default PassagePill;
