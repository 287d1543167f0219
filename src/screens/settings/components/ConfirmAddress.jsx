import { faEnvelope } from '@fortawesome/free-solid-svg-icons';
import { useMutation, useQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import Banner from '../../../components/common/Banner';
import Button from '../../../components/common/Button';
import { useApp } from '../../../context/AppContext';
import { useToast } from '../../../context/ToastContext';
import ConfirmSheet from './ConfirmSheet';

/** For an account that was made before its server could send mail. */
const ConfirmAddress = () => {
  const { t } = useTranslation();
  const toast = useToast();
  const { profile } = useApp();
  const { data, refetch } = useQuery({
    queryKey: ['profile'],
    queryFn: profile.read,
  });
  const send = useMutation({
    mutationFn: profile.sendCode,
    onError: toast.error,
  });

  const finish = async () => {
    await refetch();
    send.reset();
    toast.success(t('account.confirm.done'));
  };

  return (
    data?.needsConfirming && (
      <>
        <Banner
          icon={faEnvelope}
          title={t('account.confirm.title')}
          text={t('account.confirm.text')}
          action={
            <Button
              compact
              kind="amber"
              label={t('auth.sendCode')}
              busy={send.isPending}
              onPress={send.mutate}
            />
          }
        />
        {send.isSuccess && (
          <ConfirmSheet onConfirmed={finish} onClose={send.reset} />
        )}
      </>
    )
  );
};

export default ConfirmAddress;
