import { faImage } from '@fortawesome/free-solid-svg-icons';
import { useTranslation } from 'react-i18next';
import { Image, StyleSheet, View } from 'react-native';
import Banner from '../../../components/common/Banner';
import Button from '../../../components/common/Button';
import { describeError } from '../../../rules/Refusal.js';
import { usePhoto } from './usePhoto.js';

const WholePhoto = ({ mediaKey, number }) => {
  const { t } = useTranslation();
  const { data, error, refetch } = usePhoto(mediaKey);

  if (error) {
    return (
      <Banner
        icon={faImage}
        title={t('journal.photoMissing', { number })}
        text={describeError(error, t)}
        action={
          <Button
            compact
            kind="amber"
            label={t('common.retry')}
            onPress={refetch}
          />
        }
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
