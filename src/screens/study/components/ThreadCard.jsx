import { faTrashCan } from '@fortawesome/free-solid-svg-icons';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import IconButton from '../../../components/common/IconButton';
import ListCard from '../../../components/common/ListCard';
import { useApp } from '../../../context/AppContext';
import { useToast } from '../../../context/ToastContext';
import { useFormat } from '../../../context/useFormat.js';
import { shorten } from '../../../rules/shorten.js';

const TITLE_CHARACTERS = 80;

const ThreadCard = ({ thread, onPress }) => {
  const { t } = useTranslation();
  const format = useFormat();
  const toast = useToast();
  const { study } = useApp();
  const title = shorten(
    thread.turns[0]?.question ?? thread.question ?? '',
    TITLE_CHARACTERS,
  );
  const remove = () =>
    study
      .remove(thread.id)
      .then(undo => toast.undoable(t('study.removed'), undo), toast.error);

  return (
    <View className="pb-2">
      <ListCard
        title={title}
        detail={[
          t(`study.personas.${thread.persona}.name`),
          thread.passageRef && format.ref(thread.passageRef),
          format.moment(thread.updatedAt, 'withYear'),
        ]
          .filter(Boolean)
          .join(' · ')}
        onPress={onPress}
        action={
          <IconButton
            kind="bare"
            icon={faTrashCan}
            label={t('study.remove', { title })}
            onPress={remove}
          />
        }
      />
    </View>
  );
};

export default ThreadCard;
