import { faLock } from '@fortawesome/free-solid-svg-icons';
import { useTranslation } from 'react-i18next';
import Button from '../../../components/common/Button';
import Icon from '../../../components/common/Icon';
import SectionTitle from '../../../components/common/SectionTitle';
import Text from '../../../components/common/Text';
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
        className="max-w-[50%]"
      />
    </SectionTitle>
  ) : (
    <SectionTitle title={t('journal.entries', { count })}>
      <Icon icon={faLock} size={11} tone="inkFaint" />
      <Text variant="caption" tone="inkFaint" className="max-w-[50%]">
        {t('journal.encrypted')}
      </Text>
    </SectionTitle>
  );
};

export default EntriesHeading;
