import { faCheck } from '@fortawesome/free-solid-svg-icons';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import Button from '../../../components/common/Button';
import { useApp } from '../../../context/AppContext';
import { useToast } from '../../../context/ToastContext';

/** Logs the habit for today, whichever day's reading was read, and goes back. */
const FinishButton = ({ habit }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const toast = useToast();
  const { habits } = useApp();

  return (
    <Button
      icon={faCheck}
      label={t('readings.finish')}
      onPress={() =>
        habits.complete(habit).then(navigation.goBack, toast.error)
      }
      className="mt-3"
    />
  );
};

export default FinishButton;
