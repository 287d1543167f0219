import {
  faListCheck,
  faPen,
  faRightFromBracket,
  faTrash,
} from '@fortawesome/free-solid-svg-icons';
import { useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import Dialog from '../../../components/common/Dialog';
import ErrorBanner from '../../../components/common/ErrorBanner';
import Row from '../../../components/common/Row';
import RowGroup from '../../../components/common/RowGroup';
import { ROUTES } from '../../../constants/routes.js';
import { useApp } from '../../../context/AppContext';
import { useToast } from '../../../context/ToastContext';
import RenameSheet from './RenameSheet';

const PlanActions = ({ portion: { plan, days } }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const toast = useToast();
  const { plans, sharedPlans } = useApp();
  const [asking, setAsking] = useState(null);
  const close = () => setAsking(null);
  const leaving = useMutation({
    mutationFn: () => sharedPlans.leave(plan),
    onSuccess: close,
  });

  const remove = async () => {
    navigation.goBack();
    toast.undoable(t('plans.detail.deleted'), await plans.remove(plan));
  };

  return (
    <>
      <RowGroup>
        <Row
          icon={faListCheck}
          label={t('plans.detail.allDays')}
          value={String(days.length)}
          onPress={() => navigation.navigate(ROUTES.planDays, { id: plan.id })}
        />
        <Row
          icon={faPen}
          label={t('plans.detail.rename')}
          onPress={() => setAsking('name')}
        />
        {plan.role ? (
          <Row
            icon={faRightFromBracket}
            tone="alarm"
            label={t('plans.together.leave')}
            onPress={() => setAsking('leave')}
          />
        ) : (
          <Row
            icon={faTrash}
            tone="alarm"
            label={t('plans.detail.delete')}
            onPress={() => remove().catch(toast.error)}
          />
        )}
      </RowGroup>
      {asking === 'name' && <RenameSheet plan={plan} onClose={close} />}
      {asking === 'leave' && plan.role && (
        <Dialog
          icon={faRightFromBracket}
          title={t('plans.together.leave')}
          text={t(`plans.together.leaveText.${plan.role}`)}
          confirmLabel={t('common.continue')}
          busy={leaving.isPending}
          onConfirm={leaving.mutate}
          onClose={close}
        >
          <ErrorBanner error={leaving.error} />
        </Dialog>
      )}
    </>
  );
};

export default PlanActions;
