import { useTranslation } from 'react-i18next';
import Text from '../../../components/common/Text';

const EnglishNote = () => {
  const { t, i18n } = useTranslation();

  return (
    i18n.language !== 'en' && (
      <Text variant="caption" tone="inkSoft">
        {t('readings.inEnglish')}
      </Text>
    )
  );
};

export default EnglishNote;
