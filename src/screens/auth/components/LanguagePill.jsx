import { faGlobe } from '@fortawesome/free-solid-svg-icons';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import Chip from '../../../components/common/Chip';
import ChoiceSheet from '../../../components/common/ChoiceSheet';
import { LANGUAGES, LANGUAGE_OPTIONS } from '../../../constants/languages.js';
import { useApp } from '../../../context/AppContext';
import { useToast } from '../../../context/ToastContext';
import { useLayout } from '../../../context/useLayout.js';

const LanguagePill = () => {
  const { t, i18n } = useTranslation();
  const { preferences } = useApp();
  const toast = useToast();
  const { isCramped } = useLayout();
  const name = LANGUAGES[i18n.language];
  const code = i18n.language.toUpperCase();
  const [isOpen, setIsOpen] = useState(false);

  return (
    <>
      <Chip
        tone="white"
        icon={faGlobe}
        label={isCramped ? code : name}
        name={isCramped ? `${name} ${code}` : undefined}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <ChoiceSheet
          title={t('settings.language')}
          options={LANGUAGE_OPTIONS}
          value={i18n.language}
          onChange={language =>
            preferences.choose({ language }).catch(toast.error)
          }
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
};

export default LanguagePill;
