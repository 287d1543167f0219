import { useTranslation } from 'react-i18next';
import ImportSteps from '../../components/ImportSteps';
import { readVerseList } from '../../rules/memory/importVerses.js';
import ImportPreview from './components/ImportPreview';

const ImportVerses = () => {
  const { t, i18n } = useTranslation();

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
      read={text => readVerseList(text, i18n.language)}
      Preview={ImportPreview}
    />
  );
};

export default ImportVerses;
