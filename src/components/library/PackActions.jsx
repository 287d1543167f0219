import {
  faArrowDown,
  faRotateRight,
  faTrashCan,
  faXmark,
} from '@fortawesome/free-solid-svg-icons';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useApp } from '../../context/AppContext';
import IconButton from '../common/IconButton';

const DOWNLOADS = {
  available: { icon: faArrowDown, labelKey: 'library.download' },
  outdated: { icon: faRotateRight, labelKey: 'library.update' },
};

const PackActions = ({ pack, isMoving, onRemove }) => {
  const { t } = useTranslation();
  const { library } = useApp();
  const { id, title, status, isRemovable } = pack;
  const offer = DOWNLOADS[status];

  // The row shows a failure, so there is nothing more to do with it here.
  const download = () => library.download(id).catch(() => {});

  return (
    <View className="-mr-2 flex-row">
      {onRemove && isRemovable && !isMoving && (
        <IconButton
          kind="bare"
          icon={faTrashCan}
          label={t('library.removeNamed', { title })}
          onPress={() => onRemove(pack)}
        />
      )}
      {isMoving ? (
        <IconButton
          kind="well"
          icon={faXmark}
          label={t('library.cancel', { title })}
          onPress={() => library.cancel(id)}
        />
      ) : (
        offer && (
          <IconButton
            kind="leaf"
            icon={offer.icon}
            label={t(offer.labelKey, { title })}
            onPress={download}
          />
        )
      )}
    </View>
  );
};

export default PackActions;
