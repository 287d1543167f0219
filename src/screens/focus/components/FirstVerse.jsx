import { useTranslation } from 'react-i18next';
import Button from '../../../components/common/Button';
import Card from '../../../components/common/Card';
import Text from '../../../components/common/Text';
import Scripture from '../../../components/scripture/Scripture';
import {
  usePassage,
  useReadingTranslation,
} from '../../../context/useLibrary.js';

// One from each Testament, since a translation may have only one of them.
const PSALM = 'PSA.119.105';
const GOSPEL = 'MAT.6.21';

/** A short verse to read and then recall, for someone with no memory verses. */
const FirstVerse = ({ onReady }) => {
  const { t } = useTranslation();
  const translation = useReadingTranslation();
  const ref =
    usePassage(translation, PSALM).data?.length === 0 ? GOSPEL : PSALM;
  const text = usePassage(translation, ref).data?.[0]?.text;

  return (
    <>
      <Text tone="inkSoft">{t('focus.earn.noVerses')}</Text>
      <Card large>
        <Scripture passage={ref} />
      </Card>
      <Button
        label={t('focus.earn.recall')}
        disabled={!text}
        onPress={() => onReady({ ref, translation, text })}
      />
    </>
  );
};

export default FirstVerse;
