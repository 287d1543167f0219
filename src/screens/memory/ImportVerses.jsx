import { useTranslation } from 'react-i18next';
import ImportSteps from '../../components/ImportSteps';
import { useApp } from '../../context/AppContext';
import { useReadingTranslation } from '../../context/useLibrary.js';
import ImportPreview from './components/ImportPreview';

const ImportVerses = () => {
  const { t, i18n } = useTranslation();
  const { memory } = useApp();
  const translation = useReadingTranslation();

  return (
    <ImportSteps
      draftName="importVerses"
      words={{
        titleKey: 'memory.import.question',
        text: t('memory.import.text'),
        label: t('memory.import.references'),
        example: t('memory.import.example'),
        chooseFile: t('memory.import.chooseFile'),
        preview: t('memory.import.preview'),
      }}
      read={text =>
        memory.readImport(text, { language: i18n.language, translation })
      }
      Preview={ImportPreview}
    />
  );
};

export default ImportVerses;
