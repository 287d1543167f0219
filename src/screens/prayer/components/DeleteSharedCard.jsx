import { faUserGroup } from '@fortawesome/free-solid-svg-icons';
import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import Button from '../../../components/common/Button';
import Dialog from '../../../components/common/Dialog';
import ErrorBanner from '../../../components/common/ErrorBanner';
import { useApp } from '../../../context/AppContext';

/** Asks whether a card's requests go with it. `onDelete` takes the words that report it. */
const DeleteSharedCard = ({ card, names, onDelete, onClose }) => {
  const { t } = useTranslation();
  const { groups } = useApp();
  const withdrawing = useMutation({
    mutationFn: () => groups.withdrawCard(card.id),
    onSuccess: () => onDelete(t('prayer.cardDeleted')),
  });

  return (
    <Dialog
      icon={faUserGroup}
      title={t('groups.deleteCard.title')}
      text={t('groups.deleteCard.text', { names })}
      confirmLabel={t('groups.deleteCard.both')}
      busy={withdrawing.isPending}
      onConfirm={withdrawing.mutate}
      onClose={onClose}
    >
      <ErrorBanner error={withdrawing.error} />
      <Button
        kind="quietAlarm"
        label={t('groups.deleteCard.cardOnly')}
        disabled={withdrawing.isPending}
        onPress={() => onDelete(t('groups.deleteCard.stillShared'))}
      />
    </Dialog>
  );
};

export default DeleteSharedCard;
