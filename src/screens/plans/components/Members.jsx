import { faUserGroup, faUserMinus } from '@fortawesome/free-solid-svg-icons';
import { useIsFocused } from '@react-navigation/native';
import { keepPreviousData, useMutation, useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import Banner from '../../../components/common/Banner';
import Dialog from '../../../components/common/Dialog';
import ErrorBanner from '../../../components/common/ErrorBanner';
import RetryBanner from '../../../components/common/RetryBanner';
import RowGroup from '../../../components/common/RowGroup';
import SwitchRow from '../../../components/common/SwitchRow';
import { useApp } from '../../../context/AppContext';
import { useToast } from '../../../context/ToastContext';
import { describeError } from '../../../rules/Refusal.js';
import MemberRow from './MemberRow';

const REFRESH_MS = 30000;

/** Who reads along, and who has read today. */
const Members = ({ portion: { plan, read } }) => {
  const { t } = useTranslation();
  const toast = useToast();
  const { user, plans, sharedPlans } = useApp();
  const [leaver, setLeaver] = useState(null);
  const {
    data: members,
    error,
    refetch,
  } = useQuery({
    queryKey: ['planMembers', plan.id, read, plan.showsProgress],
    queryFn: () => sharedPlans.listMembers(plan.id),
    placeholderData: keepPreviousData,
    refetchInterval: REFRESH_MS,
    enabled: useIsFocused(),
  });
  const removal = useMutation({
    mutationFn: () => sharedPlans.removeMember(plan, leaver.userId),
    onSuccess: () => {
      setLeaver(null);
      refetch();
    },
  });

  if (error?.isFinal) {
    return <Banner icon={faUserGroup} text={describeError(error, t)} />;
  }
  return (
    <>
      <RowGroup title={t('plans.together.title')}>
        {members?.map(member => (
          <MemberRow
            key={member.userId}
            member={member}
            isSelf={member.userId === user.id}
            onRemove={
              plan.role === 'owner' &&
              !member.isOwner &&
              (() => setLeaver(member))
            }
          />
        ))}
        <SwitchRow
          label={t('plans.together.showProgress')}
          isOn={plan.showsProgress}
          onChange={showsProgress =>
            plans.change(plan.id, { showsProgress }).catch(toast.error)
          }
        />
      </RowGroup>
      <RetryBanner error={error} onRetry={refetch} />
      {leaver && (
        <Dialog
          icon={faUserMinus}
          title={t('plans.together.remove', { name: leaver.name })}
          text={t('plans.together.removeText')}
          confirmLabel={t('plans.together.confirmRemove')}
          busy={removal.isPending}
          onConfirm={removal.mutate}
          onClose={() => setLeaver(null)}
        >
          <ErrorBanner error={removal.error} />
        </Dialog>
      )}
    </>
  );
};

export default Members;
