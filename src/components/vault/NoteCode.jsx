import { useTranslation } from 'react-i18next';
import { useApp } from '../../context/AppContext';
import { useToast } from '../../context/ToastContext';
import Button from '../common/Button';
import CodeCard from './CodeCard';

const NoteCode = () => {
  const { t } = useTranslation();
  const toast = useToast();
  const { vault } = useApp();

  return (
    <CodeCard>
      <Button
        label={t('vault.noted')}
        onPress={() => vault.confirmNoted().catch(toast.error)}
      />
    </CodeCard>
  );
};

export default NoteCode;
