import { useTranslation } from 'react-i18next';
import VaultGate from '../../components/VaultGate';
import Header from '../../components/common/Header';
import Screen from '../../components/common/Screen';
import Text from '../../components/common/Text';
import FetchBanner from '../../components/groups/FetchBanner';
import GroupList from '../../components/groups/GroupList';

const Groups = () => {
  const { t } = useTranslation();

  return (
    <VaultGate title={t('groups.title')}>
      <Screen column="list" header={<Header title={t('groups.title')} />}>
        <FetchBanner />
        <Text tone="inkSoft">{t('groups.emptyText')}</Text>
        <GroupList />
      </Screen>
    </VaultGate>
  );
};

export default Groups;
