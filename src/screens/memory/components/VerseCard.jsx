import { faBrain, faCheck, faTrash } from '@fortawesome/free-solid-svg-icons';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import IconButton from '../../../components/common/IconButton';
import IconDisc from '../../../components/common/IconDisc';
import ListCard from '../../../components/common/ListCard';
import Ring from '../../../components/common/Ring';
import { ROUTES } from '../../../constants/routes.js';
import { useApp } from '../../../context/AppContext';
import { useToast } from '../../../context/ToastContext';
import { useFormat } from '../../../context/useFormat.js';
import { MASTERED_INTERVAL } from '../../../rules/memory/scheduler.js';
import { useDueLabel } from './useDueLabel.js';

const VerseCard = ({ verse }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const toast = useToast();
  const { memory } = useApp();
  const passage = useFormat().ref(verse.ref);

  const remove = () =>
    memory
      .remove(verse.id)
      .then(
        undo => toast.undoable(t('memory.removed', { passage }), undo),
        toast.error,
      );

  return (
    <View className="pb-2">
      <ListCard
        leading={
          <Ring key={verse.id} progress={verse.interval / MASTERED_INTERVAL}>
            <IconDisc icon={verse.mastered ? faCheck : faBrain} size={38} />
          </Ring>
        }
        title={passage}
        detail={useDueLabel(verse)}
        action={
          <IconButton
            kind="bare"
            icon={faTrash}
            label={t('memory.remove', { passage })}
            onPress={remove}
          />
        }
        onPress={() => navigation.navigate(ROUTES.review, { id: verse.id })}
      />
    </View>
  );
};

export default VerseCard;
