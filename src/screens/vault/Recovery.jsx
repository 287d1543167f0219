import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import VaultGate from '../../components/VaultGate';
import Header from '../../components/common/Header';
import Screen from '../../components/common/Screen';
import CodeCard from '../../components/vault/CodeCard';
import CodeForm from '../../components/vault/CodeForm';
import { useApp } from '../../context/AppContext';

const Recovery = () => {
  const { t } = useTranslation();
  const hasLostCode = useStore(useApp().vault, state => state.hasLostCode);
  const title = t('vault.recoveryCode');

  return (
    <VaultGate title={title}>
      <Screen column="form" header={<Header title={title} />}>
        <CodeCard />
        {hasLostCode && (
          <CodeForm
            title={t('vault.earlierTitle')}
            text={t('vault.earlierText')}
          />
        )}
      </Screen>
    </VaultGate>
  );
};

export default Recovery;
