import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { useApp } from '../../context/AppContext';
import { useToast } from '../../context/ToastContext';

/** Says, on whichever screen is open, why the sound stopped or the voice changed. */
export const usePlayerToasts = () => {
  const { t } = useTranslation();
  const { player } = useApp();
  const toast = useToast();

  useEffect(
    () =>
      player.subscribe(({ error, isStandIn }, last) => {
        if (error && error !== last.error) {
          toast.show({ kind: 'error', text: t(`listening.errors.${error}`) });
        } else if (isStandIn && !last.isStandIn) {
          toast.show({ kind: 'info', text: t('listening.standIn') });
        }
      }),
    [player, toast, t],
  );
};
