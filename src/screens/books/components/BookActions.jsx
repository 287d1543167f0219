import {
  faBookOpen,
  faFlagCheckered,
  faTrash,
} from '@fortawesome/free-solid-svg-icons';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import Row from '../../../components/common/Row';
import RowGroup from '../../../components/common/RowGroup';
import { useApp } from '../../../context/AppContext';
import { useToast } from '../../../context/ToastContext';

const BookActions = ({ reading: { book, position, finishedOn } }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const toast = useToast();
  const { books } = useApp();

  const toggleFinished = async () =>
    toast.undoable(
      t(finishedOn ? 'books.reopened' : 'books.shelved'),
      await books.setFinished(book, !finishedOn),
    );

  const remove = async () => {
    const undo = await books.removeBook(book);
    navigation.goBack();
    toast.undoable(t('books.deleted'), undo);
  };

  return (
    <RowGroup>
      {position < book.total && (
        <Row
          tone="leaf"
          icon={finishedOn ? faBookOpen : faFlagCheckered}
          label={t(finishedOn ? 'books.reopen' : 'books.finish')}
          onPress={() => toggleFinished().catch(toast.error)}
        />
      )}
      <Row
        tone="alarm"
        icon={faTrash}
        label={t('books.delete')}
        onPress={() => remove().catch(toast.error)}
      />
    </RowGroup>
  );
};

export default BookActions;
