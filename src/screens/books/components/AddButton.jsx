import { faPlus } from '@fortawesome/free-solid-svg-icons';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import IconButton from '../../../components/common/IconButton';
import { ROUTES } from '../../../constants/routes.js';

const AddButton = () => {
  const { t } = useTranslation();
  const navigation = useNavigation();

  return (
    <IconButton
      kind="leaf"
      icon={faPlus}
      label={t('books.add')}
      onPress={() => navigation.navigate(ROUTES.addBook)}
    />
  );
};

export default AddButton;
