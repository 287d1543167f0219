import { useTranslation } from 'react-i18next';
import Button from '../../../components/common/Button';
import SectionTitle from '../../../components/common/SectionTitle';
import EncryptedNote from '../../../components/vault/EncryptedNote';
import { useFormat } from '../../../context/useFormat.js';

const EntriesHeading = ({ day, count, onWholeMonth }) => {
  const { t } = useTranslation();
  const format = useFormat();

  return day ? (
    <SectionTitle title={format.day(day, 'withYear')}>
      <Button
        compact
        kind="quiet"
        label={t('journal.wholeMonth')}
        onPress={onWholeMonth}
      />
    </SectionTitle>
  ) : (
    <SectionTitle title={t('journal.entries', { count })}>
      <EncryptedNote />
    </SectionTitle>
  );
};

export default EntriesHeading;
