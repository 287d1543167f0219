import { faFeather } from '@fortawesome/free-solid-svg-icons';
import { useTranslation } from 'react-i18next';
import VaultGate from '../../components/VaultGate';
import GoneScreen from '../../components/common/GoneScreen';
import { useRecord } from '../../context/useRecords.js';
import FastDetail from './components/FastDetail';

const Fast = ({ route }) => {
  const { t } = useTranslation();
  const record = useRecord('fasts', route.params.id);

  return (
    <VaultGate title={t('fasting.title')}>
      {record && <FastDetail key={record.id} record={record} />}
      {record === null && (
        <GoneScreen
          heading={t('fasting.title')}
          icon={faFeather}
          title={t('fasting.goneTitle')}
          text={t('fasting.goneText')}
        />
      )}
    </VaultGate>
  );
};

export default Fast;
