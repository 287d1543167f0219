import { useNavigation } from '@react-navigation/native';
import { useMutation, useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import Button from '../../components/common/Button';
import ErrorBanner from '../../components/common/ErrorBanner';
import ErrorState from '../../components/common/ErrorState';
import RowGroup from '../../components/common/RowGroup';
import Skeleton from '../../components/common/Skeleton';
import SwitchRow from '../../components/common/SwitchRow';
import InviteScreen from '../../components/invites/InviteScreen';
import { useInvite } from '../../components/invites/useInvite.js';
import { ROUTES } from '../../constants/routes.js';
import { useApp } from '../../context/AppContext';
import { useToday } from '../../context/useCalendar.js';
import { previewReply } from '../../rules/api/plans.js';
import { dayIndexOn } from '../../rules/plans/schedule.js';
import PlanPreview from './components/PlanPreview';

const JoinPlan = () => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const today = useToday();
  const { connect, user, sharedPlans } = useApp();
  const invite = useInvite('plan');
  const [showsProgress, setShowsProgress] = useState(false);
  const [startsToday, setStartsToday] = useState(true);

  const {
    data: preview,
    error,
    refetch,
  } = useQuery({
    queryKey: ['sharedPlan', invite?.serverUrl, invite?.code],
    queryFn: () =>
      connect(invite.serverUrl).call('get', `/shared/${invite.code}`, {
        reply: previewReply,
      }),
    enabled: Boolean(invite),
    gcTime: 0,
  });
  const dueIndex = preview ? dayIndexOn(preview.plan, today) : 0;
  const isUnderWay =
    dueIndex > 0 && preview.plan.days.slice(dueIndex).flat().length > 0;
  const startAt = isUnderWay && startsToday ? dueIndex : 0;

  const joining = useMutation({
    mutationFn: () => sharedPlans.join(invite.code, { showsProgress, startAt }),
    onSuccess: ({ id }) => navigation.replace(ROUTES.planDetail, { id }),
  });

  return (
    <InviteScreen
      invite={invite}
      isClosed={error?.isFinal}
      action={
        preview && (
          <Button
            label={t('plans.join.submit')}
            busy={joining.isPending}
            onPress={joining.mutate}
          />
        )
      }
    >
      <ErrorBanner error={joining.error} />
      {error && (
        <ErrorState
          title={t('invites.failed')}
          error={error}
          onRetry={!error.isFinal && refetch}
        />
      )}
      {!preview && !error && <Skeleton />}
      {preview && (
        <PlanPreview preview={preview} from={startAt}>
          {user && (
            <RowGroup>
              <SwitchRow
                label={t('plans.together.showProgress')}
                isOn={showsProgress}
                onChange={setShowsProgress}
              />
              {isUnderWay && (
                <SwitchRow
                  label={t('plans.join.fromToday')}
                  isOn={startsToday}
                  onChange={setStartsToday}
                />
              )}
            </RowGroup>
          )}
        </PlanPreview>
      )}
    </InviteScreen>
  );
};

export default JoinPlan;
