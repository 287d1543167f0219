import { faHandsPraying } from '@fortawesome/free-solid-svg-icons';
import { useTranslation } from 'react-i18next';
import EmptyState from '../../components/common/EmptyState';
import InviteScreen from '../../components/invites/InviteScreen';
import { useInvite } from '../../components/invites/useInvite.js';
import { useApp } from '../../context/AppContext';
import OpenedInvite from './components/OpenedInvite';

const JoinGroup = () => {
  const { t } = useTranslation();
  const { backend } = useApp();
  const invite = useInvite('group');

  // Only the invite's own server may be shown its token.
  return invite && invite.serverUrl === backend?.serverUrl ? (
    <OpenedInvite invite={invite} />
  ) : (
    <InviteScreen invite={invite}>
      <EmptyState
        icon={faHandsPraying}
        title={t('groups.joinTitle')}
        text={t('groups.joinText')}
      />
    </InviteScreen>
  );
};

export default JoinGroup;
