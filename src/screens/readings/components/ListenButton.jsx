import { faHeadphones } from '@fortawesome/free-solid-svg-icons';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import Button from '../../../components/common/Button';
import { ROUTES } from '../../../constants/routes.js';

const ListenButton = ({ date, part }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();

  return (
    <Button
      kind="secondary"
      compact
      icon={faHeadphones}
      label={t('readings.listen')}
      onPress={() =>
        navigation.navigate(ROUTES.devotionalListen, { date, part })
      }
      className="self-start"
    />
  );
};

export default ListenButton;
