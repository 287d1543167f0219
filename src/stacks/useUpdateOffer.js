import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { useToast } from '../context/ToastContext';
import { waitForUpdate } from '../device/updates';

/** Offers a new version once it has been downloaded. It is never forced on anyone. */
export const useUpdateOffer = () => {
  const { t } = useTranslation();
  const toast = useToast();

  useEffect(() => {
    waitForUpdate().then(apply =>
      toast.show({
        kind: 'info',
        stays: true,
        returns: true,
        text: t('common.updateReady'),
        action: { label: t('common.update'), onPress: apply },
      }),
    );
  }, [t, toast]);
};
