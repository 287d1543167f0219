import { useTranslation } from 'react-i18next';
import AccountCard from '../../components/AccountCard';
import Header from '../../components/common/Header';
import Screen from '../../components/common/Screen';
import PreferenceRows from './components/PreferenceRows';
import SignOut from './components/SignOut';

const Settings = () => {
  const { t } = useTranslation();

  return (
    <Screen column="list" header={<Header title={t('settings.title')} />}>
      <AccountCard />
      <PreferenceRows />
      <SignOut />
    </Screen>
  );
};

export default Settings;
