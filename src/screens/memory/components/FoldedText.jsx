import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import Button from '../../../components/common/Button';
import VerseText from '../../../components/memory/VerseText';

const FOLD_FROM = 500;

/** A verse in full, or the start of a long passage with a way to unfold it. */
const FoldedText = ({ text }) => {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);

  return isOpen || text.length < FOLD_FROM ? (
    <VerseText variant="reading" text={text} selectable />
  ) : (
    <>
      <VerseText
        variant="reading"
        text={text.slice(0, FOLD_FROM)}
        numberOfLines={5}
      />
      <Button
        kind="quiet"
        compact
        label={t('memory.showAll')}
        onPress={() => setIsOpen(true)}
        className="-my-2"
      />
    </>
  );
};

export default FoldedText;
