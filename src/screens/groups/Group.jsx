import { faUserGroup } from '@fortawesome/free-solid-svg-icons';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import VaultGate from '../../components/VaultGate';
import EmptyState from '../../components/common/EmptyState';
import Header from '../../components/common/Header';
import Screen from '../../components/common/Screen';
import ConfirmButton from '../../components/groups/ConfirmButton';
import FetchBanner from '../../components/groups/FetchBanner';
import { useGroups } from '../../components/groups/useGroups.js';
import { useApp } from '../../context/AppContext';
import InviteCard from './components/InviteCard';
import Members from './components/Members';

const GroupPage = ({ id }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const {
    user,
    groups: { leave },
  } = useApp();
  const { groups, isFetched, error } = useGroups();
  const group = groups?.find(other => other.id === id);
  const isOwner = group?.ownerId === user.id;
  const parting = isOwner ? 'close' : 'leave';

  return (
    <Screen
      column="list"
      header={<Header title={group?.name ?? t('groups.unnamed')} />}
    >
      <FetchBanner />
      {group && (
        <>
          {isOwner && !(group.isPair && group.members.length > 1) && (
            // A new key cancels the link on show.
            <InviteCard key={group.keyNumber} groupId={id} />
          )}
          <Members group={group} />
          <ConfirmButton
            label={t(`groups.${parting}.action`)}
            title={t(`groups.${parting}.title`)}
            text={t(`groups.${parting}.text`)}
            onConfirm={() => leave(id).then(() => navigation.goBack())}
          />
        </>
      )}
      {!group && isFetched && !error && (
        <EmptyState
          icon={faUserGroup}
          title={t('groups.goneTitle')}
          text={t('groups.goneText')}
        />
      )}
    </Screen>
  );
};

const Group = ({ route }) => (
  <VaultGate title={useTranslation().t('groups.unnamed')}>
    <GroupPage id={route.params.id} />
  </VaultGate>
);

export default Group;
