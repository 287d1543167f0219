import { faFeather } from '@fortawesome/free-solid-svg-icons';
import { useTranslation } from 'react-i18next';
import VaultGate from '../../components/VaultGate';
import EmptyState from '../../components/common/EmptyState';
import Header from '../../components/common/Header';
import Screen from '../../components/common/Screen';
import { useRecord } from '../../context/useRecords.js';
import FastDetail from './components/FastDetail';

const Fast = ({ route }) => {
  const { t } = useTranslation();
  const record = useRecord('fasts', route.params.id);

  return (
    <VaultGate title={t('fasting.title')}>
      {record && <FastDetail key={record.id} record={record} />}
      {record === null && (
        <Screen column="form" header={<Header title={t('fasting.title')} />}>
          <EmptyState
            icon={faFeather}
            title={t('fasting.goneTitle')}
            text={t('fasting.goneText')}
          />
        </Screen>
      )}
    </VaultGate>
  );
};

export default Fast;
