import { faCloudArrowDown, faImage } from '@fortawesome/free-solid-svg-icons';
import { useTranslation } from 'react-i18next';
import { Image, StyleSheet, View } from 'react-native';
import Icon from '../../../components/common/Icon';
import { usePhoto } from './usePhoto.js';

const Thumbnail = ({ mediaKey, number }) => {
  const { t } = useTranslation();
  const { data, isError } = usePhoto(mediaKey);

  return (
    <View
      accessible
      role="img"
      aria-label={t(isError ? 'journal.photoMissing' : 'journal.photo', {
        number,
      })}
      className="aspect-square items-center justify-center overflow-hidden rounded-xl bg-well"
    >
      {data ? (
        <Image
          source={{ uri: data.uri }}
          resizeMethod="resize"
          style={StyleSheet.absoluteFill}
        />
      ) : (
        <Icon icon={isError ? faCloudArrowDown : faImage} tone="inkFaint" />
      )}
    </View>
  );
};

export default Thumbnail;
