import { useTranslation } from 'react-i18next';
import { Image, StyleSheet, View } from 'react-native';
import RetryBanner from '../../../components/common/RetryBanner';
import { usePhoto } from './usePhoto.js';

const WholePhoto = ({ mediaKey, number }) => {
  const { t } = useTranslation();
  const { data, error, refetch } = usePhoto(mediaKey);

  if (error) {
    return (
      <RetryBanner
        title={t('journal.photoMissing', { number })}
        error={error}
        onRetry={refetch}
      />
    );
  }
  return (
    <View
      accessible
      role="img"
      aria-label={t('journal.photo', { number })}
      className="overflow-hidden rounded-2xl bg-well"
      style={{ aspectRatio: data?.aspectRatio ?? 4 / 3 }}
    >
      {data && (
        <Image source={{ uri: data.uri }} style={StyleSheet.absoluteFill} />
      )}
    </View>
  );
};

export default WholePhoto;
