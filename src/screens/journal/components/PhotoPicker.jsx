import { faImage, faXmark } from '@fortawesome/free-solid-svg-icons';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Button from '../../../components/common/Button';
import CameraButton from '../../../components/common/CameraButton';
import ErrorBanner from '../../../components/common/ErrorBanner';
import Grid from '../../../components/common/Grid';
import IconButton from '../../../components/common/IconButton';
import Text from '../../../components/common/Text';
import { useToast } from '../../../context/ToastContext';
import { pickPhoto } from '../../../device/pickPhoto';
import { PHOTOS_PER_ENTRY } from '../../../rules/journal/photos.js';
import Thumbnail from './Thumbnail';

/** An entry's photos, and the two ways to add one. `adding` comes from useAddPhoto. */
const PhotoPicker = ({ photoKeys, adding, onRemove }) => {
  const { t } = useTranslation();
  const toast = useToast();
  const shared = {
    compact: true,
    disabled: adding.isPending || photoKeys.length >= PHOTOS_PER_ENTRY,
    className: 'max-w-full grow',
  };
  const choose = () =>
    pickPhoto().then(photo => photo && adding.mutate(photo), toast.error);

  return (
    <View className="mt-3 gap-2">
      <Text variant="overline" tone="inkSoft" aria-live="polite">
        {t('journal.photos', {
          number: photoKeys.length,
          most: PHOTOS_PER_ENTRY,
        })}
      </Text>
      <ErrorBanner error={adding.error} />
      <Grid columns={2}>
        {photoKeys.map((key, index) => (
          <View key={key}>
            <Thumbnail mediaKey={key} number={index + 1} />
            <View className="absolute right-0 top-0">
              <IconButton
                icon={faXmark}
                label={t('journal.removePhoto', { number: index + 1 })}
                onPress={() => onRemove(key)}
              />
            </View>
          </View>
        ))}
      </Grid>
      <View className="flex-row flex-wrap gap-x-2">
        <CameraButton
          {...shared}
          label={t('journal.takePhoto')}
          onPhoto={adding.mutate}
        />
        <Button
          {...shared}
          kind="secondary"
          icon={faImage}
          label={t('journal.choosePhoto')}
          onPress={choose}
        />
      </View>
      <Text variant="small" tone="inkSoft">
        {t('journal.photoHint')}
      </Text>
    </View>
  );
};

export default PhotoPicker;
