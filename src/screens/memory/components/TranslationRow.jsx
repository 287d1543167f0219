import { faLanguage } from '@fortawesome/free-solid-svg-icons';
import { useTranslation } from 'react-i18next';
import ChoiceRow from '../../../components/common/ChoiceRow';
import { useInstalledPacks } from '../../../context/useLibrary.js';
import { listTranslations } from '../../../rules/bible/translations.js';

const TranslationRow = props => {
  const { t } = useTranslation();

  return (
    <ChoiceRow
      icon={faLanguage}
      label={t('memory.add.translation')}
      options={listTranslations(useInstalledPacks()).map(pack => ({
        value: pack.id,
        label: pack.abbreviation,
        detail: pack.title,
      }))}
      {...props}
    />
  );
};

export default TranslationRow;
