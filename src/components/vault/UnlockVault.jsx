import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import Button from '../common/Button';
import CodeForm from './CodeForm';
import StartOver from './StartOver';

const UnlockVault = () => {
  const { t } = useTranslation();
  const [isLost, setIsLost] = useState(false);

  return (
    <>
      <CodeForm title={t('vault.unlockTitle')} text={t('vault.unlockText')} />
      <Button
        kind="quiet"
        label={t('vault.lost')}
        onPress={() => setIsLost(true)}
      />
      {isLost && <StartOver onClose={() => setIsLost(false)} />}
    </>
  );
};

export default UnlockVault;
