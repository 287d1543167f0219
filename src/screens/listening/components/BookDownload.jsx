import {
  faCheck,
  faDownload,
  faHeadphones,
  faStop,
  faTrashCan,
} from '@fortawesome/free-solid-svg-icons';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useStore } from 'zustand';
import IconButton from '../../../components/common/IconButton';
import IconDisc from '../../../components/common/IconDisc';
import ListCard from '../../../components/common/ListCard';
import Ring from '../../../components/common/Ring';
import { useApp } from '../../../context/AppContext';
import { useToast } from '../../../context/ToastContext';
import { useFormat } from '../../../context/useFormat.js';
import { sumBy } from '../../../rules/lists.js';

const BookDownload = ({ id, recordings }) => {
  const { t } = useTranslation();
  const { narration } = useApp();
  const format = useFormat();
  const toast = useToast();
  const { files } = recordings;
  const book = t(`canon.${recordings.book}`);
  const isDownloading = useStore(narration, state =>
    state.downloading.includes(`${id}/${recordings.book}`),
  );
  const here = files.filter(file => file.isDownloaded).length;
  const isWhole = here === files.length;
  const bytes = sumBy(files, file => file.bytes);

  const download = () => narration.download(id, recordings);
  const remove = () =>
    narration
      .removeDownload(id, recordings)
      .then(
        () =>
          toast.undoable(t('listening.downloads.removed', { book }), download),
        toast.error,
      );

  return (
    <ListCard
      leading={
        <Ring progress={here / files.length}>
          <IconDisc icon={isWhole ? faCheck : faHeadphones} size={38} />
        </Ring>
      }
      title={book}
      detail={t('listening.downloads.status', {
        here,
        count: files.length,
        megabytes: format.number(Math.ceil(bytes / 1e5) / 10),
      })}
      action={
        <View className="flex-row">
          {here > 0 && !isDownloading && (
            <IconButton
              kind="bare"
              icon={faTrashCan}
              label={t('listening.downloads.remove', { book })}
              onPress={remove}
            />
          )}
          {!isWhole && (
            <IconButton
              kind={isDownloading ? 'well' : 'leaf'}
              icon={isDownloading ? faStop : faDownload}
              label={t(
                isDownloading
                  ? 'listening.downloads.stop'
                  : 'listening.downloads.get',
                { book },
              )}
              onPress={() =>
                isDownloading
                  ? narration.stopDownload(id, recordings)
                  : download().catch(toast.error)
              }
            />
          )}
        </View>
      }
    />
  );
};

export default BookDownload;
