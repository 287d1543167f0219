import { faHandsPraying } from '@fortawesome/free-solid-svg-icons';
import { useNavigation } from '@react-navigation/native';
import { useMutation, useQuery } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import VaultGate from '../../../components/VaultGate';
import Button from '../../../components/common/Button';
import EmptyState from '../../../components/common/EmptyState';
import ErrorBanner from '../../../components/common/ErrorBanner';
import ErrorState from '../../../components/common/ErrorState';
import Skeleton from '../../../components/common/Skeleton';
import InviteScreen from '../../../components/invites/InviteScreen';
import { ROUTES, TABS } from '../../../constants/routes.js';
import { useApp } from '../../../context/AppContext';

const INBOX = {
  screen: TABS.pray,
  params: { screen: ROUTES.pray, params: { view: 'shared' } },
};

const OpenedInvite = ({ invite }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { groups, vault } = useApp();
  const isUnlocked = useStore(vault, state => state.status === 'unlocked');
  const [isAccepted, setIsAccepted] = useState(false);
  const {
    data: about,
    error,
    refetch,
  } = useQuery({
    queryKey: ['groupInvite', invite.secret],
    queryFn: () => groups.describeInvite(invite.secret),
    gcTime: 0,
  });
  const { mutate: join, ...joining } = useMutation({
    mutationFn: () => groups.join(invite.secret),
    onSuccess: () => navigation.popTo(ROUTES.tabs, INBOX),
    onError: () => setIsAccepted(false),
  });

  // Someone new makes their key between accepting and joining.
  useEffect(() => {
    if (isAccepted && isUnlocked) {
      join();
    }
  }, [isAccepted, isUnlocked, join]);

  if (isAccepted && !isUnlocked) {
    return <VaultGate closes title={t('invites.title')} />;
  }
  return (
    <InviteScreen
      invite={invite}
      action={
        about && (
          <Button
            label={t('groups.join')}
            busy={isAccepted}
            onPress={() => setIsAccepted(true)}
          />
        )
      }
    >
      <ErrorBanner error={joining.error} />
      {about && (
        <EmptyState
          icon={faHandsPraying}
          title={about.isPair ? about.ownerName : about.name}
          text={`${t('groups.invitedBy', { name: about.ownerName })} ${t('groups.joinText')}`}
        />
      )}
      {!about &&
        (error ? (
          <ErrorState
            title={t('invites.failed')}
            error={error}
            onRetry={error.code === 'unreachable' && refetch}
          />
        ) : (
          <Skeleton rows={1} height={280} />
        ))}
    </InviteScreen>
  );
};

export default OpenedInvite;
