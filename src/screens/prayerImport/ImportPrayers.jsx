import { useTranslation } from 'react-i18next';
import ImportSteps from '../../components/ImportSteps';
import VaultGate from '../../components/VaultGate';
import { readPrayers } from '../../rules/prayerImport/readPrayers.js';
import ImportPreview from './components/ImportPreview';

const ImportPrayers = () => {
  const { t } = useTranslation();

  return (
    <VaultGate closes title={t('prayerImport.title')}>
      <ImportSteps
        draftName="importPrayers"
        words={{
          titleKey: 'prayerImport.question',
          text: t('prayerImport.text'),
          label: t('prayerImport.list'),
          example: t('prayerImport.example'),
          chooseFile: t('prayerImport.chooseFile'),
          preview: t('prayerImport.preview'),
        }}
        read={readPrayers}
        Preview={ImportPreview}
      />
    </VaultGate>
  );
};

export default ImportPrayers;
