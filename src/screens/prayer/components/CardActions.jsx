import {
  faBoxArchive,
  faDove,
  faPen,
  faTrash,
  faUserGroup,
} from '@fortawesome/free-solid-svg-icons';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import Row from '../../../components/common/Row';
import RowGroup from '../../../components/common/RowGroup';
import { ROUTES } from '../../../constants/routes.js';
import { useApp } from '../../../context/AppContext';
import { useToast } from '../../../context/ToastContext';
import AnswerSheet from './AnswerSheet';
import { useRequestsFrom } from './usePrayer.js';

const CardActions = ({ card, onDeleting }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const toast = useToast();
  const { prayer } = useApp();
  const names = useRequestsFrom(card)
    .map(request => request.groupName)
    .join(', ');
  const [isAnswering, setIsAnswering] = useState(false);
  const { id, status } = card;

  const archive = async () => {
    await prayer.archive(id);
    toast.undoable(t('prayer.cardArchived'), () => prayer.reopen(id));
  };

  const remove = async () => {
    onDeleting?.();
    toast.undoable(t('prayer.cardDeleted'), await prayer.removeCard(id));
  };

  return (
    <>
      <RowGroup>
        <Row
          icon={faPen}
          label={t('prayer.editCard')}
          onPress={() => navigation.navigate(ROUTES.prayerEditor, { id })}
        />
        <Row
          icon={faDove}
          label={t(
            status === 'answered' ? 'prayer.editAnswer' : 'prayer.markAnswered',
          )}
          onPress={() => setIsAnswering(true)}
        />
        <Row
          icon={faUserGroup}
          label={t('common.share')}
          detail={names && t('groups.sharedWith', { names })}
          onPress={() => navigation.navigate(ROUTES.sharePrayer, { id })}
        />
        {status === 'active' && (
          <Row
            icon={faBoxArchive}
            label={t('prayer.archive')}
            trailing={false}
            onPress={() => archive().catch(toast.error)}
          />
        )}
        <Row
          icon={faTrash}
          tone="alarm"
          label={t('prayer.deleteCard')}
          onPress={() => remove().catch(toast.error)}
        />
      </RowGroup>
      {isAnswering && (
        <AnswerSheet card={card} onClose={() => setIsAnswering(false)} />
      )}
    </>
  );
};

export default CardActions;
