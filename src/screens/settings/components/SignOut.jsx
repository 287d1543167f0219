import { faRightFromBracket } from '@fortawesome/free-solid-svg-icons';
import { useMutation, useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import Banner from '../../../components/common/Banner';
import Dialog from '../../../components/common/Dialog';
import Row from '../../../components/common/Row';
import RowGroup from '../../../components/common/RowGroup';
import RecoveryCode from '../../../components/vault/RecoveryCode';
import { useApp } from '../../../context/AppContext';
import { useToast } from '../../../context/ToastContext';

const SignOut = () => {
  const { t } = useTranslation();
  const toast = useToast();
  const { session, sync, drafts } = useApp();
  const unsent = useStore(sync, state => state.waiting + state.refused);
  const [isAsking, setIsAsking] = useState(false);
  // A draft is only on this device, so it would be lost as well.
  const { data: unsaved = 0 } = useQuery({
    queryKey: ['drafts'],
    queryFn: drafts.count,
    enabled: isAsking,
  });
  const losses = [
    unsent > 0 && t('settings.unsent', { count: unsent }),
    unsaved > 0 && t('settings.unsaved', { count: unsaved }),
  ].filter(Boolean);
  const signOut = useMutation({
    mutationFn: session.signOut,
    onError: toast.error,
  });

  const ask = () => {
    sync.run();
    setIsAsking(true);
  };

  return (
    <>
      <RowGroup>
        <Row
          icon={faRightFromBracket}
          tone="alarm"
          label={t('settings.signOut')}
          onPress={ask}
        />
      </RowGroup>
      {isAsking && (
        <Dialog
          icon={faRightFromBracket}
          title={t('settings.signOutTitle')}
          text={t('settings.signOutText')}
          confirmLabel={t('settings.signOut')}
          busy={signOut.isPending}
          onConfirm={signOut.mutate}
          onClose={() => setIsAsking(false)}
        >
          {losses.length > 0 && <Banner tone="alarm" text={losses.join(' ')} />}
          <RecoveryCode note={t('vault.beforeSignOut')} />
        </Dialog>
      )}
    </>
  );
};

export default SignOut;
