import { faBookmark } from '@fortawesome/free-solid-svg-icons';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import Button from '../../../components/common/Button';
import EmptyState from '../../../components/common/EmptyState';
import { ROUTES } from '../../../constants/routes.js';

const NoBooks = () => {
  const { t } = useTranslation();
  const navigation = useNavigation();

  return (
    <EmptyState
      icon={faBookmark}
      title={t('books.emptyTitle')}
      text={t('books.emptyText')}
    >
      <Button
        label={t('books.find')}
        onPress={() => navigation.navigate(ROUTES.addBook)}
      />
    </EmptyState>
  );
};

export default NoBooks;
