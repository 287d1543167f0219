import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import MenuPill from '../../common/MenuPill';
import QuickClosing from '../../common/QuickClosing';
import ChapterPicker from './ChapterPicker';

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
          <ChapterPicker reading={reading} onClose={() => setIsOpen(false)} />
        )}
      </QuickClosing>
    </>
  );
};

export default PassagePill;
