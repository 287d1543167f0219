import { faForward, faTrash } from '@fortawesome/free-solid-svg-icons';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import Row from '../../../components/common/Row';
import RowGroup from '../../../components/common/RowGroup';
import { useApp } from '../../../context/AppContext';
import { useToast } from '../../../context/ToastContext';
import { repeats } from '../../../rules/fasting/timeline.js';

const FastActions = ({ record }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const toast = useToast();
  const { fasting } = useApp();

  const skip = async () =>
    toast.undoable(t('fasting.skipped'), await fasting.skipWeek(record));
  const remove = async () => {
    toast.undoable(t('fasting.deleted'), await fasting.remove(record.id));
    navigation.goBack();
  };

  return (
    <RowGroup>
      {repeats(record) && (
        <Row
          icon={faForward}
          tone="leaf"
          label={t('fasting.skip')}
          onPress={() => skip().catch(toast.error)}
        />
      )}
      <Row
        icon={faTrash}
        tone="alarm"
        label={t('fasting.delete')}
        onPress={() => remove().catch(toast.error)}
      />
    </RowGroup>
  );
};

export default FastActions;
