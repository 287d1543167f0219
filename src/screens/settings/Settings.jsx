import { useTranslation } from 'react-i18next';
import AccountCard from '../../components/AccountCard';
import SyncStatus from '../../components/account/SyncStatus';
import Header from '../../components/common/Header';
import Screen from '../../components/common/Screen';
import AccountRows from './components/AccountRows';
import ConfirmAddress from './components/ConfirmAddress';
import PreferenceRows from './components/PreferenceRows';
import SignOut from './components/SignOut';

const Settings = () => {
  const { t } = useTranslation();

  return (
    <Screen column="list" header={<Header title={t('settings.title')} />}>
      <AccountCard />
      <SyncStatus />
      <ConfirmAddress />
      <PreferenceRows />
      <AccountRows />
      <SignOut />
    </Screen>
  );
};

export default Settings;
