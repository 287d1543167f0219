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
import DeleteSharedCard from './DeleteSharedCard';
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
  // The names as they were when Delete was pressed, since withdrawing empties them.
  const [askedAbout, setAskedAbout] = useState(null);
  const { id, status } = card;

  const archive = async () => {
    await prayer.archive(id);
    toast.undoable(t('prayer.cardArchived'), () => prayer.reopen(id));
  };

  const remove = report => {
    setAskedAbout(null);
    onDeleting?.();
    prayer
      .removeCard(id)
      .then(undo => toast.undoable(report, undo), toast.error);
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
          onPress={() =>
            names ? setAskedAbout(names) : remove(t('prayer.cardDeleted'))
          }
        />
      </RowGroup>
      {isAnswering && (
        <AnswerSheet card={card} onClose={() => setIsAnswering(false)} />
      )}
      {askedAbout && (
        <DeleteSharedCard
          card={card}
          names={askedAbout}
          onDelete={remove}
          onClose={() => setAskedAbout(null)}
        />
      )}
    </>
  );
};

export default CardActions;
