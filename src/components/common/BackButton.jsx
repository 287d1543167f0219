import { faArrowLeft, faXmark } from '@fortawesome/free-solid-svg-icons';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import IconButton from './IconButton';

const BackButton = ({ closes, ...props }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();

  return (
    <IconButton
      icon={closes ? faXmark : faArrowLeft}
      label={t(closes ? 'common.close' : 'common.back')}
      onPress={navigation.goBack}
      {...props}
    />
  );
};

export default BackButton;
