import {
  faCircleCheck,
  faCircleExclamation,
  faCloudArrowUp,
} from '@fortawesome/free-solid-svg-icons';
import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { useApp } from '../../context/AppContext';
import { useToast } from '../../context/ToastContext';
import { describeSync } from '../../rules/records/describeSync.js';
import Banner from '../common/Banner';
import Button from '../common/Button';

const LOOKS = {
  synced: { tone: 'leaf', icon: faCircleCheck },
  waiting: { tone: 'amber', icon: faCloudArrowUp },
  failed: { tone: 'alarm', icon: faCircleExclamation },
};

/** Synced, waiting or failed. `onlyRefusals` keeps it quiet unless the user must act. */
const SyncStatus = ({ onlyRefusals }) => {
  const { t } = useTranslation();
  const toast = useToast();
  const { sync } = useApp();
  const state = useStore(sync);
  const retry = useMutation({ mutationFn: sync.retry, onError: toast.error });
  if (onlyRefusals && state.refused === 0) {
    return null;
  }
  const { status, title, text, count } = describeSync(state);

  return (
    <Banner
      {...LOOKS[status]}
      title={t(title, { count })}
      text={text && t([text, 'errors.unknown'])}
      action={
        (status === 'failed' || state.error) && (
          <Button
            compact
            kind={LOOKS[status].tone}
            label={t('common.retry')}
            busy={retry.isPending}
            onPress={retry.mutate}
          />
        )
      }
    />
  );
};

export default SyncStatus;
