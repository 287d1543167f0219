import { faUser, faUserGroup } from '@fortawesome/free-solid-svg-icons';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ROUTES } from '../../constants/routes.js';
import IconDisc from '../common/IconDisc';
import ListCard from '../common/ListCard';
import AddGroup from './AddGroup';
import { useGroups } from './useGroups.js';

const GroupList = () => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { groups } = useGroups();

  return (
    <View className="gap-2">
      {groups?.map(({ id, name, isPair, members }) => (
        <ListCard
          key={id}
          leading={<IconDisc icon={isPair ? faUser : faUserGroup} />}
          title={name ?? t('groups.unnamed')}
          detail={t('groups.memberCount', { count: members.length })}
          onPress={() => navigation.navigate(ROUTES.group, { id })}
        />
      ))}
      <AddGroup kind="secondary" className="mt-1" />
    </View>
  );
};

export default GroupList;
