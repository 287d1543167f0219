import { useTranslation } from 'react-i18next';
import VaultGate from '../../components/VaultGate';
import { useRecord } from '../../context/useRecords.js';
import { FAST_KINDS } from '../../rules/collections/fasting.js';
import FastForm from './components/FastForm';

const FastEditor = ({ route }) => {
  const { t } = useTranslation();
  const { id, kind } = route.params ?? {};
  const fast = useRecord('fasts', id);

  return (
    <VaultGate closes title={t('fasting.plan')}>
      {fast !== undefined && (
        <FastForm
          fast={fast}
          kind={fast?.kind ?? (FAST_KINDS.includes(kind) ? kind : 'custom')}
        />
      )}
    </VaultGate>
  );
};

export default FastEditor;
