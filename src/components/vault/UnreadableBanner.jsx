import { faLock } from '@fortawesome/free-solid-svg-icons';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import Banner from '../common/Banner';
import { useApp } from '../../context/AppContext';

const UnreadableBanner = () => {
  const { t } = useTranslation();
  const count = useStore(useApp().sync, state => state.unreadable);
  return (
    count > 0 && (
      <Banner icon={faLock} text={t('vault.unreadable', { count })} />
    )
  );
};

export default UnreadableBanner;
