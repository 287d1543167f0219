import { faTrashCan } from '@fortawesome/free-solid-svg-icons';
import { useTranslation } from 'react-i18next';
import Dialog from '../../../components/common/Dialog';
import { useApp } from '../../../context/AppContext';
import { useToast } from '../../../context/ToastContext';

/** Asks first, because a removal cannot be undone without a connection. */
const RemoveDialog = ({ pack, onClose }) => {
  const { t } = useTranslation();
  const { library } = useApp();
  const toast = useToast();

  return (
    <Dialog
      icon={faTrashCan}
      title={t('library.removeQuestion', { title: pack.title })}
      text={t('library.removeText')}
      confirmLabel={t('library.remove')}
      onConfirm={() => library.remove(pack.id).catch(toast.error).then(onClose)}
      onClose={onClose}
    />
  );
};

export default RemoveDialog;
